import { formatDegrees } from '@/domain/records/formatDegrees';
import { formatResultContext, formatResultValue } from '@/domain/records/formatMeasurement';

import { buildAngleResult, buildLevelResult } from '../support/records';

test.each([
  [0.25, '0.3°'],
  [-0.25, '−0.3°'],
  [-0.04, '0.0°'],
  [1.15, '1.2°'],
  [90, '90.0°'],
])('%p degrees is shown as %s', (angleDeg, expectedText) => {
  expect(formatDegrees(angleDeg)).toBe(expectedText);
});

test('a level shows both axes with their signs', () => {
  expect(formatResultValue(buildLevelResult({ yDeg: -1.2 }))).toBe('X 0.3° / Y −1.2°');
});

test('a camera reading that was not judged is shown as approximate', () => {
  const method = { ...buildAngleResult().method, placement: 'camera' };

  expect(formatResultValue(buildAngleResult({ valueDeg: 89.5, judgment: 'NONE', method }))).toBe(
    '≈ 89.5°',
  );
});

test('a zeroed reading names its largest offset', () => {
  const method = {
    placement: 'faceUp',
    offset: { xDeg: 0.2, yDeg: -1.2, angleDeg: 0 },
    offsetMethod: 'zero',
  };

  expect(formatResultContext(buildLevelResult({ method }))).toBe('Level · Back · Zeroed −1.2°');
});
