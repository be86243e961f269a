import { useQuery } from '@tanstack/react-query';

import { deleteSite } from '@/services/deleteSite';

import { RECORDS_KEY, useRecordMutation } from './useRecordMutation';
import { useServices } from './useServices';

export function useSites() {
  const { recordStore } = useServices();
  return useQuery({ queryKey: [RECORDS_KEY, 'sites'], queryFn: () => recordStore.listSites() });
}

export function useSite(id: string) {
  const { recordStore } = useServices();
  return useQuery({ queryKey: [RECORDS_KEY, 'site', id], queryFn: () => recordStore.getSite(id) });
}

export function useCreateSite() {
  return useRecordMutation(useServices().recordStore.createSite);
}

export function useUpdateSite() {
  return useRecordMutation(useServices().recordStore.updateSite);
}

export function useDeleteSite() {
  const services = useServices();
  return useRecordMutation((id: string) => deleteSite(services, id));
}
