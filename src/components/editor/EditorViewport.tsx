import type { SkImage } from '@shopify/react-native-skia';
import { memo, useMemo } from 'react';
import { GestureDetector } from 'react-native-gesture-handler';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { Fill } from '@/components/common/layout';
import { fitPhoto, type Size } from '@/domain/photo/photoCoordinates';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useServices } from '@/hooks/useServices';
import { createDrawingTarget } from '@/services/photo/drawingTarget';
import { getHandles, type EditorStore } from '@/stores/editorStore';
import { colors } from '@/theme';

import { EditorCanvas } from './EditorCanvas';
import { HandleView, type HandleViewProps } from './HandleView';
import { useDragGesture } from './useDragGesture';
import { useMagnifierTransforms } from './useMagnifierTransforms';

type EditorViewportProps = { store: EditorStore; image: SkImage };

function HandleList(props: Omit<HandleViewProps, 'id'>) {
  const handleIds = useStore(
    props.store,
    useShallow(state => getHandles(state).map(handle => handle.id)),
  );
  return handleIds.map(id => <HandleView key={id} id={id} {...props} />);
}

function ViewportContent({ store, image, viewport }: EditorViewportProps & { viewport: Size }) {
  const photoRect = useMemo(() => fitPhoto(store.getState().geometry, viewport), [store, viewport]);
  const { canvasFonts } = useServices();
  const target = useMemo(
    () => createDrawingTarget(photoRect, canvasFonts),
    [photoRect, canvasFonts],
  );
  const dragGesture = useDragGesture(store, photoRect, target);
  const { magnifierCenter, ...transforms } = useMagnifierTransforms(store, photoRect, viewport);

  const { x: left, y: top, width, height } = photoRect;
  return (
    <GestureDetector gesture={dragGesture}>
      <Fill collapsable={false}>
        <EditorCanvas
          store={store}
          image={image}
          photoRect={photoRect}
          target={target}
          {...transforms}
        />
        <PhotoBounds
          accessible
          role="img"
          aria-label="Photo being edited"
          style={{ left, top, width, height }}
        />
        <HandleList store={store} photoRect={photoRect} magnifierCenter={magnifierCenter} />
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
