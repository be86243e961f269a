import { AUDIO_DIRECTORY } from '@/constants/directories';
import { createId } from '@/domain/records/identity';
import type { Measurement, NewMeasurement } from '@/types/measurement';

import { deleteUncommittedFiles } from './deleteFiles';
import type { Storage } from './prepareStorage';

export type SaveMeasurementRequest = Omit<NewMeasurement, 'audioPath'> & {
  temporaryAudioUri?: string;
};

/**
 * Stores the voice memo, then commits the row. A failure leaves no stored file. The temporary
 * file remains for the caller to delete, so that a failed save can be retried.
 */
export async function saveMeasurement(
  { recordStore, fileStore }: Storage,
  { temporaryAudioUri, ...measurement }: SaveMeasurementRequest,
): Promise<Measurement> {
  if (temporaryAudioUri === undefined) {
    return recordStore.createMeasurement(measurement);
  }
  const audioPath = `${AUDIO_DIRECTORY}/${createId()}.m4a`;
  await fileStore.importFile(temporaryAudioUri, audioPath);
  try {
    return await recordStore.createMeasurement({ ...measurement, audioPath });
  } catch (error) {
    await deleteUncommittedFiles({ recordStore, fileStore }, [audioPath]);
    throw error;
  }
}
