import { useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import type { PermissionStatus } from '@/types/services';

import { useIsAppInForeground } from './useIsScreenActive';
import { useServices } from './useServices';
import { useRememberChoice, useSettings } from './useSettings';

/** Checks the microphone on mount and on each return from Settings. Prompts only on request. */
export function useMicrophonePermission() {
  const { permissions } = useServices();
  const { isMicrophoneRefused } = useSettings();
  const rememberChoice = useRememberChoice();
  const isInForeground = useIsAppInForeground();
  const [hasRequested, setHasRequested] = useState(false);

  const applyStatus = useLatestCallback((status: PermissionStatus) => {
    // Android answers a check with `requestable` both before the first request and after a refusal.
    const isRefused = status === 'requestable' ? isMicrophoneRefused : status !== 'granted';
    if (isRefused !== isMicrophoneRefused) {
      rememberChoice({ isMicrophoneRefused: isRefused });
    }
  });

  useEffect(() => {
    if (isInForeground) {
      permissions.checkPermission('microphone').then(applyStatus, () => applyStatus('requestable'));
    }
  }, [applyStatus, isInForeground, permissions]);

  async function requestMicrophone(): Promise<boolean> {
    const status = await permissions.requestPermission('microphone');
    applyStatus(status);
    setHasRequested(true);
    return status === 'granted';
  }

  return { isRefused: isMicrophoneRefused, hasRequested, requestMicrophone };
}
