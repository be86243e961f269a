import fc from 'fast-check';

import { parseFraction, parseNumber } from '@/domain/calc/parseNumber';

const convertToFullWidth = text =>
  text.replace(/[!-~]/g, character => String.fromCharCode(character.charCodeAt(0) + 0xfee0));

describe.each([
  [25, ['25', ' 25 ', '２５', '25.', '+25', '025', '\u300025\n']],
  [1.62, ['1.62', '１．６２', '1,62', '１。６２', '１、６２', '1｡62']],
  [0.5, ['.5', ',5', '0,500', '1/2', '1 / 2', '１／２', '1⁄2', '½']],
  [1.5, ['1 1/2', '1½', '1 ½', '１　１／２']],
  [0.4, ['1/2.5']],
  [0.001, ['1/1,000']],
  [1200, ['1,200', '１，２００', '１、２００']],
  [1200.5, ['1,200.5']],
  [1234567, ['1,234,567']],
  [-5, ['-5', '−5', '－５', 'ー５', '–5', '- 5']],
  [-1.5, ['-1 1/2', '−1½']],
  [0, ['0', '-0', '-0.0', '0/3']],
])('the value %d', (expectedValue, texts) => {
  test.each(texts)('is parsed from %j', text => {
    expect(parseNumber(text)).toBe(expectedValue);
  });
});

describe.each([
  ['text without digits', ['', ' ', '.', ',', '-', '/', 'Infinity', 'NaN']],
  ['a programming notation', ['0x10', '1e3', '1_000', '0.(3)']],
  ['a unit or an exponent', ['8\'6"', '12abc', '25㎡', '25²', '①', '5%']],
  [
    'a misplaced separator',
    ['1.2.3', '1,2,3', '1,20,000', '1,2.5', '1.200,5', '1 200', '--5', '5-'],
  ],
  [
    'an invalid fraction',
    ['1/0', '1 1/0', '1/', '/2', '1/2/3', '1/-2', '½5', '½½', '1.5½', '1 3/2'],
  ],
  ['an ambiguous form', ['１・５', '1-1/2', '1:2']],
])('%s', (_description, texts) => {
  test.each(texts)('gives null: %j', text => {
    expect(parseNumber(text)).toBeNull();
  });
});

test('a value beyond the floating-point range gives null', () => {
  expect(parseNumber('9'.repeat(400))).toBeNull();
});

test.each([
  ['10', '1/3', '30'],
  ['9.9', '1.65', '6'],
  ['99999999999999999999', '3', '33333333333333333333'],
])('%s ÷ %s is exactly %s', (dividendText, divisorText, expectedText) => {
  const quotient = parseFraction(dividendText).div(parseFraction(divisorText));

  expect(quotient.toFraction()).toBe(expectedText);
});

test('a grouped decimal parses to its value, in half-width and full-width characters', () => {
  fc.assert(
    fc.property(fc.integer(), thousandths => {
      const text = (thousandths / 1000).toLocaleString('en-US');

      expect(parseNumber(text)).toBe(thousandths / 1000);
      expect(parseNumber(convertToFullWidth(text))).toBe(thousandths / 1000);
    }),
    { seed: 1 },
  );
});

test('any text gives a finite number or null', () => {
  const character = fc.constantFrom(...'0019.,/ -+½。e');
  fc.assert(
    fc.property(fc.string({ unit: character, maxLength: 8 }), text => {
      expect(Number.isFinite(parseNumber(text) ?? 0)).toBe(true);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
