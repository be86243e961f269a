import fc from 'fast-check';

import { evaluateSlope } from '@/domain/calc/evaluateSlope';

const calculateSlope = (unit, text, riseText = '1') =>
  evaluateSlope({ unit, text, riseText }).calculation;

test.each([
  ['sun', '4', '21.8° · 40 % · 1/2.5'],
  ['sun', '12', '50.2° · 120 % · 1/0.833'],
  ['degrees', '45', '100 % · 10 sun · 1/1'],
  ['degrees', '30', '57.74 % · 5.77 sun · 1/1.73'],
  ['degrees', '-60', '−173.21 % · −17.32 sun · −1/0.577'],
  ['degrees', '-0', '0 % · 0 sun · No slope'],
  ['degrees', '89.9999999', '57295779513.08 % · 5729577951.31 sun · 1/0.0000000017'],
  ['percent', '10.05', '5.7° · 1.01 sun · 1/9.95'],
  ['percent', '-10.05', '−5.7° · −1.01 sun · −1/9.95'],
  ['percent', '0.01', '0.0057° · 0.001 sun · 1/10000'],
  ['ratio', '100', '0.6° · 1 % · 0.1 sun'],
])('%s %s gives %s', (unit, text, expectedText) => {
  expect(calculateSlope(unit, text).output.text).toBe(expectedText);
});

test.each([
  ['sun', '４寸', '1', 'Slope 4 sun', { value: 4 }],
  ['degrees', '21,85', '1', 'Slope 21.85°', { value: 21.85 }],
  ['ratio', '1,200', '480', 'Rise 480 over run 1200', { rise: 480, run: 1200 }],
  ['ratio', '3:100', '1', 'Rise 3 over run 100', { rise: 3, run: 100 }],
])('%s %s with a rise of %s is repeated as %s', (unit, text, riseText, expectedText, values) => {
  expect(calculateSlope(unit, text, riseText).input).toEqual({
    text: expectedText,
    values: { unit, ...values },
  });
});

test.each([
  ['degrees', '90'],
  ['degrees', '-90'],
  ['degrees', '90.00000000000000001'],
  ['ratio', '0'],
])('%s %s is too steep', (unit, text) => {
  expect(evaluateSlope({ unit, text, riseText: '1' })).toEqual({
    calculation: null,
    errors: { slope: 'Slope too steep' },
  });
});

test('an angle round-trips through percent, sun and rise/run', () => {
  fc.assert(
    fc.property(fc.integer({ min: -8999, max: 8999 }), hundredths => {
      const angleDeg = hundredths / 100;
      const { percent, sun } = calculateSlope('degrees', String(angleDeg)).output.values;

      for (const { output } of [
        calculateSlope('percent', String(percent)),
        calculateSlope('sun', String(sun)),
        calculateSlope('ratio', '10', String(sun)),
      ]) {
        expect(output.values.angleDeg).toBeCloseTo(angleDeg, 9);
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});
