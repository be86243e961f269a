import { useQuery } from '@tanstack/react-query';

import { RECORDS_KEY, useRecordMutation } from './useRecordMutation';
import { useServices } from './useServices';

export function useChecklists(siteId: string) {
  const { recordStore } = useServices();
  return useQuery({
    queryKey: [RECORDS_KEY, 'checklists', siteId],
    queryFn: () => recordStore.listChecklists(siteId),
  });
}

export function useChecklist(id: string) {
  const { recordStore } = useServices();
  return useQuery({
    queryKey: [RECORDS_KEY, 'checklist', id],
    queryFn: () => recordStore.getChecklist(id),
  });
}

export function useStartChecklist() {
  return useRecordMutation(useServices().recordStore.startChecklist);
}

export function useUpdateChecklistItem() {
  return useRecordMutation(useServices().recordStore.updateChecklistItem);
}

export function useDeleteChecklist() {
  return useRecordMutation(useServices().recordStore.deleteChecklist);
}
