import { AUDIO_DIRECTORY, PHOTO_DIRECTORY } from '@/constants/directories';
import type { Services } from '@/types/services';

import { deleteFiles, filterUnreferencedPaths } from './deleteFiles';

export type Storage = Pick<Services, 'recordStore' | 'fileStore'>;

/**
 * Clean-up is enabled by the first start that finds no unreferenced file. A database that replaces
 * a lost one therefore never deletes the lost one's photos and voice memos.
 */
async function cleanUpFiles({ recordStore, fileStore }: Storage): Promise<void> {
  const unreferencedPaths = await filterUnreferencedPaths(recordStore, [
    ...(await fileStore.listFiles(PHOTO_DIRECTORY)),
    ...(await fileStore.listFiles(AUDIO_DIRECTORY)),
  ]);
  if (await recordStore.isFileCleanupEnabled()) {
    await deleteFiles(fileStore, unreferencedPaths);
  } else if (unreferencedPaths.length === 0) {
    await recordStore.enableFileCleanup();
  }
}

/** Must resolve before any screen writes, since a file is written before its row. */
export async function prepareStorage(storage: Storage): Promise<void> {
  await storage.recordStore.openDatabase();
  // A failed clean-up only wastes space, so it does not block access to the records.
  await Promise.allSettled([cleanUpFiles(storage)]);
}
