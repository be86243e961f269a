import { useNavigation } from '@react-navigation/native';

import { useOverlayHost } from '@/components/overlay/overlayContext';
import { formatAngleLabel, selectLabelPosition } from '@/domain/annotation/labels';
import { buildLayers } from '@/domain/guide/guideLayers';
import { getSelection, type EditorStore } from '@/stores/editorStore';
import type { AngleResult, LevelResult } from '@/types/measurement';

import { AngleLabelSheet } from './AngleLabelSheet';
import { LiveReadingSheet } from './LiveReadingSheet';
import { TextLayerSheet } from './TextLayerSheet';
import { useLayerLimit } from './useLayerLimit';

type LabelContent = { type: 'angle' | 'text'; text: string } | { type: 'levelOk'; color: 'ok' };

/** The handlers that add and edit labels. A new label is selected, ready to be dragged. */
export function useLabelActions(store: EditorStore) {
  const navigation = useNavigation();
  const { showSheet } = useOverlayHost();
  const checkLayerLimit = useLayerLimit(store);
  const { addAnnotation, selectAnnotation, replaceSelection } = store.getState();

  function addLabel(content: LabelContent) {
    const { markup, geometry, annotationColor: color } = store.getState();
    addAnnotation({ ...selectLabelPosition(buildLayers(markup, geometry)), color, ...content });
    selectAnnotation(markup.annotations.length);
  }

  function addAngleLabel(result: AngleResult | LevelResult) {
    addLabel({ type: 'angle', text: formatAngleLabel(result) });
  }

  function openLiveReading() {
    showSheet(closeSheet => (
      <LiveReadingSheet
        onSelect={addAngleLabel}
        onCalibrate={uprightFace => navigation.navigate('Calibrate', { uprightFace })}
        onClose={closeSheet}
      />
    ));
  }

  return {
    handleAddAngle() {
      if (checkLayerLimit('add')) {
        showSheet(closeSheet => (
          <AngleLabelSheet
            onSelect={addAngleLabel}
            onUseLiveReading={openLiveReading}
            onClose={closeSheet}
          />
        ));
      }
    },

    handleAddStamp() {
      if (checkLayerLimit('add')) {
        addLabel({ type: 'levelOk', color: 'ok' });
      }
    },

    handleAddText() {
      if (checkLayerLimit('add')) {
        showSheet(closeSheet => (
          <TextLayerSheet
            onSubmit={text => addLabel({ type: 'text', text })}
            onClose={closeSheet}
          />
        ));
      }
    },

    handleEditText() {
      const selection = getSelection(store.getState());
      if (selection?.type === 'text') {
        showSheet(closeSheet => (
          <TextLayerSheet
            initialText={selection.text}
            onSubmit={text => replaceSelection({ ...selection, text })}
            onClose={closeSheet}
          />
        ));
      }
    },
  };
}
