import {
  Canvas,
  FilterMode,
  Group,
  ImageShader,
  MipmapMode,
  Picture,
  Rect as SkiaRect,
  type SkImage,
  type SkPicture,
} from '@shopify/react-native-skia';
import { memo, useCallback } from 'react';
import { StyleSheet } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import type { Rect } from '@/domain/photo/photoCoordinates';
import type { DrawingTarget } from '@/services/photo/drawingTarget';
import type { EditorStore } from '@/stores/editorStore';

import { Magnifier, type MagnifierTransforms } from './Magnifier';
import {
  haveStaticLayersChanged,
  recordActiveLayers,
  recordMagnifiedLayers,
  recordStaticLayers,
} from './recordPictures';
import { useSharedSelection } from './useSharedSelection';

const SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.Nearest };

type EditorCanvasProps = MagnifierTransforms & {
  store: EditorStore;
  image: SkImage;
  photoRect: Rect;
  target: DrawingTarget;
};

type PhotoOverlayProps = { picture: SharedValue<SkPicture>; photoRect: Rect };

/** Clipped to the photo, as the flattened PNG is. */
function PhotoOverlay({ picture, photoRect }: PhotoOverlayProps) {
  return (
    <Group clip={photoRect}>
      <Group transform={[{ translateX: photoRect.x }, { translateY: photoRect.y }]}>
        <Picture picture={picture} />
      </Group>
    </Group>
  );
}

/**
 * Two stacked canvases. A drag redraws only the upper one, which holds the layers being edited,
 * so its cost is independent of the layer count.
 * The pictures exclude `image`, so that one awaiting garbage collection does not retain it.
 */
export const EditorCanvas = memo(
  ({ store, image, photoRect, target, ...transforms }: EditorCanvasProps) => {
    const staticLayers = useSharedSelection(
      store,
      useCallback(state => recordStaticLayers(state, target), [target]),
      haveStaticLayersChanged,
    );
    const activeLayers = useSharedSelection(
      store,
      useCallback(state => recordActiveLayers(state, target), [target]),
    );
    const magnifiedLayers = useSharedSelection(
      store,
      useCallback(state => recordMagnifiedLayers(state, target), [target]),
    );
    return (
      <>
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
          <PhotoOverlay picture={staticLayers} photoRect={photoRect} />
        </Canvas>
        <Canvas style={StyleSheet.absoluteFill}>
          <PhotoOverlay picture={activeLayers} photoRect={photoRect} />
          <Magnifier
            image={image}
            photoSize={photoRect}
            overlay={magnifiedLayers}
            {...transforms}
          />
        </Canvas>
      </>
    );
  },
);
