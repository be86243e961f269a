import { AUDIO_DIRECTORY, PHOTO_DIRECTORY } from '@/constants/directories';
import type { Services } from '@/types/services';

import { deleteFiles } from './deleteFiles';

export type Storage = Pick<Services, 'recordStore' | 'fileStore'>;

async function deleteUnreferencedFiles({ recordStore, fileStore }: Storage): Promise<void> {
  // An empty database may be a lost one, and must not take the photos with it.
  if (!(await recordStore.hasSites())) {
    return;
  }
  const referencedPaths = new Set(await recordStore.listReferencedPaths());
  for (const directory of [PHOTO_DIRECTORY, AUDIO_DIRECTORY]) {
    const paths = await fileStore.listFiles(directory);
    await deleteFiles(
      fileStore,
      paths.filter(path => !referencedPaths.has(path)),
    );
  }
}

/** Must resolve before any screen writes, since a file is written before its row. */
export async function prepareStorage(storage: Storage): Promise<void> {
  await storage.recordStore.openDatabase();
  // A failed clean-up only wastes space, so it does not block access to the records.
  await Promise.allSettled([deleteUnreferencedFiles(storage)]);
}
