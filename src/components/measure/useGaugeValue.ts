import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import type { ReadoutState, ReadoutStore } from '@/stores/readoutStore';

/** Long enough to bridge the gaps between samples at the display's frame rate. */
const TIMING_CONFIG = { duration: 60, easing: Easing.linear };

/** Follows `selectValue` at the sensor's rate without rendering. `selectValue` must keep its identity. */
export function useGaugeValue(
  store: ReadoutStore,
  selectValue: (state: ReadoutState) => number,
): SharedValue<number> {
  const sharedValue = useSharedValue(selectValue(store.getState()));
  useEffect(() => {
    let lastValue = selectValue(store.getState());
    sharedValue.set(lastValue);
    return store.subscribe(state => {
      const value = selectValue(state);
      if (value !== lastValue) {
        lastValue = value;
        sharedValue.set(withTiming(value, TIMING_CONFIG));
      }
    });
  }, [selectValue, sharedValue, store]);
  return sharedValue;
}
