import { judgeAngle } from '@/domain/measurement/judgment';
import { formatAcceptedRange, getContextWarning, parseTarget } from '@/domain/target/target';
import { parseThreshold, proposeThreshold } from '@/domain/target/threshold';

const listTenths = (first, last) =>
  Array.from({ length: last - first + 1 }, (_, index) => (first + index) / 10);

describe('parseThreshold', () => {
  test.each([
    ['0.1', 0.1],
    ['10', 10],
    ['0.30', 0.3],
    ['０。７', 0.7],
    ['1/2', 0.5],
    ['± 0.5°', 0.5],
  ])('accepts %j as %d', (text, value) => {
    expect(parseThreshold(text)).toEqual({ value, error: null });
  });

  test.each([
    ['0', 'Enter 0.1° to 10°'],
    ['0.09', 'Enter 0.1° to 10°'],
    ['10.01', 'Enter 0.1° to 10°'],
    ['-0.5', 'Enter 0.1° to 10°'],
    ['half', 'Enter 0.1° to 10°'],
    ['0.25', 'Enter 0.1° to 10° in steps of 0.1°'],
    ['1/3', 'Enter 0.1° to 10° in steps of 0.1°'],
    [' ', null],
  ])('gives no value for %j, with the error %j', (text, error) => {
    expect(parseThreshold(text)).toEqual({ value: null, error });
  });
});

describe('parseTarget', () => {
  test.each([
    ['angle', '4', 'sun', 21.8],
    ['angle', '100', 'ratio', 0.6],
    ['angle', '300', 'ratio', 0.2],
    ['angle', '-2', 'percent', 1.1],
    ['angle', '0', 'percent', 0],
    ['angle', '21.85', 'degrees', 21.9],
    ['upright', '90', 'degrees', 90],
    ['upright', '９０度', 'degrees', 90],
    ['upright', '0.1', 'ratio', 84.3],
  ])('in the %s context, %s in %s gives %d°', (context, text, unit, value) => {
    expect(parseTarget({ unit, text, riseText: '1' }, context)).toEqual({ value, error: null });
  });

  test.each([
    ['angle', '90', 'degrees', /^Slope too steep$/],
    ['upright', '90.1', 'degrees', /^Slope too steep$/],
    ['angle', '500', 'ratio', /^Too small to tell from level/],
    ['angle', '5000', 'ratio', /^Too small to tell from level/],
  ])('in the %s context, %s in %s is refused', (context, text, unit, expectedError) => {
    expect(parseTarget({ unit, text, riseText: '1' }, context).error).toMatch(expectedError);
  });
});

describe('proposeThreshold', () => {
  test.each([
    [0.6, 0.5, 0.3],
    [0.3, 0.5, 0.1],
    [1.1, 1, 0.5],
    [0.2, 0.1, null],
    [0.6, 0.3, null],
    [1.1, 0.5, null],
    [21.8, 10, null],
    [0, 0.5, null],
    [null, 0.5, null],
  ])('for %j° ± %d° gives %j', (targetDeg, thresholdDeg, expectedDeg) => {
    expect(proposeThreshold(targetDeg, thresholdDeg)).toBe(expectedDeg);
  });

  test('makes 0.0° NG for every valid fall and threshold', () => {
    const judgments = listTenths(2, 120).flatMap(targetDeg =>
      listTenths(1, 100).map(thresholdDeg =>
        judgeAngle(0, targetDeg, proposeThreshold(targetDeg, thresholdDeg) ?? thresholdDeg),
      ),
    );

    expect(new Set(judgments)).toEqual(new Set(['NG']));
  });
});

describe('formatAcceptedRange', () => {
  test.each([
    [21.8, 0.3],
    [0.573, 0.3],
    [0, 0.5],
    [90, 0.2],
  ])('for %d° ± %d° gives the limits of the readings judged OK', (targetDeg, thresholdDeg) => {
    const acceptedTexts = listTenths(0, 900)
      .filter(angleDeg => judgeAngle(angleDeg, targetDeg, thresholdDeg) === 'OK')
      .map(angleDeg => `${angleDeg.toFixed(1)}°`);

    expect(formatAcceptedRange(targetDeg, thresholdDeg)).toBe(
      `${acceptedTexts[0]} to ${acceptedTexts.at(-1)}`,
    );
  });
});

describe('getContextWarning', () => {
  test.each([
    [85, 'angle', expect.stringMatching(/^From 80°/)],
    [21.8, 'upright', expect.stringMatching(/^An upright phone reads 80° to 90°/)],
    [79.9, 'angle', null],
    [80, 'upright', null],
    [null, 'upright', null],
  ])('for %j° in the %s context', (targetDeg, context, expectedWarning) => {
    expect(getContextWarning(targetDeg, context)).toEqual(expectedWarning);
  });
});
