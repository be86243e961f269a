import { useEffect } from 'react';

import { useServices } from './useServices';

export function useKeepAwake(isActive: boolean): void {
  const { keepAwake } = useServices();
  useEffect(() => (isActive ? keepAwake.acquireLock() : undefined), [isActive, keepAwake]);
}
