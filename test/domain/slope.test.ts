import { parseSlope } from '@/domain/calc/parseSlope';
import { formatSlope } from '@/domain/calc/slope';

const UNITS = ['mmPerM', 'percent', 'sun', 'ratio'];

describe('formatSlope', () => {
  test.each([
    [0, ['0 mm/m', '0 %', '0 sun', 'No slope']],
    [0.1, ['2 mm/m', '0.2 %', '0.02 sun', '1/600']],
    [0.3, ['5 mm/m', '0.5 %', '0.05 sun', '1/190']],
    [0.6, ['10 mm/m', '1 %', '0.1 sun', '1/100']],
    [-1.2, ['21 mm/m', '2.1 %', '0.21 sun', '1/48']],
    [21.8, ['400 mm/m', '40 %', '4 sun', '1/2.5']],
    [45, ['1000 mm/m', '100 %', '10 sun', '1/1']],
    [80, ['5670 mm/m', '567 %', '56.7 sun', '1/0.176']],
    [89.9, ['600000 mm/m', '60000 %', '6000 sun', '1/0.002']],
    [90, ['Vertical', 'Vertical', 'Vertical', 'Vertical']],
    [NaN, ['–', '–', '–', '–']],
  ])('formats %d°', (angleDeg, expectedTexts) => {
    expect(UNITS.map(unit => formatSlope(angleDeg, unit))).toEqual(expectedTexts);
  });

  test.each(UNITS)('gives each reading from 0.1° to 89.9° its own plain decimal in %s', unit => {
    const texts = Array.from({ length: 899 }, (_, index) => formatSlope((index + 1) / 10, unit));

    expect(texts.filter(text => !/^(1\/)?\d+(\.\d{1,3})?( \D+)?$/.test(text))).toEqual([]);
    expect(new Set(texts).size).toBe(texts.length);
  });
});

describe('parseSlope', () => {
  test.each([
    ['percent', '', '40'],
    ['percent', '', '４０％'],
    ['sun', '', '4'],
    ['sun', '', '4 sun'],
    ['sun', '', '４寸'],
    ['ratio', '1', '2.5'],
    ['ratio', '1', '2 1/2'],
    ['ratio', '1', '1/2.5'],
    ['ratio', '1', '４：１０'],
    ['ratio', '480', '1,200'],
  ])('gives an exact tangent of 2/5 for %s %j %j', (unit, riseText, text) => {
    const { value: slope } = parseSlope({ unit, riseText, text });

    expect(slope.tangent.toFraction()).toBe('2/5');
    expect(slope.angleDeg).toBeCloseTo(21.8014, 4);
  });

  test('keeps the sign and digits of an angle in degrees', () => {
    const { value: slope } = parseSlope({ unit: 'degrees', riseText: '', text: '−21.85°' });

    expect(slope.angleDeg).toBe(-21.85);
    expect(slope.tangent.valueOf()).toBeCloseTo(-0.401, 3);
  });

  test.each([
    ['degrees', '', '90', 'Slope too steep'],
    ['degrees', '', '-90', 'Slope too steep'],
    ['degrees', '', '135', 'Slope too steep'],
    ['ratio', '1', '0', 'Slope too steep'],
    ['ratio', '1', '1/0', 'Slope too steep'],
    ['degrees', '', '40%', 'Enter a number'],
    ['percent', '', '%', 'Enter a number'],
    ['sun', '', 'four', 'Enter a number'],
    ['ratio', 'x', '10', 'Enter a number'],
    ['ratio', '1', 'x', 'Enter a number'],
    ['percent', '', ' ', null],
    ['ratio', '1', '', null],
    ['ratio', '', '10', null],
  ])('gives no value for %s %j %j, with the error %j', (unit, riseText, text, error) => {
    expect(parseSlope({ unit, riseText, text })).toEqual({ value: null, error });
  });
});
