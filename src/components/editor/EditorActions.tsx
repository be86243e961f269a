import Eraser from 'lucide-react-native/icons/eraser';
import Palette from 'lucide-react-native/icons/palette';
import { useStore } from 'zustand';

import { ColorPicker } from '@/components/common/ColorPicker';
import { IconButton } from '@/components/common/IconButton';
import { useOverlayHost } from '@/components/overlay/overlayContext';
import { Sheet } from '@/components/overlay/Sheet';
import type { EditorStore } from '@/stores/editorStore';
import type { MarkupColor } from '@/types/settings';

import { EDITOR_TOOLS } from './editorTools';

function ColorSheet({ store, onClose }: { store: EditorStore; onClose(): void }) {
  const { markup, updateGuide } = store.getState();
  function handleChange(color: MarkupColor) {
    updateGuide(guide => ({ ...guide, color }));
    onClose();
  }
  return (
    <Sheet title="Line colour" onClose={onClose}>
      <ColorPicker value={markup.guide.color} onChange={handleChange} />
    </Sheet>
  );
}

/** The buttons in the editor's header. */
export function EditorActions({ store }: { store: EditorStore }) {
  const { showSheet, confirmAction } = useOverlayHost();
  const clearableTool = useStore(store, ({ activeTool, markup }) =>
    activeTool !== 'centerLine' && markup.guide[activeTool] ? activeTool : null,
  );

  function handleEditColor() {
    showSheet(closeSheet => <ColorSheet store={store} onClose={closeSheet} />);
  }

  async function handleClear() {
    if (clearableTool === null) {
      return;
    }
    const isConfirmed = await confirmAction({
      title: `Clear ${EDITOR_TOOLS[clearableTool].label}?`,
      message: 'Its lines are taken off this photo, and its handles go back to the start.',
      confirmLabel: 'Clear',
    });
    if (isConfirmed) {
      store.getState().updateGuide(guide => ({ ...guide, [clearableTool]: null }));
    }
  }

  return (
    <>
      <IconButton
        label="Clear this tool"
        icon={Eraser}
        disabled={clearableTool === null}
        onPress={handleClear}
      />
      <IconButton label="Colour" icon={Palette} onPress={handleEditColor} />
    </>
  );
}
