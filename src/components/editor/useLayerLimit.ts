import useLatestCallback from 'use-latest-callback';

import { useOverlayHost } from '@/components/overlay/overlayContext';
import { validateLayerCount } from '@/domain/annotation/layerLimit';
import type { EditorStore } from '@/stores/editorStore';

/** Returns a check that `action` is within the layer limit. A failed check shows a toast. */
export function useLayerLimit(store: EditorStore) {
  const { showToast } = useOverlayHost();
  return useLatestCallback((action: 'add' | 'save'): boolean => {
    const { markup, geometry } = store.getState();
    const message = validateLayerCount(markup, geometry, action);
    if (message !== null) {
      showToast({ message, isError: true });
    }
    return message === null;
  });
}
