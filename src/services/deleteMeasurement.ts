import type { Measurement } from '@/types/measurement';

import { deleteFiles } from './deleteFiles';
import type { Storage } from './prepareStorage';

/** Deletes the measurement and its voice memo. A linked photo remains. */
export async function deleteMeasurement(
  { recordStore, fileStore }: Storage,
  { id, audioPath }: Measurement,
): Promise<void> {
  await recordStore.deleteMeasurement(id);
  if (audioPath !== null) {
    await deleteFiles(fileStore, [audioPath]);
  }
}
