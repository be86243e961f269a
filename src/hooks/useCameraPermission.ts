import { useEffect, useState } from 'react';

import type { PermissionStatus } from '@/types/services';

import { useIsScreenActive } from './useIsScreenActive';
import { useServices } from './useServices';

/**
 * Requests the camera once per mount, and checks again when the user returns from
 * Settings. Returns null until the first answer.
 */
export function useCameraPermission(): Exclude<PermissionStatus, 'requestable'> | null {
  const { permissions } = useServices();
  const isActive = useIsScreenActive();
  const [status, setStatus] = useState<PermissionStatus | null>(null);
  const hasAnswer = status !== null;

  useEffect(() => {
    permissions.requestPermission('camera').then(setStatus, () => setStatus('unavailable'));
  }, [permissions]);

  // Only a check: Android's permission dialog backgrounds the app, so a request here would loop.
  useEffect(() => {
    if (isActive && hasAnswer) {
      permissions.checkPermission('camera').then(setStatus, () => setStatus('unavailable'));
    }
  }, [hasAnswer, isActive, permissions]);

  return status === 'requestable' ? 'refused' : status;
}
