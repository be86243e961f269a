import { useQuery } from '@tanstack/react-query';

import { deletePhoto } from '@/services/deletePhoto';
import type { Photo } from '@/types/photo';

import { RECORDS_KEY, useRecordMutation } from './useRecordMutation';
import { useServices } from './useServices';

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

export function useDeletePhoto() {
  const services = useServices();
  return useRecordMutation((photo: Photo) => deletePhoto(services, photo));
}
