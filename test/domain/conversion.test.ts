import fc from 'fast-check';
import Fraction from 'fraction.js';

import { convertValue, evaluateConversion, updateUnitPair } from '@/domain/calc/conversion';
import { ANGLE_UNITS, AREA_UNITS } from '@/domain/calc/units';

import { buildConversionDraft } from '../support/calcDrafts';

const evaluateText = (text, fromUnit, toUnit, tatamiM2 = 1.62) =>
  evaluateConversion(buildConversionDraft(text, fromUnit, toUnit), tatamiM2);

test.each([
  ['10', 'tsubo', 'm2', '33.06 m²'],
  ['121', 'tsubo', 'm2', '400 m²'],
  ['10', 'm2', 'tsubo', '3.03 tsubo'],
  ['1', 'tsubo', 'tatami', '2.04 tatami'],
  ['1,000,000', 'ft2', 'm2', '92903 m²'],
  ['-0', 'm2', 'ft2', '0 ft²'],
  ['0.01', 'ft2', 'm2', '0.00093 m²'],
  ['.0000000000000000001', 'tsubo', 'm2', '0.00000000000000000033 m²'],
  ['99999999999999999999', 'tatami', 'm2', '161999999999999999998.38 m²'],
  ['180', 'degrees', 'radians', '3.1416 rad'],
  ['-0.001', 'degrees', 'radians', '−0.000017 rad'],
  ['3.1416', 'radians', 'degrees', '180.0°'],
  ['-1', 'radians', 'degrees', '−57.3°'],
  ['0', 'radians', 'degrees', '0.0°'],
  ['10000000000000000000', 'radians', 'degrees', '572957795130823208768.0°'],
])('%s %s in %s is %s', (text, fromUnit, toUnit, expectedText) => {
  expect(evaluateText(text, fromUnit, toUnit).calculation.output.text).toBe(expectedText);
});

test.each([
  [1.62, '7.29 m²'],
  [1.65, '7.43 m²'],
  [1.82, '8.19 m²'],
])('4.5 tatami at the standard %d is %s', (tatamiM2, expectedText) => {
  expect(evaluateText('4.5', 'tatami', 'm2', tatamiM2).calculation.output.text).toBe(expectedText);
});

test.each([
  ['1,200', 'm2', 'tsubo', '1200 m²'],
  ['１，６２５５', 'ft2', 'm2', '1.6255 ft²'],
  ['4/3', 'tsubo', 'm2', '1 1/3 tsubo'],
  ['4½', 'tatami', 'm2', '4.5 tatami (1 tatami = 1.62 m²)'],
  ['10', 'm2', 'tatami', '10 m² (1 tatami = 1.62 m²)'],
  ['-21.85', 'degrees', 'radians', '−21.85°'],
])('%s %s to %s is repeated as %s', (text, fromUnit, toUnit, expectedText) => {
  expect(evaluateText(text, fromUnit, toUnit).calculation.input.text).toBe(expectedText);
});

test.each([
  ['', null],
  ['\u3000', null],
  ['25㎡', 'Enter a number'],
  ['-1', 'Enter 0 or more'],
])('an area of %j gives no result, with the error %j', (text, error) => {
  expect(evaluateText(text, 'm2', 'tsubo')).toEqual({
    calculation: null,
    errors: { value: error },
  });
});

test.each([
  [{ toUnit: 'ft2' }, { fromUnit: 'm2', toUnit: 'ft2' }],
  [{ toUnit: 'm2' }, { fromUnit: 'tsubo', toUnit: 'm2' }],
  [{ fromUnit: 'tsubo' }, { fromUnit: 'tsubo', toUnit: 'm2' }],
])('m² to tsubo updated with %j gives %j', (changes, expectedPair) => {
  expect(updateUnitPair({ fromUnit: 'm2', toUnit: 'tsubo' }, changes)).toEqual(expectedPair);
});

test.each([[AREA_UNITS], [ANGLE_UNITS]])('conversions among %j round-trip exactly', units => {
  const unit = fc.constantFrom(...units);
  const standard = fc.constantFrom(1.62, 1.65, 1.82);
  fc.assert(
    fc.property(
      fc.maxSafeNat(),
      unit,
      unit,
      standard,
      (thousandths, fromUnit, toUnit, tatamiM2) => {
        const value = new Fraction(thousandths, 1000);
        const converted = convertValue(value, { fromUnit, toUnit }, tatamiM2);
        const restored = convertValue(converted, { fromUnit: toUnit, toUnit: fromUnit }, tatamiM2);

        expect(restored.toFraction()).toBe(value.toFraction());
      },
    ),
    { seed: 1 },
  );
});
