import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { DISCARD_DIALOG, useOverlayHost } from '@/components/overlay/overlayContext';

/**
 * Asks before a screen with unsaved changes is left by any route.
 * Call the returned function after saving, to leave without the question.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const { confirmAction } = useOverlayHost();
  const isReleasedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isReleasedRef.current || (await confirmAction(DISCARD_DIALOG))) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isReleasedRef.current = true;
  };
}
