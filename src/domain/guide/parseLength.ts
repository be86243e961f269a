import { normalizeNumberText, parseNumber } from '@/domain/calc/parseNumber';
import type { ParseResult } from '@/domain/calc/parseResult';
import { roundToTenth } from '@/domain/math/numbers';

/** The minimum also rejects a length typed in meters. */
const MIN_LENGTH_MM = 20;
const MAX_LENGTH_MM = 100_000;

/** Parses the real width or height of a rectangle, to 0.1 mm. */
export function parseLengthMm(text: string): ParseResult<number> {
  if (text.trim() === '') {
    return { value: null, error: null };
  }
  const lengthMm = parseNumber(normalizeNumberText(text).replace(/(mm|㎜)$/i, ''));
  if (lengthMm === null) {
    return { value: null, error: 'Enter a number of millimetres, such as 1820' };
  }
  if (lengthMm < MIN_LENGTH_MM || lengthMm > MAX_LENGTH_MM) {
    const rangeText = `${MIN_LENGTH_MM} to ${MAX_LENGTH_MM.toLocaleString('en')} mm`;
    return { value: null, error: `Enter ${rangeText} (1.82 m is 1820)` };
  }
  return { value: roundToTenth(lengthMm), error: null };
}
