import type { Point } from '@/types/geometry';

import { computeDistance, type Size } from './photoCoordinates';

export const MAGNIFIER_RADIUS = 52;
export const MAGNIFICATION = 4;

const MAGNIFIER_INSET = MAGNIFIER_RADIUS + 8;
/** From the handle: half of its touch target, plus the radius of a fingertip. */
const FINGER_CLEARANCE = 60;

/**
 * The center of the magnifier: the top corner of `viewport` that is farther from `handlePoint`.
 * It stays at `previousCenter` until the finger comes near, so that it does not flicker.
 */
export function placeMagnifier(
  handlePoint: Point,
  viewport: Size,
  previousCenter: Point | null,
): Point {
  if (
    previousCenter &&
    computeDistance(previousCenter, handlePoint) >= MAGNIFIER_RADIUS + FINGER_CLEARANCE
  ) {
    return previousCenter;
  }
  const isHandleOnLeft = handlePoint.x < viewport.width / 2;
  return {
    x: isHandleOnLeft ? viewport.width - MAGNIFIER_INSET : MAGNIFIER_INSET,
    y: MAGNIFIER_INSET,
  };
}
