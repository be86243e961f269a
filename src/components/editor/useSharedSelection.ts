import { useLayoutEffect, useMemo } from 'react';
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
  const snapshot = useMemo(
    () => ({ state: store.getState(), value: selectValue(store.getState()) }),
    [store, selectValue],
  );
  const sharedValue = useSharedValue(snapshot.value);
  useLayoutEffect(() => {
    const isSnapshotCurrent = snapshot.state === store.getState();
    sharedValue.set(isSnapshotCurrent ? snapshot.value : selectValue(store.getState()));
    return store.subscribe((state, previousState) => {
      if (!shouldUpdate || shouldUpdate(state, previousState)) {
        sharedValue.set(selectValue(state));
      }
    });
  }, [store, selectValue, shouldUpdate, sharedValue, snapshot]);
  return sharedValue;
}
