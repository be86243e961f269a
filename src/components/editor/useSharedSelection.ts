import { useLayoutEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { EditorState, EditorStore } from '@/stores/editorStore';

/** Mirrors `selectValue(state)` into a shared value, so that a change causes no React render. */
export function useSharedSelection<Value>(
  store: EditorStore,
  selectValue: (state: EditorState) => Value,
): SharedValue<Value> {
  const sharedValue = useSharedValue(() => selectValue(store.getState()));
  useLayoutEffect(() => {
    sharedValue.set(selectValue(store.getState()));
    return store.subscribe(state => sharedValue.set(selectValue(state)));
  }, [store, selectValue, sharedValue]);
  return sharedValue;
}
