import Palette from 'lucide-react-native/icons/palette';
import styled from 'styled-components/native';
import { useStore } from 'zustand';

import { ColorPicker } from '@/components/common/ColorPicker';
import { Touchable } from '@/components/common/Touchable';
import { useOverlayHost } from '@/components/overlay/overlayContext';
import { Sheet } from '@/components/overlay/Sheet';
import { getLayerColors } from '@/domain/annotation/layerColors';
import { getSelection, type EditorState, type EditorStore } from '@/stores/editorStore';
import { colors, radii, sizes } from '@/theme';
import type { Layer } from '@/types/layer';
import type { MarkupColor } from '@/types/settings';

function getCurrentColor(state: EditorState): Layer['color'] {
  return state.activeTool === 'annotate'
    ? (getSelection(state)?.color ?? state.annotationColor)
    : state.markup.guide.color;
}

/** Shows and sets the color of the guide, or of the selected and the next annotations. */
export function ColorButton({ store }: { store: EditorStore }) {
  const { showSheet, showToast } = useOverlayHost();
  const currentColor = useStore(store, getCurrentColor);
  const { background, foreground } = getLayerColors(currentColor);

  function applyColor(color: MarkupColor) {
    const { activeTool, setAnnotationColor, updateGuide } = store.getState();
    if (activeTool === 'annotate') {
      setAnnotationColor(color);
    } else {
      updateGuide(guide => ({ ...guide, color }));
    }
  }

  function handlePress() {
    if (currentColor === 'ok') {
      showToast({ message: 'The Level OK stamp is always green' });
      return;
    }
    const title = store.getState().activeTool === 'annotate' ? 'Mark colour' : 'Line colour';
    showSheet(closeSheet => (
      <Sheet title={title} onClose={closeSheet}>
        <ColorPicker
          value={currentColor}
          onChange={color => {
            applyColor(color);
            closeSheet();
          }}
        />
      </Sheet>
    ));
  }

  return (
    <Touchable aria-label="Colour" onPress={handlePress}>
      <Swatch $color={background}>
        <Palette size={sizes.icon} color={foreground} />
      </Swatch>
    </Touchable>
  );
}

const Swatch = styled.View<{ $color: string }>`
  width: 36px;
  height: 36px;
  align-self: center;
  align-items: center;
  justify-content: center;
  border-width: 1px;
  border-color: ${colors.borderStrong};
  border-radius: ${radii.pill}px;
  background-color: ${({ $color }) => $color};
`;
