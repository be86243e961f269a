import type { Photo } from '@/types/photo';

import { deleteFiles } from './deleteFiles';
import type { Storage } from './prepareStorage';

export async function deletePhoto(
  { recordStore, fileStore }: Storage,
  photo: Photo,
): Promise<void> {
  await recordStore.deletePhoto(photo.id);
  await deleteFiles(fileStore, [photo.originalPath, photo.renderedPath, photo.thumbnailPath]);
}
