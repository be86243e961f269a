import { useEffect } from 'react';

import { createOkDetector } from '@/domain/measurement/okDetector';
import type { ReadoutStore } from '@/stores/readoutStore';

import { useServices } from './useServices';

/** Vibrates when the live reading settles on OK. A held or stopped reading is never stable. */
export function useOkVibration(store: ReadoutStore): void {
  const { haptics } = useServices();
  useEffect(() => {
    const detectOk = createOkDetector();
    return store.subscribe(({ readout, isStable }) => {
      if (detectOk(readout, isStable)) {
        haptics.triggerVibration();
      }
    });
  }, [haptics, store]);
}
