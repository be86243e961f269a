import { useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { DOUBLE_TAP_INTERVAL_MS } from '@/constants/touch';
import { sizes } from '@/theme';
import type { Point } from '@/types/geometry';

/** The maximum distance, on each axis, between the two taps of a double tap. */
const DOUBLE_TAP_SLOP = sizes.touchTarget;

/**
 * Keeps the second tap of a double tap from a control that the first tap uncovered. After
 * `blockSecondTap`, `touchBlocker` covers the position of the last touch for one double-tap
 * interval; the rest of the screen stays responsive. Render it last in the view with `hostProps`.
 */
export function useDoubleTapGuard() {
  const hostRef = useRef<View>(null);
  const hostOriginRef = useRef<Point>({ x: 0, y: 0 });
  const lastTouchRef = useRef<Point | null>(null);
  const [blockedPoint, setBlockedPoint] = useState<Point | null>(null);

  useEffect(() => {
    if (!blockedPoint) {
      return undefined;
    }
    const timer = setTimeout(() => setBlockedPoint(null), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [blockedPoint]);

  const blockSecondTap = useCallback(() => {
    const touch = lastTouchRef.current;
    const origin = hostOriginRef.current;
    setBlockedPoint(touch && { x: touch.x - origin.x, y: touch.y - origin.y });
  }, []);

  function recordTouch({ nativeEvent }: GestureResponderEvent) {
    lastTouchRef.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
    hostRef.current?.measure((_left, _top, _width, _height, x, y) => {
      hostOriginRef.current = { x, y };
    });
    return false;
  }

  return {
    blockSecondTap,
    hostProps: { ref: hostRef, collapsable: false, onStartShouldSetResponderCapture: recordTouch },
    touchBlocker: blockedPoint && (
      <View
        testID="touch-blocker"
        collapsable={false}
        style={[styles.blocker, { left: blockedPoint.x, top: blockedPoint.y }]}
      />
    ),
  };
}

const styles = StyleSheet.create({
  blocker: {
    position: 'absolute',
    width: 2 * DOUBLE_TAP_SLOP,
    height: 2 * DOUBLE_TAP_SLOP,
    margin: -DOUBLE_TAP_SLOP,
  },
});
