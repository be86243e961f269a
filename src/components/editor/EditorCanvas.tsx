import {
  Canvas,
  FilterMode,
  Group,
  Image,
  MipmapMode,
  Picture,
  type SkImage,
} from '@shopify/react-native-skia';
import { useCallback, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import type { Rect, Size } from '@/domain/photo/photoCoordinates';
import { useServices } from '@/hooks/useServices';
import { createDrawingTarget } from '@/services/photo/drawingTarget';
import type { EditorStore } from '@/stores/editorStore';

import { Magnifier } from './Magnifier';
import { recordMagnifiedOverlay, recordOverlay } from './recordPictures';
import { useMagnifierTransforms } from './useMagnifierTransforms';
import { useSharedSelection } from './useSharedSelection';

const SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.Nearest };

type EditorCanvasProps = { store: EditorStore; image: SkImage; photoRect: Rect; viewport: Size };

/** The pictures exclude `image`, so that one awaiting garbage collection does not retain it. */
export function EditorCanvas({ store, image, photoRect, viewport }: EditorCanvasProps) {
  const { canvasFonts } = useServices();
  const target = useMemo(
    () => createDrawingTarget(photoRect, canvasFonts),
    [photoRect, canvasFonts],
  );
  const overlay = useSharedSelection(
    store,
    useCallback(state => recordOverlay(state, target), [target]),
  );
  const magnifiedOverlay = useSharedSelection(
    store,
    useCallback(state => recordMagnifiedOverlay(state, target), [target]),
  );
  const transforms = useMagnifierTransforms(store, photoRect, viewport);
  return (
    <Canvas style={StyleSheet.absoluteFill}>
      <Image image={image} fit="fill" sampling={SAMPLING} {...photoRect} />
      <Group transform={[{ translateX: photoRect.x }, { translateY: photoRect.y }]}>
        <Picture picture={overlay} />
      </Group>
      <Magnifier image={image} photoSize={photoRect} overlay={magnifiedOverlay} {...transforms} />
    </Canvas>
  );
}
