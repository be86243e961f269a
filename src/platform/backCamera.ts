import { useEffect, useState } from 'react';
import {
  getDefaultCameraDevice,
  type CameraDevice,
  type InterruptionReason,
} from 'react-native-vision-camera';
import useLatestCallback from 'use-latest-callback';

/** Returns null while loading, and also after calling `onUnavailable`. */
export function useBackCamera(onUnavailable: () => void): CameraDevice | null {
  const [device, setDevice] = useState<CameraDevice | null>(null);
  const handleUnavailable = useLatestCallback(onUnavailable);

  // On both platforms a zoom of 1 on the default device is the main wide lens.
  // `useCameraDevice` cannot tell a missing device from one that is still loading.
  useEffect(() => {
    getDefaultCameraDevice('back').then(
      result => (result ? setDevice(result) : handleUnavailable()),
      () => handleUnavailable(),
    );
  }, [handleUnavailable]);

  return device;
}

/** The camera view's props that report the failure of an active session to `onUnavailable`. */
export function createFailureHandlers(isActive: boolean, onUnavailable: () => void) {
  return {
    onError(error: Error) {
      // CameraX cancels a zoom or torch request when a newer one arrives or the camera closes.
      if (isActive && !error.message.includes('OperationCanceledException')) {
        onUnavailable();
      }
    },
    onInterruptionStarted(reason: InterruptionReason) {
      if (isActive && reason !== 'video-device-not-available-in-background') {
        onUnavailable();
      }
    },
  };
}
