import type { Point } from '@/types/geometry';
import type { Offset } from '@/types/reading';

import { getLevelDeviationDeg } from './judgment';

// Lengths are fractions of the vial's radius.
export const BUBBLE_RADIUS = 0.18;
export const RING_RADIUS = 0.36;
const MAX_OK_DISTANCE = RING_RADIUS - BUBBLE_RADIUS;
const MIN_NG_DISTANCE = RING_RADIUS + 0.02;
const MAX_DISTANCE = 0.97 - BUBBLE_RADIUS;
/** The excess over the threshold that puts the bubble halfway from the ring to the rim. */
const HALF_TRAVEL_EXCESS_DEG = 1.5;

/**
 * The bubble's displacement toward the high side. Its distance follows the larger axis, as the
 * judgment does, and `isOk` fixes its side of the ring, because the judgment is of rounded digits.
 */
export function computeBubblePosition(tilt: Offset, thresholdDeg: number, isOk: boolean): Point {
  const { xDeg, yDeg } = tilt;
  const deviationDeg = getLevelDeviationDeg(xDeg, yDeg);
  if (deviationDeg === 0) {
    return { x: 0, y: 0 };
  }
  const excessDeg = Math.max(deviationDeg - thresholdDeg, 0);
  const outerFraction = excessDeg / (excessDeg + HALF_TRAVEL_EXCESS_DEG);
  const distance = isOk
    ? MAX_OK_DISTANCE * Math.min(deviationDeg / thresholdDeg, 1)
    : MIN_NG_DISTANCE + (MAX_DISTANCE - MIN_NG_DISTANCE) * outerFraction;
  const scale = distance / Math.hypot(xDeg, yDeg);
  return { x: xDeg * scale, y: -yDeg * scale };
}
