import { useMemo, useRef } from 'react';
import { Gesture, type PinchGesture } from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';

/** `onChange` receives the zoom at the start of the pinch times its scale, unclamped. */
export function usePinchZoom(zoom: number, onChange: (zoom: number) => void): PinchGesture {
  const startZoomRef = useRef(zoom);
  const handleStart = useLatestCallback(() => {
    startZoomRef.current = zoom;
  });
  const handleUpdate = useLatestCallback(({ scale }: { scale: number }) =>
    onChange(startZoomRef.current * scale),
  );
  return useMemo(
    () =>
      Gesture.Pinch()
        .withTestId('pinch-zoom')
        .runOnJS(true)
        .onStart(handleStart)
        .onUpdate(handleUpdate),
    [handleStart, handleUpdate],
  );
}
