import { useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { subscribeToSamples } from '@/services/subscribeToSamples';
import type { SensorKind, SensorSample } from '@/types/sensor';

import { useServices } from './useServices';

/**
 * Calls `onSamples` at the sensor's rate, without rendering, while `isActive`.
 * The buffer is empty when the sensor stalls, fails or is stopped.
 */
export function useSensorSamples(
  kind: SensorKind,
  isActive: boolean,
  onSamples: (samples: SensorSample[]) => void,
): { isSensorAvailable: boolean } {
  const { sensorSource } = useServices();
  const [isSensorAvailable, setIsSensorAvailable] = useState(true);
  const handleSamples = useLatestCallback(onSamples);

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    let lastAvailability: boolean | null = null;
    // Guarded, because even a state update that changes nothing can cause a render.
    function updateAvailability(isAvailable: boolean) {
      if (isAvailable !== lastAvailability) {
        lastAvailability = isAvailable;
        setIsSensorAvailable(isAvailable);
      }
    }
    return subscribeToSamples(sensorSource, kind, {
      onSamples(samples) {
        if (samples.length > 0) {
          updateAvailability(true);
        }
        handleSamples(samples);
      },
      onUnavailable: () => updateAvailability(false),
    });
  }, [handleSamples, isActive, kind, sensorSource]);

  return { isSensorAvailable };
}
