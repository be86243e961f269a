import { useSuspenseQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useCalibrations } from '@/hooks/useCalibrations';
import { useServices } from '@/hooks/useServices';
import { useSettings } from '@/hooks/useSettings';
import { prepareStorage } from '@/services/prepareStorage';

type StartupGateProps = { children(hasSites: boolean): ReactNode };

/** Suspends until storage is ready, and keeps settings and calibrations loaded for every screen. */
export function StartupGate({ children }: StartupGateProps) {
  const services = useServices();
  const { data: hasSites } = useSuspenseQuery({
    queryKey: ['startup'],
    staleTime: 'static',
    async queryFn() {
      await prepareStorage(services);
      return services.recordStore.hasSites();
    },
  });
  useSettings();
  useCalibrations();
  return children(hasSites);
}
