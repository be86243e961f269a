import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useStore } from 'zustand';

import { Screen } from '@/components/common/Screen';
import { useOverlayHost } from '@/components/overlay/overlayContext';
import { createMarkup } from '@/domain/photo/createMarkup';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSettings } from '@/hooks/useSettings';
import type { LoadedPhoto } from '@/services/photo/loadPhotoImage';
import { createEditorStore } from '@/stores/editorStore';
import type { EditedPhoto } from '@/types/photo';

import { EditorActions } from './EditorActions';
import { EditorViewport } from './EditorViewport';
import { SavePhotoSheet } from './SavePhotoSheet';
import { ToolBar } from './ToolBar';
import { ToolPanel } from './ToolPanel';

export const EDITOR_TITLE = 'Edit photo';

export function PhotoEditor({
  source,
  image,
  originalSize,
}: LoadedPhoto & { source: EditedPhoto }) {
  const navigation = useNavigation();
  const { showSheet } = useOverlayHost();
  const { guideColor, thresholdDeg } = useSettings();
  const [store] = useState(() => {
    const { capturePose } = source.type === 'saved' ? source.photo : source;
    const geometry = { ...originalSize, capturePose };
    return createEditorStore(createMarkup(source, guideColor), geometry, thresholdDeg);
  });
  const hasChanges = useStore(store, state => state.markup !== store.getInitialState().markup);
  const releaseGuard = useDiscardGuard(source.type === 'new' || hasChanges);

  function handleSaved() {
    releaseGuard();
    navigation.goBack();
  }

  function handleSave() {
    const { geometry, markup } = store.getState();
    showSheet(closeSheet => (
      <SavePhotoSheet
        draft={{ source, image, geometry, markup }}
        onSaved={handleSaved}
        onClose={closeSheet}
      />
    ));
  }

  return (
    <Screen title={EDITOR_TITLE} actions={<EditorActions store={store} />}>
      <EditorViewport store={store} image={image} />
      <ToolPanel store={store} />
      <ToolBar store={store} onSave={handleSave} />
    </Screen>
  );
}
