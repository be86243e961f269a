import { del, entries, set } from 'idb-keyval';

import { StorageFullError } from '@/types/errors';
import type { FileStore } from '@/types/fileStore';

import { useSimulation } from '../simulation';

/** Keeps files as blobs in IndexedDB. Every URI, temporary or stored, is an object URL. */
export async function openBrowserFileStore(): Promise<FileStore> {
  const uriByPath = new Map<string, string>();
  for (const [path, value] of await entries<string, unknown>()) {
    if (value instanceof Blob) {
      uriByPath.set(path, URL.createObjectURL(value));
    }
  }

  async function importFile(uri: string, path: string): Promise<void> {
    if (useSimulation.getState().isStorageFull) {
      throw new StorageFullError(`no space left to write ${path}`);
    }
    const blob = await (await fetch(uri)).blob();
    await set(path, blob);
    uriByPath.set(path, URL.createObjectURL(blob));
  }

  return {
    importFile,
    writeFile: (path, base64Data) =>
      importFile(`data:application/octet-stream;base64,${base64Data}`, path),
    async deleteFile(path) {
      await del(path);
      URL.revokeObjectURL(uriByPath.get(path) ?? '');
      uriByPath.delete(path);
    },
    deleteTemporaryFile: async uri => URL.revokeObjectURL(uri),
    // A temporary file is an object URL, which does not outlive the page.
    deleteTemporaryFiles: async () => {},
    listFiles: async directory =>
      [...uriByPath.keys()].filter(path => path.startsWith(`${directory}/`)),
    // An empty data URL fails to decode, as a missing file does.
    getFileUri: path => uriByPath.get(path) ?? 'data:,',
  };
}
