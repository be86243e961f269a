import Fraction from 'fraction.js';

import type { CalcValues } from '@/types/measurement';
import type { AreaUnit } from '@/types/settings';

import type { Evaluation } from './calculation';
import { convertToFraction } from './convertToFraction';
import { formatExact, formatRounded, formatRoundedDegrees } from './formatNumber';
import { NON_NEGATIVE_RULE, parseField } from './parseField';
import { AREA_UNIT_LABELS, type AngleUnit } from './units';

type ConversionUnit = AreaUnit | AngleUnit;

export type UnitPair = { fromUnit: ConversionUnit; toUnit: ConversionUnit };

type Dimension = 'area' | 'angle';

export type ConversionDraft = {
  text: string;
  dimension: Dimension;
  unitPairs: Record<Dimension, UnitPair>;
};

// `Math.PI` has too few digits for a 20-digit value.
const PI = new Fraction('3.14159265358979323846264338327950288');

/** Areas in m², angles in degrees. */
const UNIT_SIZES = {
  m2: new Fraction(1),
  tsubo: new Fraction(400, 121),
  ft2: new Fraction('0.092903'),
  degrees: new Fraction(1),
  radians: new Fraction(180).div(PI),
};

export function createConversionDraft(areaUnit: AreaUnit): ConversionDraft {
  return {
    text: '',
    dimension: 'area',
    unitPairs: {
      area: { fromUnit: areaUnit, toUnit: areaUnit === 'm2' ? 'tsubo' : 'm2' },
      angle: { fromUnit: 'degrees', toUnit: 'radians' },
    },
  };
}

/** Applies `changes`, or swaps the two units if `changes` would make them equal. */
export function updateUnitPair(pair: UnitPair, changes: Partial<UnitPair>): UnitPair {
  const updatedPair = { ...pair, ...changes };
  return updatedPair.fromUnit === updatedPair.toUnit
    ? { fromUnit: pair.toUnit, toUnit: pair.fromUnit }
    : updatedPair;
}

/** Both units of `pair` must have the same dimension. */
export function convertValue(value: Fraction, pair: UnitPair, tatamiM2: number): Fraction {
  const unitSizes = { ...UNIT_SIZES, tatami: convertToFraction(tatamiM2) };
  return value.mul(unitSizes[pair.fromUnit]).div(unitSizes[pair.toUnit]);
}

function appendUnit(numberText: string, unit: ConversionUnit): string {
  if (unit === 'degrees') {
    return `${numberText}°`;
  }
  return `${numberText} ${unit === 'radians' ? 'rad' : AREA_UNIT_LABELS[unit]}`;
}

function describeInput(value: Fraction, pair: UnitPair, tatamiM2: number): CalcValues {
  const text = appendUnit(formatExact(value), pair.fromUnit);
  const values = { value: value.valueOf(), ...pair };
  return pair.fromUnit === 'tatami' || pair.toUnit === 'tatami'
    ? { text: `${text} (1 tatami = ${tatamiM2} m²)`, values: { ...values, tatamiM2 } }
    : { text, values };
}

function describeOutput(value: Fraction, unit: ConversionUnit): CalcValues {
  const text =
    unit === 'degrees'
      ? formatRoundedDegrees(value)
      : appendUnit(formatRounded(value, unit === 'radians' ? 4 : 2), unit);
  return { text, values: { value: value.valueOf(), unit } };
}

export function evaluateConversion(
  { text, dimension, unitPairs }: ConversionDraft,
  tatamiM2: number,
): Evaluation<'value'> {
  const { value, error } = parseField(text, dimension === 'area' ? NON_NEGATIVE_RULE : undefined);
  const errors = { value: error };
  if (!value) {
    return { calculation: null, errors };
  }
  const pair = unitPairs[dimension];
  const input = describeInput(value, pair, tatamiM2);
  const output = describeOutput(convertValue(value, pair, tatamiM2), pair.toUnit);
  const figures = [{ label: 'Result', text: output.text }];
  return { calculation: { input, output, figures }, errors };
}
