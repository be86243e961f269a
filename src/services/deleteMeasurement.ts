import type { FileStore } from '@/types/fileStore';
import type { Measurement } from '@/types/measurement';

import { deleteFiles } from './deleteFiles';
import type { Storage } from './prepareStorage';

function deleteVoiceMemo(fileStore: FileStore, { audioPath }: Measurement): Promise<void> {
  return deleteFiles(fileStore, audioPath === null ? [] : [audioPath]);
}

/** Deletes the measurement and its voice memo. A linked photo remains. */
export async function deleteMeasurement(
  { recordStore, fileStore }: Storage,
  measurement: Measurement,
): Promise<void> {
  await recordStore.deleteMeasurement(measurement.id);
  await deleteVoiceMemo(fileStore, measurement);
}

/** Like `deleteMeasurement`, but releases the sequence number if no later one was issued. */
export async function undoMeasurement(
  { recordStore, fileStore }: Storage,
  measurement: Measurement,
): Promise<void> {
  await recordStore.undoMeasurement(measurement.id);
  await deleteVoiceMemo(fileStore, measurement);
}
