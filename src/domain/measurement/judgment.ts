import { countTenths } from '@/domain/math/numbers';
import type { Judgment } from '@/types/reading';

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

export function judgeLevel(xDeg: number, yDeg: number, thresholdDeg: number): Judgment {
  return judgeAngle(getLevelDeviationDeg(xDeg, yDeg), 0, thresholdDeg);
}

/** The value that Level mode displays and judges. */
export function getLevelDeviationDeg(xDeg: number, yDeg: number): number {
  return Math.max(Math.abs(xDeg), Math.abs(yDeg));
}
