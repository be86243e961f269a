import { useEffect, useState } from 'react';

import type { EditorStore } from '@/stores/editorStore';
import type { GuideState } from '@/types/layer';

const UPDATE_INTERVAL_MS = 200;

/** The guide state for text: current at rest, and updated five times a second during a drag. */
export function useThrottledGuide(store: EditorStore): GuideState {
  const [guide, setGuide] = useState(store.getState().markup.guide);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function publishGuide() {
      clearTimeout(timer);
      timer = undefined;
      setGuide(store.getState().markup.guide);
    }
    const unsubscribe = store.subscribe(({ isAdjusting }) => {
      if (isAdjusting) {
        timer ??= setTimeout(publishGuide, UPDATE_INTERVAL_MS);
      } else {
        publishGuide();
      }
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [store]);

  return guide;
}
