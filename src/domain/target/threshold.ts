import { MAX_THRESHOLD_DEG, MIN_THRESHOLD_DEG } from '@/constants/limits';
import { parseFraction } from '@/domain/calc/parseNumber';
import type { ParseResult } from '@/domain/calc/parseResult';
import { removeUnitSuffix } from '@/domain/calc/parseSlope';
import { countTenths } from '@/domain/math/numbers';

export const THRESHOLD_RANGE_MESSAGE = `Enter ${MIN_THRESHOLD_DEG}° to ${MAX_THRESHOLD_DEG}°`;

/** A flat surface can read 0.1°, since the last digit of a reading is uncertain. */
const MAX_FLAT_READING_TENTHS = 1;

/** A value between two 0.1° steps is refused, never rounded. */
export function parseThreshold(text: string): ParseResult<number> {
  if (text.trim() === '') {
    return { value: null, error: null };
  }
  const threshold = parseFraction(removeUnitSuffix(text, 'degrees').replace(/^±/, ''));
  if (!threshold || threshold.lt(MIN_THRESHOLD_DEG) || threshold.gt(MAX_THRESHOLD_DEG)) {
    return { value: null, error: THRESHOLD_RANGE_MESSAGE };
  }
  if (!threshold.equals(threshold.round(1))) {
    return { value: null, error: `${THRESHOLD_RANGE_MESSAGE} in steps of 0.1°` };
  }
  return { value: threshold.valueOf(), error: null };
}

/**
 * Half of `targetDeg`, rounded down to a tenth, when `thresholdDeg` would accept a flat surface
 * as a fall. Otherwise null.
 */
export function proposeThreshold(targetDeg: number | null, thresholdDeg: number): number | null {
  const targetTenths = countTenths(targetDeg ?? 0);
  if (targetTenths === 0 || targetTenths - countTenths(thresholdDeg) > MAX_FLAT_READING_TENTHS) {
    return null;
  }
  const proposedDeg = Math.max(Math.floor(targetTenths / 2) / 10, MIN_THRESHOLD_DEG);
  return proposedDeg < thresholdDeg ? proposedDeg : null;
}
