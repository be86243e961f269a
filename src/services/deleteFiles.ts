import type { FileStore } from '@/types/fileStore';
import type { RecordStore } from '@/types/recordStore';

import type { Storage } from './prepareStorage';

export async function filterUnreferencedPaths(
  recordStore: RecordStore,
  paths: string[],
): Promise<string[]> {
  const referencedPaths = new Set(await recordStore.listReferencedPaths());
  return paths.filter(path => !referencedPaths.has(path));
}

/**
 * Deletes files that no row refers to. Never rejects: a file that remains is
 * removed by `prepareStorage` at a later start.
 */
export async function deleteFiles(fileStore: FileStore, paths: string[]): Promise<void> {
  await Promise.allSettled(paths.map(path => fileStore.deleteFile(path)));
}

/**
 * Deletes the new files of a failed save, unless a row refers to them: an I/O error can be
 * reported for a commit that took effect. Never rejects.
 */
export async function deleteUncommittedFiles(
  { recordStore, fileStore }: Storage,
  paths: string[],
): Promise<void> {
  await deleteFiles(fileStore, await filterUnreferencedPaths(recordStore, paths).catch(() => []));
}
