import type { SkImage } from '@shopify/react-native-skia';
import { memo, useMemo } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { Fill } from '@/components/common/layout';
import { fitPhoto, type Rect, type Size } from '@/domain/photo/photoCoordinates';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { getHandles, type EditorStore } from '@/stores/editorStore';
import { colors } from '@/theme';

import { createDragHandlers } from './createDragHandlers';
import { EditorCanvas } from './EditorCanvas';
import { HandleView } from './HandleView';

type EditorViewportProps = { store: EditorStore; image: SkImage };

function HandleList({ store, photoRect }: { store: EditorStore; photoRect: Rect }) {
  const handleIds = useStore(
    store,
    useShallow(state => getHandles(state).map(handle => handle.id)),
  );
  return handleIds.map(id => <HandleView key={id} store={store} id={id} photoRect={photoRect} />);
}

function ViewportContent({ store, image, viewport }: EditorViewportProps & { viewport: Size }) {
  const photoRect = useMemo(() => fitPhoto(store.getState().geometry, viewport), [store, viewport]);
  const dragGesture = useMemo(() => {
    // Inline callbacks would be compiled to worklets, which copy the variables they capture.
    const handlers = createDragHandlers(store, photoRect);
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .maxPointers(1)
      .onBegin(handlers.handleBegin)
      .onStart(handlers.handleUpdate)
      .onUpdate(handlers.handleUpdate)
      .onFinalize(handlers.handleFinalize);
  }, [store, photoRect]);

  const { x: left, y: top, width, height } = photoRect;
  return (
    <GestureDetector gesture={dragGesture}>
      <Fill collapsable={false}>
        <EditorCanvas store={store} image={image} photoRect={photoRect} viewport={viewport} />
        <PhotoBounds
          accessible
          role="img"
          aria-label="Photo being edited"
          style={{ left, top, width, height }}
        />
        <HandleList store={store} photoRect={photoRect} />
      </Fill>
    </GestureDetector>
  );
}

/** The photo with its layers, handles and magnifier, as large as the space allows. */
export const EditorViewport = memo(({ store, image }: EditorViewportProps) => {
  const [viewport, handleLayout] = useLayoutSize();
  return (
    <Background onLayout={handleLayout}>
      {viewport && <ViewportContent store={store} image={image} viewport={viewport} />}
    </Background>
  );
});

const Background = styled(Fill)`
  overflow: hidden;
  background-color: ${colors.imageBackground};
`;

const PhotoBounds = styled.View`
  position: absolute;
`;
