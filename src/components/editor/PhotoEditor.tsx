import { useState } from 'react';
import { useStore } from 'zustand';

import { Chip } from '@/components/common/Chip';
import { Screen } from '@/components/common/Screen';
import { useOverlayHost } from '@/components/overlay/overlayContext';
import { createMarkup } from '@/domain/photo/createMarkup';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useGoBack } from '@/hooks/useGoBack';
import { useSettings } from '@/hooks/useSettings';
import type { LoadedPhoto } from '@/services/photo/loadPhotoImage';
import { createEditorStore } from '@/stores/editorStore';
import type { EditedPhoto } from '@/types/photo';

import { AnnotationPanel } from './AnnotationPanel';
import { ClearButton } from './ClearButton';
import { ColorButton } from './ColorButton';
import { EditorViewport } from './EditorViewport';
import { GuidePanel } from './GuidePanel';
import { HistoryButtons } from './HistoryButtons';
import { SavePhotoSheet } from './SavePhotoSheet';
import { ToolBar } from './ToolBar';
import { useLayerLimit } from './useLayerLimit';

export function PhotoEditor({
  source,
  image,
  originalSize,
}: LoadedPhoto & { source: EditedPhoto }) {
  const goBack = useGoBack();
  const { showSheet } = useOverlayHost();
  const { guideColor, thresholdDeg } = useSettings();
  const [store] = useState(() => {
    const { capturePose } = source.type === 'saved' ? source.photo : source;
    const geometry = { ...originalSize, capturePose };
    return createEditorStore(createMarkup(source, guideColor), geometry, thresholdDeg);
  });
  const activeTool = useStore(store, state => state.activeTool);
  const checkLayerLimit = useLayerLimit(store);
  const hasChanges = useStore(store, state => state.markup !== store.getInitialState().markup);
  const releaseGuard = useDiscardGuard(source.type === 'new' || hasChanges);

  function handleSaved() {
    releaseGuard();
    goBack();
  }

  function handleSave() {
    if (!checkLayerLimit('save')) {
      return;
    }
    const { geometry, markup } = store.getState();
    showSheet(closeSheet => (
      <SavePhotoSheet
        draft={{ source, image, geometry, markup }}
        onSaved={handleSaved}
        onClose={closeSheet}
      />
    ));
  }

  const actions = (
    <>
      <ClearButton store={store} />
      <ColorButton store={store} />
      <Chip label="Save" tone="selected" onPress={handleSave} />
    </>
  );
  return (
    <Screen title={<HistoryButtons store={store} />} actions={actions}>
      <EditorViewport store={store} image={image} />
      {activeTool === 'annotate' ? (
        <AnnotationPanel store={store} />
      ) : (
        <GuidePanel store={store} tool={activeTool} />
      )}
      <ToolBar store={store} />
    </Screen>
  );
}
