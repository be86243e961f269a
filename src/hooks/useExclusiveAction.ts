import { useRef, useState } from 'react';

import { useOverlayHost } from '@/components/overlay/overlayContext';
import { DOUBLE_TAP_INTERVAL_MS } from '@/constants/touch';

/**
 * Runs one named action at a time and reports its failure. The second tap of a double tap is
 * ignored even when the action has already finished; the interval counts from the first tap.
 */
export function useExclusiveAction<Name extends string>() {
  const { showError } = useOverlayHost();
  const [runningAction, setRunningAction] = useState<Name | null>(null);
  const lastRunRef = useRef<{ name: Name; startTimeMs: number; isRunning: boolean } | null>(null);

  async function runAction(name: Name, action: () => Promise<void> | void) {
    const lastRun = lastRunRef.current;
    const isDoubleTap =
      lastRun?.name === name && Math.abs(Date.now() - lastRun.startTimeMs) < DOUBLE_TAP_INTERVAL_MS;
    if (lastRun?.isRunning || isDoubleTap) {
      return;
    }
    const run = { name, startTimeMs: Date.now(), isRunning: true };
    lastRunRef.current = run;
    setRunningAction(name);
    try {
      await action();
    } catch (error) {
      showError(error);
    } finally {
      run.isRunning = false;
      setRunningAction(null);
    }
  }

  return { runningAction, runAction };
}
