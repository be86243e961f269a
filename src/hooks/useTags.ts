import { useQuery } from '@tanstack/react-query';

import { RECORDS_KEY } from './useRecordMutation';
import { useServices } from './useServices';

export function useTags() {
  const { recordStore } = useServices();
  return useQuery({ queryKey: [RECORDS_KEY, 'tags'], queryFn: () => recordStore.listTags() });
}
