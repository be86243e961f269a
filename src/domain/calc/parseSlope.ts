import type Fraction from 'fraction.js';

import { convertToDegrees } from '@/domain/math/angles';

import { normalizeNumberText, parseFraction } from './parseNumber';
import type { ParseResult } from './parseResult';
import { UNIT_RUNS, VERTICAL_DEG } from './slope';

export type SlopeInputUnit = 'degrees' | 'percent' | 'sun' | 'ratio';

/** For `ratio`, `text` is the run. The other units ignore `riseText`. */
export type SlopeDraft = { unit: SlopeInputUnit; text: string; riseText: string };

/** `tangent` is the exact rise ÷ run, or null for a slope typed in degrees. */
export type Slope = { angleDeg: number; tangent: Fraction | null };

const UNIT_SUFFIX_PATTERNS = { degrees: /[°度]$/, percent: /%$/, sun: /(sun|寸)$/i };
const WHOLE_RATIO_PATTERN = /^([^ /:]+) ?[/:] ?([^ /:]+)$/;

const EMPTY_RESULT = { value: null, error: null };
const NOT_A_NUMBER_RESULT = { value: null, error: 'Enter a number' };
const TOO_STEEP_RESULT = { value: null, error: 'Slope too steep' };

export function createSlopeDraft(degreesText: string): SlopeDraft {
  return { unit: 'degrees', text: degreesText, riseText: '1' };
}

/** "40%" gives "40" when `unit` is `percent`. Another unit's symbol remains, and fails to parse. */
export function removeUnitSuffix(text: string, unit: keyof typeof UNIT_SUFFIX_PATTERNS): string {
  return normalizeNumberText(text).replace(UNIT_SUFFIX_PATTERNS[unit], '');
}

function validateSlope(slope: Slope): ParseResult<Slope> {
  return Math.abs(slope.angleDeg) < VERTICAL_DEG ? { value: slope, error: null } : TOO_STEEP_RESULT;
}

function convertTangent(tangent: Fraction): ParseResult<Slope> {
  return validateSlope({ angleDeg: convertToDegrees(Math.atan(tangent.valueOf())), tangent });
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
  return run.equals(0) ? TOO_STEEP_RESULT : convertTangent(rise.div(run));
}

/** The result keeps the typed sign. */
export function parseSlope({ unit, text, riseText }: SlopeDraft): ParseResult<Slope> {
  const normalizedText = normalizeNumberText(text);
  if (unit === 'ratio') {
    return parseRatio(normalizeNumberText(riseText), normalizedText);
  }
  if (normalizedText === '') {
    return EMPTY_RESULT;
  }
  const value = parseFraction(removeUnitSuffix(text, unit));
  if (!value) {
    return NOT_A_NUMBER_RESULT;
  }
  return unit === 'degrees'
    ? validateSlope({ angleDeg: value.valueOf(), tangent: null })
    : convertTangent(value.div(UNIT_RUNS[unit]));
}
