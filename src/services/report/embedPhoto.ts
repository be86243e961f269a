import type { EmbeddedPhoto } from '@/domain/report/pdf/photoSection';
import { loadPhotoImage } from '@/services/photo/loadPhotoImage';
import type { Photo } from '@/types/photo';
import type { Services } from '@/types/services';

import { encodeReportJpeg, MAX_REPORT_PHOTO_SIZE_PX } from './encodeReportJpeg';
import { MEASUREMENT_PAGE } from './loadReportRecords';

/** Resolves to null when the file is missing or corrupt. */
async function convertToJpeg(uri: string): Promise<string | null> {
  const loadedPhoto = await loadPhotoImage(uri, MAX_REPORT_PHOTO_SIZE_PX).catch(() => null);
  try {
    return loadedPhoto && encodeReportJpeg(loadedPhoto.image);
  } finally {
    loadedPhoto?.image.dispose();
  }
}

export async function embedPhoto(
  { recordStore, fileStore }: Pick<Services, 'recordStore' | 'fileStore'>,
  { id, phase, createdAt, renderedPath }: Photo,
): Promise<EmbeddedPhoto> {
  const measurements = await recordStore.listMeasurements({ photoId: id }, MEASUREMENT_PAGE);
  return {
    id,
    phase,
    createdAt,
    jpegBase64: await convertToJpeg(fileStore.getFileUri(renderedPath)),
    measurementNumbers: measurements.map(measurement => measurement.sequenceNumber).reverse(),
  };
}
