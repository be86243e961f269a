import {
  formatAngleLabel,
  normalizeLabelText,
  selectLabelPosition,
  validateLabelText,
} from '@/domain/annotation/labels';

import { STAMP } from '../support/annotations';
import { buildAngleResult, buildLevelResult } from '../support/records';

function buildMethod(placement, offsetMethod) {
  return { placement, offsetMethod, offset: { xDeg: 0, yDeg: 0, angleDeg: 1.2 } };
}

const CALIBRATED = buildMethod('leftEdge', 'reversal');
const CAMERA = { valueDeg: 88.5, targetDeg: 90, method: buildMethod('camera', 'plumbLine') };

describe('formatAngleLabel', () => {
  test.each([
    ['calibrated', { method: CALIBRATED }, '21.8° · OK\nTarget 21.8° ± 0.5°'],
    ['uncalibrated', {}, '21.8° · OK\nTarget 21.8° ± 0.5°\nNot calibrated'],
    [
      'zeroed',
      { method: buildMethod('leftEdge', 'zero') },
      '21.8° · OK\nTarget 21.8° ± 0.5°\nZeroed +1.2°, relative reading',
    ],
    ['unjudged', { method: CALIBRATED, targetDeg: null, judgment: 'NONE' }, '21.8°'],
    [
      'camera',
      { ...CAMERA, judgment: 'NG' },
      '88.5° · NG\nTarget 90.0° ± 0.5°\nAs seen from the camera',
    ],
    [
      'approximate',
      { ...CAMERA, judgment: 'NONE' },
      '≈ 88.5°\nApproximate, not judged\nAs seen from the camera',
    ],
    [
      'imported',
      { method: null, thresholdDeg: null, targetDeg: null },
      '21.8° · OK\nImported, method unknown',
    ],
  ])('describes the %s angle', (_name, overrides, expectedText) => {
    expect(formatAngleLabel(buildAngleResult(overrides))).toBe(expectedText);
  });

  test('gives both axes of a level reading', () => {
    expect(formatAngleLabel(buildLevelResult({ yDeg: -1.2, judgment: 'NG' }))).toBe(
      'X 0.3° / Y −1.2° · NG\nTarget 0.0° ± 0.5°\nNot calibrated',
    );
  });
});

test.each([
  ['blank text', ' \n　', 'Enter some text'],
  ['200 surrogate pairs', '𠮷'.repeat(200), null],
  ['201 characters', '柱'.repeat(201), 'Use 200 characters or fewer'],
])('validateLabelText checks %s', (_name, text, expectedMessage) => {
  expect(validateLabelText(text)).toBe(expectedMessage);
});

test('normalizeLabelText keeps line breaks and replaces other control characters', () => {
  expect(normalizeLabelText(' a\tb\r\nc\0d\n')).toBe('a b\nc d');
});

test('a new label does not cover the previous one', () => {
  expect(selectLabelPosition([])).toEqual({ x: 0.5, y: 0.5 });
  expect(selectLabelPosition([STAMP])).toEqual({ x: 0.5, y: 0.68 });
});

test("a new label does not cover a guide tool's off-center reading", () => {
  const reading = { type: 'text', guideTool: 'findCenter', x: 0.3, y: 0.48 };

  expect(selectLabelPosition([reading])).toEqual({ x: 0.5, y: 0.68 });
});
