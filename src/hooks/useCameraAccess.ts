import { useEffect, useState } from 'react';

import { useCameraPermission } from './useCameraPermission';
import { useIsScreenActive } from './useIsScreenActive';

/** The camera permission's status, which becomes `unavailable` after `handleUnavailable`. */
export function useCameraAccess() {
  const permission = useCameraPermission();
  const isActive = useIsScreenActive();
  const [hasFailed, setHasFailed] = useState(false);

  // The app that held the camera may have released it while this screen was inactive.
  useEffect(() => {
    if (isActive) {
      setHasFailed(false);
    }
  }, [isActive]);

  return {
    status: permission === 'granted' && hasFailed ? 'unavailable' : permission,
    handleUnavailable: () => setHasFailed(true),
    handleRetry: hasFailed ? () => setHasFailed(false) : undefined,
  };
}
