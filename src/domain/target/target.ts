import { parseNumber } from '@/domain/calc/parseNumber';
import type { ParseResult } from '@/domain/calc/parseResult';
import { parseSlope, removeUnitSuffix, type SlopeDraft } from '@/domain/calc/parseSlope';
import { VERTICAL_DEG } from '@/domain/calc/slope';
import { convertToRadians } from '@/domain/math/angles';
import { roundToTenth } from '@/domain/math/numbers';
import { isUprightPose } from '@/domain/measurement/placement';
import { formatDegrees } from '@/domain/records/formatDegrees';

/** `angle` and `upright` each have a stored target. */
export type TargetContext = 'angle' | 'upright';

/** Below this, even the minimum threshold accepts 0.0°. */
const MIN_FALL_DEG = 0.2;

/** The target as it is judged: unsigned like a reading, and rounded to 0.1°. */
export function parseTarget(draft: SlopeDraft, context: TargetContext): ParseResult<number> {
  const isPlumb =
    draft.unit === 'degrees' &&
    parseNumber(removeUnitSuffix(draft.text, 'degrees')) === VERTICAL_DEG;
  if (context === 'upright' && isPlumb) {
    return { value: VERTICAL_DEG, error: null };
  }
  const { value: slope, error } = parseSlope(draft);
  if (!slope) {
    return { value: null, error };
  }
  const targetDeg = roundToTenth(Math.abs(slope.angleDeg));
  if (slope.angleDeg !== 0 && targetDeg < MIN_FALL_DEG) {
    return {
      value: null,
      error: `Too small to tell from level in 0.1° steps. The smallest fall is ${MIN_FALL_DEG}°.`,
    };
  }
  return { value: targetDeg, error: null };
}

/** "21.3° to 22.3°": the readings from 0° to 90° that `judgeAngle` accepts. */
export function formatAcceptedRange(targetDeg: number, thresholdDeg: number): string {
  const minimumDeg = Math.max(roundToTenth(targetDeg) - thresholdDeg, 0);
  const maximumDeg = Math.min(roundToTenth(targetDeg) + thresholdDeg, VERTICAL_DEG);
  return `${formatDegrees(minimumDeg)} to ${formatDegrees(maximumDeg)}`;
}

/** The message for a `targetDeg` that no reading in `context` can reach. Otherwise null. */
export function getContextWarning(targetDeg: number | null, context: TargetContext): string | null {
  if (targetDeg === null) {
    return null;
  }
  const targetRad = convertToRadians(targetDeg);
  const isUpright = isUprightPose({ x: 0, y: Math.sin(targetRad), z: Math.cos(targetRad) });
  if (isUpright === (context === 'upright')) {
    return null;
  }
  return isUpright
    ? 'From 80° the upright target applies. Hold the phone upright to set that one.'
    : 'An upright phone reads 80° to 90°, and plumb is 90°. Lay the phone down to set a slope.';
}
