import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { Notice } from '@/components/common/Notice';
import { SAMPLE_TIMEOUT_MS } from '@/domain/measurement/samples';

import type { LiveGuide } from './useLiveGuide';

/** Explains missing lines. It allows the sensor a second to start, so mount it only while active. */
export function SensorNotice({ guide }: { guide: LiveGuide }) {
  const hasReading = useStore(guide.store, state => state.readout !== null);
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    if (hasReading) {
      return undefined;
    }
    const timer = setTimeout(() => setHasTimedOut(true), SAMPLE_TIMEOUT_MS);
    return () => {
      clearTimeout(timer);
      setHasTimedOut(false);
    };
  }, [hasReading]);

  if (guide.isSensorAvailable && !hasTimedOut) {
    return null;
  }
  const cause = guide.isSensorAvailable
    ? 'The tilt sensor is not responding'
    : 'This phone has no tilt sensor';
  return <Notice tone="warning" message={`${cause}, so there is no plumb line.`} />;
}
