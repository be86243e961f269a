import type { FileStore } from '@/types/fileStore';

/**
 * Deletes files that no row refers to. Never rejects: a file that remains is
 * removed by `prepareStorage` at a later start.
 */
export async function deleteFiles(fileStore: FileStore, paths: string[]): Promise<void> {
  await Promise.allSettled(paths.map(path => fileStore.deleteFile(path)));
}
