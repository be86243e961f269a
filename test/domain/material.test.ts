import fc from 'fast-check';

import { evaluateMaterial } from '@/domain/calc/evaluateMaterial';
import { calculateMaterial } from '@/domain/calc/material';
import { parseNumber } from '@/domain/calc/parseNumber';

import cases from '../fixtures/material.json';
import { buildMaterialDraft } from '../support/calcDrafts';

const evaluateTexts = (...texts) => evaluateMaterial(buildMaterialDraft(...texts));

describe('calculateMaterial', () => {
  test.each(cases)('gives $expected for $input', ({ input, expected }) => {
    expect(calculateMaterial(input)).toEqual(expected);
  });

  test.each([
    [25, 1.62, 10, 16, 17],
    [100, 1, 10, 100, 110],
    [9.9, 1.65, 0, 6, 6],
    [10, parseNumber('1/3'), 0, 30, 30],
    [0, 1.62, 50, 0, 0],
    [1.000000000001, 1, 0, 2, 2],
    [1, 1e-9, 0, 1e9, 1e9],
    [123456789, 0.123456789, 0, 1e9, 1e9],
  ])(
    '%d ÷ %d with a loss of %d gives %d and %d',
    (quantity, coverage, lossPercent, netUnits, unitsWithLoss) => {
      expect(calculateMaterial({ quantity, coverage, lossPercent })).toEqual({
        netUnits,
        unitsWithLoss,
      });
    },
  );

  test('an exact multiple of a decimal or fractional coverage needs no extra unit', () => {
    const count = fc.integer({ min: 1, max: 9999 });
    const denominators = fc.oneof(
      fc.constantFrom(100, 1000, 10_000),
      fc.integer({ min: 1, max: 200 }),
    );
    fc.assert(
      fc.property(count, count, denominators, (unitCount, numerator, denominator) => {
        const quantity = (unitCount * numerator) / denominator;

        expect(
          calculateMaterial({ quantity, coverage: numerator / denominator, lossPercent: 10 }),
        ).toEqual({
          netUnits: unitCount,
          unitsWithLoss: Math.ceil((unitCount * 11) / 10),
        });
      }),
      { seed: 1, numRuns: 2000 },
    );
  });

  test.each([
    ['quantity', -1],
    ['quantity', NaN],
    ['coverage', 0],
    ['coverage', Infinity],
    ['lossPercent', 50.1],
  ])('rejects a %s of %d', (name, value) => {
    const input = { quantity: 25, coverage: 1.62, lossPercent: 10, [name]: value };

    expect(() => calculateMaterial(input)).toThrow(
      new RegExp(`^${name} must .* received ${value}$`),
    );
  });
});

describe('evaluateMaterial', () => {
  test('repeats the inputs as they were parsed', () => {
    expect(evaluateTexts('1,200', '1,62', '１０％').calculation).toMatchObject({
      input: {
        text: '1200 m² ÷ 1.62 m² per unit + 10 % loss',
        values: { quantity: 1200, coverage: 1.62, lossPercent: 10, unit: 'm2' },
      },
      output: { text: 'Net 741 · with loss 815', values: { netUnits: 741, unitsWithLoss: 815 } },
    });
  });

  test.each([
    [['-1', '1', '0'], { quantity: 'Enter 0 or more' }],
    [['1', '0', '0'], { coverage: 'Enter more than 0' }],
    [['', '-2', '0'], { coverage: 'Enter more than 0' }],
    [['1', '1', '-1'], { lossPercent: 'Enter 0 to 50 %' }],
    [['1', '1', '50.00000000000000001'], { lossPercent: 'Enter 0 to 50 %' }],
    [['1e3', '1', '%'], { quantity: 'Enter a number', lossPercent: 'Enter a number' }],
    [['1', '1', ''], {}],
  ])('gives no result for %j, with the errors %j', (texts, expectedErrors) => {
    expect(evaluateTexts(...texts)).toEqual({
      calculation: null,
      errors: { quantity: null, coverage: null, lossPercent: null, ...expectedErrors },
    });
  });
});
