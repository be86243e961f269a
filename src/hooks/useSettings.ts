import {
  useMutation,
  useQueryClient,
  useSuspenseQuery,
  type QueryClient,
} from '@tanstack/react-query';

import { useOverlayHost } from '@/components/overlay/overlayContext';
import type { Settings } from '@/types/settings';

import { useServices } from './useServices';

const SETTINGS_KEY = ['settings'];

function updateCachedSettings(queryClient: QueryClient, changes: Partial<Settings>): void {
  queryClient.setQueryData<Settings>(
    SETTINGS_KEY,
    settings => settings && { ...settings, ...changes },
  );
}

/** Suspends until loaded, so that nothing is ever judged against a default threshold. */
export function useSettings(): Settings {
  const { recordStore } = useServices();
  return useSuspenseQuery({ queryKey: SETTINGS_KEY, queryFn: () => recordStore.getSettings() })
    .data;
}

/** For forms: the change takes effect only after it is stored. */
export function useUpdateSettings(): (changes: Partial<Settings>) => Promise<void> {
  const { recordStore } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (changes: Partial<Settings>) => recordStore.updateSettings(changes),
    onSuccess: (_result, changes) => updateCachedSettings(queryClient, changes),
  }).mutateAsync;
}

/** For display choices: the change takes effect at once, even if it cannot be stored. */
export function useRememberChoice(): (changes: Partial<Settings>) => void {
  const { recordStore } = useServices();
  const queryClient = useQueryClient();
  const { showError } = useOverlayHost();
  return changes => {
    updateCachedSettings(queryClient, changes);
    recordStore.updateSettings(changes).catch(showError);
  };
}
