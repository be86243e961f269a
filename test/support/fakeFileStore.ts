import { StorageFullError } from '@/types/errors';

/** An in-memory `FileStore`. `files` maps paths, and `temporaryFiles` maps URIs, to buffers. */
export function createFakeFileStore(disk = { isFull: false }) {
  const files = new Map();
  const temporaryFiles = new Map();

  function storeFile(path, bytes) {
    if (disk.isFull) {
      throw new StorageFullError(`no space left to write ${path}`);
    }
    if (!bytes) {
      throw new Error(`the source of ${path} does not exist`);
    }
    files.set(path, bytes);
  }

  return {
    files,
    temporaryFiles,
    writeFile: async (path, base64Data) => storeFile(path, Buffer.from(base64Data, 'base64')),
    importFile: async (uri, path) => storeFile(path, temporaryFiles.get(uri)),
    async deleteFile(path) {
      files.delete(path);
    },
    async deleteTemporaryFile(uri) {
      temporaryFiles.delete(uri);
    },
    deleteTemporaryFiles: async () => temporaryFiles.clear(),
    listFiles: async directory =>
      [...files.keys()].filter(path => path.startsWith(`${directory}/`)),
    getFileUri: path => `file:///data/${path}`,
  };
}
