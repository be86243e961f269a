import type Fraction from 'fraction.js';

import { MAX_LENGTH } from '@/constants/limits';

function formatSigned(value: Fraction, magnitudeText: string): string {
  return value.lt(0) ? `−${magnitudeText}` : magnitudeText;
}

/** The number of decimals that shows two significant digits of a non-zero `magnitude`. */
function countSignificantDecimals(magnitude: Fraction): number {
  return 1 - Math.floor(Math.log10(magnitude.valueOf()));
}

/**
 * Rounds halves away from zero, and omits trailing zeros. A non-zero `value` that would round
 * to 0 exceeds `maxDecimalCount` and keeps two significant digits.
 */
export function formatRounded(value: Fraction, maxDecimalCount: number): string {
  const magnitude = value.abs();
  const isUnderflow = magnitude.gt(0) && magnitude.round(maxDecimalCount).equals(0);
  const decimalCount = isUnderflow ? countSignificantDecimals(magnitude) : maxDecimalCount;
  return formatSigned(value, magnitude.round(decimalCount).toString(decimalCount));
}

/** "45.0°", or "0.0057°" for an angle that would round to 0. */
export function formatRoundedDegrees(angleDeg: Fraction): string {
  const text = formatRounded(angleDeg, 1);
  return text.includes('.') ? `${text}°` : `${text}.0°`;
}

/** A typed value without rounding or grouping: "1200.5", or "1 1/3" if no decimal equals it. */
export function formatExact(value: Fraction): string {
  const isDecimal = value.round(MAX_LENGTH.typedNumber).equals(value);
  return isDecimal
    ? formatRounded(value, MAX_LENGTH.typedNumber)
    : formatSigned(value, value.abs().toFraction(true));
}
