import { AUDIO_DIRECTORY, PHOTO_DIRECTORY } from '@/constants/directories';
import type { FileStore } from '@/types/fileStore';
import type { Services } from '@/types/services';

import { deleteFiles } from './deleteFiles';
import type { Storage } from './prepareStorage';

async function clearDirectory(fileStore: FileStore, directory: string): Promise<void> {
  await deleteFiles(fileStore, await fileStore.listFiles(directory));
  const remainingPaths = await fileStore.listFiles(directory);
  if (remainingPaths.length > 0) {
    throw new Error(`directory ${directory} still holds ${remainingPaths.length} files`);
  }
}

/**
 * Rejects only when nothing was deleted. `isComplete` is false when the rows are gone but a file or
 * deleted text remains; start-up removes only photos and voice memos, so the call must be repeated.
 */
export async function deleteAllData({
  recordStore,
  fileStore,
  pdfRenderer,
}: Storage & Pick<Services, 'pdfRenderer'>): Promise<{ isComplete: boolean }> {
  await recordStore.deleteAllRows();
  const fileResults = await Promise.allSettled([
    clearDirectory(fileStore, PHOTO_DIRECTORY),
    clearDirectory(fileStore, AUDIO_DIRECTORY),
    fileStore.deleteTemporaryFiles(),
    pdfRenderer.deleteExports(),
  ]);
  // Last, because compaction needs the disk space that the files released.
  const compactionResults = await Promise.allSettled([recordStore.compactDatabase()]);
  return {
    isComplete: [...fileResults, ...compactionResults].every(
      ({ status }) => status === 'fulfilled',
    ),
  };
}
