import { useCallback, useEffect, useRef, useState } from 'react';

import { DOUBLE_TAP_INTERVAL_MS } from '@/constants/touch';

/**
 * Returns a style that blocks touches just after mounting and after `restartTouchDelay`, so that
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

  const touchDelayStyle = { pointerEvents: isBlocked ? 'none' : 'auto' } as const;
  return { touchDelayStyle, restartTouchDelay };
}
