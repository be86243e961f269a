import { countTenths } from '@/domain/math/numbers';
import type { Judgment, Placement, Reading } from '@/types/reading';

import { isFlatPlacement } from './placement';

/** Compares whole tenths of a degree, so that the judgment agrees with the displayed digits. */
export function judgeAngle(
  angleDeg: number,
  targetDeg: number | null,
  thresholdDeg: number,
): Judgment {
  if (targetDeg === null) {
    return 'NONE';
  }
  const deviationTenths = Math.abs(countTenths(angleDeg) - countTenths(targetDeg));
  return deviationTenths <= countTenths(thresholdDeg) ? 'OK' : 'NG';
}

/**
 * Judges a reading in Angle mode. A back that rolls sideways on a level pipe reads as a fall, so
 * against a non-zero target it is judged only when its long side alone gets the same judgment.
 */
export function judgeSlope(
  { angleDeg, yDeg }: Reading,
  placement: Placement,
  targetDeg: number | null,
  thresholdDeg: number,
): Judgment {
  const judgment = judgeAngle(angleDeg, targetDeg, thresholdDeg);
  if (!isFlatPlacement(placement) || targetDeg === 0) {
    return judgment;
  }
  return judgment === judgeAngle(Math.abs(yDeg), targetDeg, thresholdDeg) ? judgment : 'NONE';
}

export function judgeLevel(xDeg: number, yDeg: number, thresholdDeg: number): Judgment {
  return judgeAngle(getLevelDeviationDeg(xDeg, yDeg), 0, thresholdDeg);
}

/** The value that Level mode displays and judges. */
export function getLevelDeviationDeg(xDeg: number, yDeg: number): number {
  return Math.max(Math.abs(xDeg), Math.abs(yDeg));
}
