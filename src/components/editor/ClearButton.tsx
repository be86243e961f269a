import Eraser from 'lucide-react-native/icons/eraser';
import { useStore } from 'zustand';

import { IconButton } from '@/components/common/IconButton';
import { useOverlayHost } from '@/components/overlay/overlayContext';
import type { EditorState, EditorStore } from '@/stores/editorStore';
import type { GuideState, GuideTool } from '@/types/layer';

import { EDITOR_TOOLS } from './editorTools';

const CLEARED_STATES: Record<GuideTool, Partial<GuideState>> = {
  centerLine: { hasCenterLine: false },
  findCenter: { findCenter: null },
  checkPlumb: { checkPlumb: null },
};

function isActiveToolInUse({ activeTool, markup: { guide, annotations } }: EditorState): boolean {
  if (activeTool === 'annotate') {
    return annotations.length > 0;
  }
  return activeTool === 'centerLine' ? guide.hasCenterLine : guide[activeTool] !== null;
}

/** Removes every layer of the active tool. */
export function ClearButton({ store }: { store: EditorStore }) {
  const { confirmAction } = useOverlayHost();
  const isEnabled = useStore(store, isActiveToolInUse);

  async function handlePress() {
    const { activeTool, clearAnnotations, updateGuide } = store.getState();
    const isConfirmed = await confirmAction({
      title: `Clear ${activeTool === 'annotate' ? 'all marks' : EDITOR_TOOLS[activeTool].label}?`,
      message:
        activeTool === 'annotate'
          ? 'Every arrow, circle, label and stamp is taken off this photo. Guide lines stay.'
          : 'Its lines are taken off this photo, and any handles go back to the start.',
      confirmLabel: 'Clear',
    });
    if (!isConfirmed) {
      return;
    }
    if (activeTool === 'annotate') {
      clearAnnotations();
    } else {
      updateGuide(guide => ({ ...guide, ...CLEARED_STATES[activeTool] }));
    }
  }

  return (
    <IconButton label="Clear this tool" icon={Eraser} disabled={!isEnabled} onPress={handlePress} />
  );
}
