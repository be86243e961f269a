import type Fraction from 'fraction.js';

import { convertToFraction } from './convertToFraction';
import { NON_NEGATIVE_RULE, type NumberRule } from './parseField';

export type MaterialField = 'quantity' | 'coverage' | 'lossPercent';

export type MaterialInput<Value> = Record<MaterialField, Value>;

type MaterialUnits<Value> = { netUnits: Value; unitsWithLoss: Value };

const MAX_LOSS_PERCENT = 50;

/** `range` states the rule in a `RangeError`. */
export const MATERIAL_RULES: MaterialInput<NumberRule & { range: string }> = {
  quantity: { ...NON_NEGATIVE_RULE, range: 'at least 0' },
  coverage: {
    isValid: value => value.gt(0),
    message: 'Enter more than 0',
    range: 'greater than 0',
  },
  lossPercent: {
    isValid: value => value.gte(0) && value.lte(MAX_LOSS_PERCENT),
    message: `Enter 0 to ${MAX_LOSS_PERCENT} %`,
    range: `between 0 and ${MAX_LOSS_PERCENT}`,
  },
};

/** Each input must satisfy its rule in `MATERIAL_RULES`. */
export function calculateExactMaterial({
  quantity,
  coverage,
  lossPercent,
}: MaterialInput<Fraction>): MaterialUnits<Fraction> {
  const units = quantity.div(coverage);
  return { netUnits: units.ceil(), unitsWithLoss: units.mul(lossPercent.div(100).add(1)).ceil() };
}

function readArgument(input: MaterialInput<number>, name: MaterialField): Fraction {
  const { isValid, range } = MATERIAL_RULES[name];
  const value = Number.isFinite(input[name]) ? convertToFraction(input[name]) : null;
  if (!value || !isValid(value)) {
    throw new RangeError(`${name} must be finite and ${range}, received ${input[name]}`);
  }
  return value;
}

/** `calculateExactMaterial` for floating-point numbers. Throws `RangeError` for invalid input. */
export function calculateMaterial(input: MaterialInput<number>): MaterialUnits<number> {
  const { netUnits, unitsWithLoss } = calculateExactMaterial({
    quantity: readArgument(input, 'quantity'),
    coverage: readArgument(input, 'coverage'),
    lossPercent: readArgument(input, 'lossPercent'),
  });
  return { netUnits: netUnits.valueOf(), unitsWithLoss: unitsWithLoss.valueOf() };
}
