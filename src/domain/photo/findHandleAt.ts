import type { Handle } from '@/domain/guide/guideHandles';
import { sizes } from '@/theme';
import type { Point } from '@/types/geometry';

import { computeDistance, convertToViewport, type Rect } from './photoCoordinates';

/** Reaches the corners of a square touch target. */
const HIT_RADIUS = sizes.touchTarget * Math.SQRT1_2;

/** The nearest handle whose touch target contains `touchPoint`, in viewport coordinates. */
export function findHandleAt(touchPoint: Point, handles: Handle[], photoRect: Rect): Handle | null {
  const computeTouchDistance = (handle: Handle) =>
    computeDistance(touchPoint, convertToViewport(handle.point, photoRect));
  const [nearestHandle = null] = handles
    .filter(handle => computeTouchDistance(handle) <= HIT_RADIUS)
    .sort((a, b) => computeTouchDistance(a) - computeTouchDistance(b));
  return nearestHandle;
}
