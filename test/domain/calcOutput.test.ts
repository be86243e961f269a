import fc from 'fast-check';

import { MAX_LENGTH } from '@/constants/limits';
import { evaluateConversion } from '@/domain/calc/conversion';
import { evaluateMaterial } from '@/domain/calc/evaluateMaterial';
import { evaluateSlope } from '@/domain/calc/evaluateSlope';
import { parseNumber } from '@/domain/calc/parseNumber';

import { buildConversionDraft, buildMaterialDraft } from '../support/calcDrafts';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };

const typedText = fc
  .oneof(
    fc.stringMatching(/^-?\d{1,20}$/, { size: 'medium' }),
    fc.stringMatching(/^-?\.0{0,18}\d$/, { size: 'medium' }),
    fc.stringMatching(/^-?89\.9{0,17}$/, { size: 'medium' }),
    fc.stringMatching(/^\d{1,10}[./,e]\d{1,10}$/),
  )
  .map(text => text.slice(0, MAX_LENGTH.typedNumber));

describe.each([
  ['an area', text => evaluateConversion(buildConversionDraft(text, 'tsubo', 'ft2'), 1.62)],
  ['an angle', text => evaluateConversion(buildConversionDraft(text, 'radians', 'degrees'), 1.62)],
  ['a slope in degrees', text => evaluateSlope({ unit: 'degrees', text })],
  ['a slope in percent', text => evaluateSlope({ unit: 'percent', text })],
  ['a rise and run', (riseText, text) => evaluateSlope({ unit: 'ratio', text, riseText })],
  [
    'a material',
    (quantity, coverage) => evaluateMaterial(buildMaterialDraft(quantity, coverage, '7.5')),
  ],
])('%s', (_description, evaluateTexts) => {
  function expectOfEveryResult(checkResult) {
    fc.assert(
      fc.property(typedText, typedText, (text, divisorText) => {
        const { calculation } = evaluateTexts(text, divisorText);
        fc.pre(calculation !== null);
        checkResult(calculation, parseNumber(text));
      }),
      PROPERTY_OPTIONS,
    );
  }

  test('never shows NaN, Infinity, an exponent or −0', () => {
    expectOfEveryResult(({ input, output }) => {
      expect(`${input.text} ${output.text}`).not.toMatch(/NaN|Infinity|\d[e(]|−0(\.0*)?(?![\d.])/);
    });
  });

  test('shows 0 only for an input of 0', () => {
    expectOfEveryResult(({ figures }, value) => {
      for (const { text } of figures) {
        expect(/[1-9]/.test(text.replace('1/', ''))).toBe(value !== 0);
      }
    });
  });
});
