import { useQuery } from '@tanstack/react-query';

import { RECORDS_KEY, useRecordMutation } from './useRecordMutation';
import { useServices } from './useServices';

export function useTags() {
  const { recordStore } = useServices();
  return useQuery({ queryKey: [RECORDS_KEY, 'tags'], queryFn: () => recordStore.listTags() });
}

export function useTagUsage() {
  const { recordStore } = useServices();
  return useQuery({
    queryKey: [RECORDS_KEY, 'tagUsage'],
    queryFn: () => recordStore.listTagUsage(),
  });
}

export function useDeleteTag() {
  return useRecordMutation(useServices().recordStore.deleteTag);
}
