import { useMutation, useQueryClient } from '@tanstack/react-query';

/** The first key segment of every query over sites and what they hold. */
export const RECORDS_KEY = 'records';

/** Wraps a write so that every record query is refreshed after it. */
export function useRecordMutation<Input, Output>(
  mutationFn: (input: Input) => Promise<Output>,
): (input: Input) => Promise<Output> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => mutationFn(input),
    onSuccess() {
      // Dropping unobserved results keeps a form that opens later from starting with stale data.
      queryClient.removeQueries({ queryKey: [RECORDS_KEY], type: 'inactive' });
      // Not awaited: the write is committed, and its caller does not wait for lists to reload.
      queryClient.invalidateQueries({ queryKey: [RECORDS_KEY] });
    },
  }).mutateAsync;
}
