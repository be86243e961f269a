import type { Transforms3d } from '@shopify/react-native-skia';
import { useEffect } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { MAGNIFICATION, MAGNIFIER_RADIUS, placeMagnifier } from '@/domain/photo/magnifierLayout';
import { convertToViewport, type Rect, type Size } from '@/domain/photo/photoCoordinates';
import { getHandle, type EditorStore } from '@/stores/editorStore';
import type { Point } from '@/types/geometry';

/** Keeps the magnifier in view between taps on a nudge button. */
const HIDE_DELAY_MS = 900;

function createTranslation(x: number, y: number): Transforms3d {
  return [{ translateX: x }, { translateY: y }];
}

const OFFSCREEN_TRANSFORM = createTranslation(-2 * MAGNIFIER_RADIUS, 0);

/**
 * `frameTransform` positions the magnifier; `contentTransform` centers the handle in it.
 * `magnifierCenter` is null while it is hidden.
 */
export function useMagnifierTransforms(store: EditorStore, photoRect: Rect, viewport: Size) {
  const frameTransform = useSharedValue(OFFSCREEN_TRANSFORM);
  const contentTransform = useSharedValue(createTranslation(0, 0));
  const magnifierCenter = useSharedValue<Point | null>(null);

  useEffect(() => {
    let center: Point | null = null;
    let hideTimer: ReturnType<typeof setTimeout> | undefined;

    function hideMagnifier() {
      clearTimeout(hideTimer);
      center = null;
      magnifierCenter.set(null);
      frameTransform.set(OFFSCREEN_TRANSFORM);
    }

    const unsubscribe = store.subscribe(state => {
      const point = getHandle(state, state.selectedHandleId)?.point;
      clearTimeout(hideTimer);
      if (!point) {
        hideMagnifier();
      } else if (!state.isAdjusting) {
        hideTimer = setTimeout(hideMagnifier, HIDE_DELAY_MS);
      } else {
        center = placeMagnifier(convertToViewport(point, photoRect), viewport, center);
        magnifierCenter.set(center);
        frameTransform.set(createTranslation(center.x, center.y));
        contentTransform.set(
          createTranslation(
            -point.x * photoRect.width * MAGNIFICATION,
            -point.y * photoRect.height * MAGNIFICATION,
          ),
        );
      }
    });
    return () => {
      unsubscribe();
      hideMagnifier();
    };
  }, [store, photoRect, viewport, frameTransform, contentTransform, magnifierCenter]);

  return { frameTransform, contentTransform, magnifierCenter };
}
