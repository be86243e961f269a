import { VERTICAL_DEG } from '@/domain/calc/slope';
import { clampValue, roundToTenth } from '@/domain/math/numbers';
import type { Offset, Placement } from '@/types/reading';

import { DIRECTIONS } from './direction';
import { isFlatPlacement, isUprightPlacement } from './placement';
import { computeInclinationDeg } from './reading';

const SPAN_IN_THRESHOLDS = 10;

export type AngleRange = { minimumDeg: number; maximumDeg: number };

export type DialOptions = { placement: Placement; targetDeg: number | null; thresholdDeg: number };

/** `band` is the accepted range, or null without a target. */
type DialScale = AngleRange & { band: AngleRange | null };

/** An edge can be off level, and an upright phone off plumb, to either side. */
function isTwoSided({ placement, targetDeg }: DialOptions): boolean {
  const untiltedDeg = isUprightPlacement(placement) ? VERTICAL_DEG : 0;
  return !isFlatPlacement(placement) && targetDeg === untiltedDeg;
}

/**
 * A linear scale, magnified around the target so that its band is legible. A two-sided scale is
 * of the signed deviation from the target; any other is of the inclination, within 0° to 90°.
 */
export function computeDialScale(options: DialOptions): DialScale {
  const { targetDeg, thresholdDeg } = options;
  if (targetDeg === null) {
    return { minimumDeg: 0, maximumDeg: VERTICAL_DEG, band: null };
  }
  const spanDeg = Math.min(SPAN_IN_THRESHOLDS * thresholdDeg, VERTICAL_DEG);
  if (isTwoSided(options)) {
    const band = { minimumDeg: -thresholdDeg, maximumDeg: thresholdDeg };
    return { minimumDeg: -spanDeg / 2, maximumDeg: spanDeg / 2, band };
  }
  const minimumDeg = clampValue(targetDeg - spanDeg / 2, 0, VERTICAL_DEG - spanDeg);
  const band = {
    minimumDeg: Math.max(targetDeg - thresholdDeg, 0),
    maximumDeg: Math.min(targetDeg + thresholdDeg, VERTICAL_DEG),
  };
  return { minimumDeg, maximumDeg: minimumDeg + spanDeg, band };
}

/** The labels of the scale's left and right ends. */
export function formatEndLabels(options: DialOptions): [string, string] {
  if (isTwoSided(options)) {
    return options.placement === 'uprightBack'
      ? [DIRECTIONS.away.label, DIRECTIONS.toward.label]
      : [DIRECTIONS.left.label, DIRECTIONS.right.label];
  }
  const { minimumDeg, maximumDeg } = computeDialScale(options);
  return [`${roundToTenth(minimumDeg)}°`, `${roundToTenth(maximumDeg)}°`];
}

/** The position of `angleDeg` on `scale`, from 0 to 1. */
export function computeScaleFraction(angleDeg: number, scale: AngleRange): number {
  return clampValue((angleDeg - scale.minimumDeg) / (scale.maximumDeg - scale.minimumDeg), 0, 1);
}

function computeNeedleAngleDeg(tilt: Offset, options: DialOptions): number {
  if (!isTwoSided(options)) {
    return computeInclinationDeg(tilt, options.placement);
  }
  return options.placement === 'leftEdge' ? tilt.angleDeg : -tilt.angleDeg;
}

/** The position of the unrounded `tilt` on the scale. It stays in the band while the digits are OK. */
export function computeNeedleFraction(tilt: Offset, options: DialOptions, isOk: boolean): number {
  const scale = computeDialScale(options);
  const { minimumDeg, maximumDeg } = isOk && scale.band ? scale.band : scale;
  const angleDeg = clampValue(computeNeedleAngleDeg(tilt, options), minimumDeg, maximumDeg);
  return computeScaleFraction(angleDeg, scale);
}
