import { useLayoutEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { EditorState, EditorStore } from '@/stores/editorStore';

/**
 * Mirrors `selectValue(state)` into a shared value, so that a change causes no React render.
 * It is recomputed for every update of `store`, or for those that `shouldUpdate` accepts.
 */
export function useSharedSelection<Value>(
  store: EditorStore,
  selectValue: (state: EditorState) => Value,
  shouldUpdate?: (state: EditorState, previousState: EditorState) => boolean,
): SharedValue<Value> {
  const sharedValue = useSharedValue(() => selectValue(store.getState()));
  useLayoutEffect(() => {
    sharedValue.set(selectValue(store.getState()));
    return store.subscribe((state, previousState) => {
      if (!shouldUpdate || shouldUpdate(state, previousState)) {
        sharedValue.set(selectValue(state));
      }
    });
  }, [store, selectValue, shouldUpdate, sharedValue]);
  return sharedValue;
}
