import type Fraction from 'fraction.js';

import { parseFraction } from './parseNumber';
import type { ParseResult } from './parseResult';

/** The values that a field accepts, and the user's message for any other. */
export type NumberRule = { isValid(value: Fraction): boolean; message: string };

export const NON_NEGATIVE_RULE: NumberRule = {
  isValid: value => value.gte(0),
  message: 'Enter 0 or more',
};

export const EMPTY_RESULT = { value: null, error: null };
export const NOT_A_NUMBER_RESULT = { value: null, error: 'Enter a number' };

export function parseField(text: string, rule?: NumberRule): ParseResult<Fraction> {
  if (text.trim() === '') {
    return EMPTY_RESULT;
  }
  const value = parseFraction(text);
  if (!value) {
    return NOT_A_NUMBER_RESULT;
  }
  return rule && !rule.isValid(value)
    ? { value: null, error: rule.message }
    : { value, error: null };
}
