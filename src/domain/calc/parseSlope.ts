import type Fraction from 'fraction.js';

import { convertToDegrees, convertToRadians } from '@/domain/math/angles';

import { convertToFraction } from './convertToFraction';
import { EMPTY_RESULT, NOT_A_NUMBER_RESULT, parseField } from './parseField';
import { normalizeNumberText, parseFraction } from './parseNumber';
import type { ParseResult } from './parseResult';
import { UNIT_RUNS, VERTICAL_DEG } from './slope';

export type SlopeInputUnit = 'degrees' | 'percent' | 'sun' | 'ratio';

/** For `ratio`, `text` is the run. The other units ignore `riseText`. */
export type SlopeDraft = { unit: SlopeInputUnit; text: string; riseText: string };

export type Slope = {
  /** The typed values. */
  input:
    | { unit: 'ratio'; rise: Fraction; run: Fraction }
    | { unit: Exclude<SlopeInputUnit, 'ratio'>; value: Fraction };
  angleDeg: number;
  /** Rise ÷ run. It is exact unless the slope was typed in degrees. */
  tangent: Fraction;
};

const UNIT_SUFFIX_PATTERNS = { degrees: /[°度]$/, percent: /%$/, sun: /(sun|寸)$/i };
const WHOLE_RATIO_PATTERN = /^([^ /:]+) ?[/:] ?([^ /:]+)$/;

const TOO_STEEP_RESULT = { value: null, error: 'Slope too steep' };

export function createSlopeDraft(degreesText: string): SlopeDraft {
  return { unit: 'degrees', text: degreesText, riseText: '1' };
}

/**
 * "40%" gives "40" when `unit` is `percent`. Another unit's symbol, or a symbol without a number,
 * remains and fails to parse.
 */
export function removeUnitSuffix(text: string, unit: keyof typeof UNIT_SUFFIX_PATTERNS): string {
  const normalizedText = normalizeNumberText(text);
  return normalizedText.replace(UNIT_SUFFIX_PATTERNS[unit], '') || normalizedText;
}

/** Steep angles use their exact complement, because `Math.tan` loses precision near ±90°. */
function computeTangent(angleDeg: Fraction): number {
  const complementDeg = angleDeg.abs().neg().add(VERTICAL_DEG);
  return complementDeg.lt(angleDeg.abs())
    ? Math.sign(angleDeg.valueOf()) / computeTangent(complementDeg)
    : Math.tan(convertToRadians(angleDeg.valueOf()));
}

function isTooSteep(angleDeg: number): boolean {
  return !(Math.abs(angleDeg) < VERTICAL_DEG);
}

function convertDegrees(value: Fraction): ParseResult<Slope> {
  const angleDeg = value.valueOf();
  // `angleDeg` is rounded, and can fall on either side of 90° when `value` has 20 digits.
  if (isTooSteep(angleDeg) || value.abs().gte(VERTICAL_DEG)) {
    return TOO_STEEP_RESULT;
  }
  const tangent = convertToFraction(computeTangent(value));
  return { value: { input: { unit: 'degrees', value }, angleDeg, tangent }, error: null };
}

function convertTangent(tangent: Fraction, input: Slope['input']): ParseResult<Slope> {
  const angleDeg = convertToDegrees(Math.atan(tangent.valueOf()));
  return isTooSteep(angleDeg)
    ? TOO_STEEP_RESULT
    : { value: { input, angleDeg, tangent }, error: null };
}

function parseRatio(riseText: string, runText: string): ParseResult<Slope> {
  const rise = parseFraction(riseText);
  // "1/100" or "1:100" typed beside the default rise is the whole ratio, not a run of 0.01.
  const [, typedRiseText, typedRunText] = WHOLE_RATIO_PATTERN.exec(runText) ?? [];
  if (typedRiseText && typedRunText && rise?.equals(1)) {
    return parseRatio(typedRiseText, typedRunText);
  }
  if (riseText === '' || runText === '') {
    return EMPTY_RESULT;
  }
  const run = parseFraction(runText);
  if (!rise || !run) {
    return NOT_A_NUMBER_RESULT;
  }
  return run.equals(0)
    ? TOO_STEEP_RESULT
    : convertTangent(rise.div(run), { unit: 'ratio', rise, run });
}

/** The result keeps the typed sign. */
export function parseSlope({ unit, text, riseText }: SlopeDraft): ParseResult<Slope> {
  if (unit === 'ratio') {
    return parseRatio(normalizeNumberText(riseText), normalizeNumberText(text));
  }
  const { value, error } = parseField(removeUnitSuffix(text, unit));
  if (!value) {
    return { value: null, error };
  }
  return unit === 'degrees'
    ? convertDegrees(value)
    : convertTangent(value.div(UNIT_RUNS[unit]), { unit, value });
}
