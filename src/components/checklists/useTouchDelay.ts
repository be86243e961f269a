import { useCallback, useEffect, useRef, useState } from 'react';
import type { ViewProps } from 'react-native';

import { DOUBLE_TAP_INTERVAL_MS } from '@/constants/touch';

/**
 * Returns view props that block touches just after mounting and after `restartTouchDelay`, so that
 * the second tap of a double tap cannot reach a control that the first tap uncovered.
 */
export function useTouchDelay() {
  const [isBlocked, setIsBlocked] = useState(true);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const restartTouchDelay = useCallback(() => {
    clearTimeout(timerRef.current);
    setIsBlocked(true);
    timerRef.current = setTimeout(() => setIsBlocked(false), DOUBLE_TAP_INTERVAL_MS);
  }, []);

  useEffect(() => {
    restartTouchDelay();
    return () => clearTimeout(timerRef.current);
  }, [restartTouchDelay]);

  const touchDelayProps: ViewProps = {
    // Otherwise each change of `pointerEvents` would reparent the native children.
    collapsable: false,
    style: { pointerEvents: isBlocked ? 'none' : 'auto' },
  };
  return { touchDelayProps, restartTouchDelay };
}
