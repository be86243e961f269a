import { useQuery } from '@tanstack/react-query';

import { RECORDS_KEY, useRecordMutation } from './useRecordMutation';
import { useServices } from './useServices';

export function useTemplates() {
  const { recordStore } = useServices();
  return useQuery({
    queryKey: [RECORDS_KEY, 'templates'],
    queryFn: () => recordStore.listTemplates(),
  });
}

export function useTemplate(id: string) {
  const { recordStore } = useServices();
  return useQuery({
    queryKey: [RECORDS_KEY, 'template', id],
    queryFn: () => recordStore.getTemplate(id),
  });
}

export function useCreateTemplate() {
  return useRecordMutation(useServices().recordStore.createTemplate);
}

export function useUpdateTemplate() {
  return useRecordMutation(useServices().recordStore.updateTemplate);
}

export function useDeleteTemplate() {
  return useRecordMutation(useServices().recordStore.deleteTemplate);
}
