import { clampValue } from '@/domain/math/numbers';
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

const DIAL_SPAN_IN_THRESHOLDS = 10;
const FULL_RANGE: AngleRange = { minimumDeg: 0, maximumDeg: 90 };

export type AngleRange = { minimumDeg: number; maximumDeg: number };

/** `band` is the accepted range, or null without a target. */
export type DialScale = AngleRange & { band: AngleRange | null };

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

/** A linear scale within 0° to 90°, magnified around the target so that its band is legible. */
export function computeDialScale(targetDeg: number | null, thresholdDeg: number): DialScale {
  if (targetDeg === null) {
    return { ...FULL_RANGE, band: null };
  }
  const limitDeg = FULL_RANGE.maximumDeg;
  const spanDeg = Math.min(DIAL_SPAN_IN_THRESHOLDS * thresholdDeg, limitDeg);
  const minimumDeg = clampValue(targetDeg - spanDeg / 2, 0, limitDeg - spanDeg);
  const band = {
    minimumDeg: Math.max(targetDeg - thresholdDeg, 0),
    maximumDeg: Math.min(targetDeg + thresholdDeg, limitDeg),
  };
  return { minimumDeg, maximumDeg: minimumDeg + spanDeg, band };
}

/** The position of `angleDeg` on `scale`, from 0 to 1. */
export function computeScaleFraction(angleDeg: number, scale: AngleRange): number {
  return clampValue((angleDeg - scale.minimumDeg) / (scale.maximumDeg - scale.minimumDeg), 0, 1);
}

/** Like `computeScaleFraction`, but an unrounded angle whose digits are OK stays in the band. */
export function computeNeedleFraction(angleDeg: number, scale: DialScale, isOk: boolean): number {
  const { minimumDeg, maximumDeg } = isOk && scale.band ? scale.band : scale;
  return computeScaleFraction(clampValue(angleDeg, minimumDeg, maximumDeg), scale);
}
