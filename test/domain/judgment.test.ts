import { judgeAngle, judgeLevel, judgeSlope } from '@/domain/measurement/judgment';

test.each([
  [0.3, 0, 'OK'],
  [0.5, -0.5, 'OK'],
  [0.6, 0, 'NG'],
  [0, -0.6, 'NG'],
  [NaN, 0, 'NG'],
])('judgeLevel: X %d°, Y %d° against ± 0.5° is %s', (xDeg, yDeg, expected) => {
  expect(judgeLevel(xDeg, yDeg, 0.5)).toBe(expected);
});

test.each([
  [90.2, 90, 0.2, 'OK'],
  [22.1, 21.8, 0.3, 'OK'],
  [21.5, 21.8, 0.3, 'OK'],
  [22.2, 21.8, 0.3, 'NG'],
  [21.4, 21.8, 0.3, 'NG'],
  [NaN, 0, 10, 'NG'],
  [0, null, 0.5, 'NONE'],
])('judgeAngle: %d° against %p ± %d° is %s', (angleDeg, targetDeg, thresholdDeg, expected) => {
  expect(judgeAngle(angleDeg, targetDeg, thresholdDeg)).toBe(expected);
});

test.each([
  ['a back along the fall', 'faceUp', { angleDeg: 1.1, xDeg: 0, yDeg: -1.1 }, 'OK'],
  ['a back on a level pipe', 'faceUp', { angleDeg: 0, xDeg: 0, yDeg: 0 }, 'NG'],
  ['a back rolled on a level pipe', 'faceUp', { angleDeg: 1.1, xDeg: 1.1, yDeg: 0 }, 'NONE'],
  ['a back rolled under a correct pipe', 'faceDown', { angleDeg: 3.2, xDeg: 3, yDeg: 1.1 }, 'NONE'],
  ['an edge', 'leftEdge', { angleDeg: 1.1, xDeg: 0, yDeg: 0 }, 'OK'],
])('judgeSlope: %s against 1.1° ± 0.3°', (_description, placement, reading, expected) => {
  expect(judgeSlope(reading, placement, 1.1, 0.3)).toBe(expected);
});

test('judgeSlope judges a back in any direction against a target of 0°', () => {
  expect(judgeSlope({ angleDeg: 1.1, xDeg: 1.1, yDeg: 0 }, 'faceUp', 0, 0.3)).toBe('NG');
});
