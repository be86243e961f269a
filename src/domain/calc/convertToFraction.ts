import Fraction from 'fraction.js';

/** `simplify` requires a tolerance whose reciprocal is finite. */
const MIN_TOLERANCE = 1e-300;

/**
 * The decimal or quotient, whichever is shorter, that a floating-point `value` represents:
 * 1.65 gives 33/20 and 0.3333333333333333 gives 1/3. `new Fraction(value)` is not used, because
 * it limits the denominator to 10⁷.
 */
export function convertToFraction(value: number): Fraction {
  if (!Number.isFinite(value)) {
    throw new RangeError(`value must be finite, received ${value}`);
  }
  const [significandText = '', exponentText = ''] = value.toExponential().split('e');
  const decimal = new Fraction(10).pow(exponentText).mul(significandText);
  const quotient = decimal.simplify(Math.max(Math.abs(value) * Number.EPSILON, MIN_TOLERANCE));
  return quotient.toFraction().length < significandText.length ? quotient : decimal;
}
