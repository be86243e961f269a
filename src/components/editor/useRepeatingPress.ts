import { useEffect, useRef } from 'react';

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 50;

/** Props for a `Pressable` that calls `onStep` once for a tap, and repeatedly while it is held. */
export function useRepeatingPress(onStep: () => void, onHoldChange: (isHeld: boolean) => void) {
  const timerRef = useRef<ReturnType<typeof setInterval>>(undefined);
  useEffect(() => () => clearInterval(timerRef.current), []);

  return {
    delayLongPress: REPEAT_DELAY_MS,
    // `onPress` can follow `onPressOut`, and a screen reader sends it alone.
    onPress() {
      onHoldChange(true);
      onStep();
      onHoldChange(false);
    },
    onLongPress() {
      onHoldChange(true);
      onStep();
      clearInterval(timerRef.current);
      timerRef.current = setInterval(onStep, REPEAT_INTERVAL_MS);
    },
    onPressOut() {
      clearInterval(timerRef.current);
      onHoldChange(false);
    },
  };
}
