import { useQuery } from '@tanstack/react-query';

import { deletePhoto } from '@/services/deletePhoto';
import { loadPhotoImage } from '@/services/photo/loadPhotoImage';
import { savePhoto, type SavePhotoRequest } from '@/services/photo/savePhoto';
import type { EditedPhoto, Photo } from '@/types/photo';

import { RECORDS_KEY, useRecordMutation } from './useRecordMutation';
import { useServices } from './useServices';
import { waitForPaint } from './waitForPaint';

export function usePhotos(siteId: string) {
  const { recordStore } = useServices();
  return useQuery({
    queryKey: [RECORDS_KEY, 'photos', siteId],
    queryFn: () => recordStore.listPhotos(siteId),
  });
}

export function usePhoto(id: string) {
  const { recordStore } = useServices();
  return useQuery({
    queryKey: [RECORDS_KEY, 'photo', id],
    queryFn: () => recordStore.getPhoto(id),
  });
}

/** Decodes the original of `source`. The image is not cached after its screen closes. */
export function usePhotoImage(source: EditedPhoto) {
  const { fileStore } = useServices();
  const uri =
    source.type === 'new' ? source.temporaryUri : fileStore.getFileUri(source.photo.originalPath);
  return useQuery({
    queryKey: ['photoImage', uri],
    queryFn: () => loadPhotoImage(uri),
    gcTime: 0,
    structuralSharing: false,
  });
}

/** The caller's progress indicator is painted first, because encoding blocks the thread. */
export function useSavePhoto() {
  const services = useServices();
  return useRecordMutation(async (request: SavePhotoRequest) => {
    await waitForPaint();
    return savePhoto(services, request);
  });
}

export function useDeletePhoto() {
  const services = useServices();
  return useRecordMutation((photo: Photo) => deletePhoto(services, photo));
}
