import {
  Canvas,
  FilterMode,
  Group,
  ImageShader,
  MipmapMode,
  Picture,
  Rect as SkiaRect,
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
      {/* A shader, because `Image` ignores the mipmap mode and would alias fine edges. */}
      <SkiaRect {...photoRect}>
        <ImageShader
          image={image}
          fit="fill"
          rect={photoRect}
          tx="clamp"
          ty="clamp"
          sampling={SAMPLING}
        />
      </SkiaRect>
      <Group transform={[{ translateX: photoRect.x }, { translateY: photoRect.y }]}>
        <Picture picture={overlay} />
      </Group>
      <Magnifier image={image} photoSize={photoRect} overlay={magnifiedOverlay} {...transforms} />
    </Canvas>
  );
}
