import { computeDirection } from '@/domain/measurement/direction';
import { formatReadoutSlope, formatReadoutValue } from '@/domain/measurement/formatReadout';
import { createOkDetector } from '@/domain/measurement/okDetector';

import { createEdgePose, createFlatPose, createUprightPose } from '../../dev/poses';
import readingCases from '../fixtures/readings.json';
import { buildReadout } from '../support/readouts';

test.each(readingCases)('the stored result of: $name', ({ upVector, uprightFace, expected }) => {
  expect(buildReadout(upVector, { uprightFace }).result).toMatchObject({
    valueDeg: expected.angleDeg,
    method: { placement: expected.placement },
  });
});

test.each([
  ['noSignal', null, 'level', '–'],
  ['unusablePose', createFlatPose(50, 12), 'angle', '12.0°'],
  ['needsFace', createUprightPose(2), 'angle', '88.0°'],
  ['needsAngleMode', createUprightPose(2), 'level', '88.0°'],
  ['needsAngleMode', createEdgePose('left', -3), 'level', '3.0°'],
])('%s has no result to save', (expectedStatus, upVector, mode, expectedText) => {
  const readout = buildReadout(upVector, { mode });

  expect(readout.status).toBe(expectedStatus);
  expect(readout.result).toBeUndefined();
  expect(formatReadoutValue(readout)).toBe(expectedText);
});

test.each([
  ['a back', createFlatPose(30, -20), 0],
  ['an upright pose', createUprightPose(-5), 0],
  ['a left edge', createEdgePose('left', 60), 1],
  ['the top end down', createFlatPose(0, -85), 2],
  ['a right edge', createEdgePose('right'), 3],
])('the quarter turn of %s', (_description, upVector, expectedTurn) => {
  expect(buildReadout(upVector).quarterTurn).toBe(expectedTurn);
});

test('the judgment follows the digits that hysteresis kept', () => {
  const displayed = buildReadout(createFlatPose(0.6));

  expect(buildReadout(createFlatPose(0.52), {}, displayed).result).toMatchObject({
    valueDeg: 0.6,
    judgment: 'NG',
  });
});

test('Level mode displays the larger axis', () => {
  expect(formatReadoutValue(buildReadout(createFlatPose(0.3, -0.4), { mode: 'level' }))).toBe(
    '0.4°',
  );
});

test('an upright reading uses the upright target and states its lean in mm/m', () => {
  const readout = buildReadout(createUprightPose(0.3), { uprightFace: 'edge', targetDeg: 21.8 });

  expect(readout.result).toMatchObject({ targetDeg: 90, judgment: 'OK' });
  expect(formatReadoutSlope(readout, 'sun')).toBe('Lean 5 mm/m');
});

test.each([
  ['a back with its right side raised', createFlatPose(2, 0), null, -90],
  ['a back with its bottom left raised', createFlatPose(-2, -2), null, 45],
  ['a left edge whose top end, at the left, is raised', createEdgePose('left', 2), null, 90],
  ['a right edge whose top end, at the right, is raised', createEdgePose('right', 2), null, -90],
  ['a left edge whose top end is lowered', createEdgePose('left', -2), null, -90],
  ['a post leaning left', createUprightPose(2), 'edge', -90],
  ['a wall leaning away', createUprightPose(0, 2), 'back', 0],
  ['a wall leaning toward the user', createUprightPose(0, -2), 'back', 180],
])('the arrow for %s', (_description, upVector, uprightFace, expectedDeg) => {
  expect(computeDirection(buildReadout(upVector, { uprightFace })).arrowDeg).toBeCloseTo(
    expectedDeg,
  );
});

test.each([createFlatPose(0.02), createEdgePose('left', 0.02), createUprightPose(0.02)])(
  'there is no arrow when the digits show no fall or lean (%#)',
  upVector => {
    expect(computeDirection(buildReadout(upVector, { uprightFace: 'edge' }))).toBeNull();
  },
);

describe('createOkDetector', () => {
  test.each([
    ['reports a settled OK once', [2, 0.3, 0.3], [false, true, false]],
    ['ignores a return from just outside', [0.5, 0.7, 0.5], [true, false, false]],
    ['reports a return from clearly outside', [0.5, 0.8, 0.5], [true, false, true]],
  ])('%s', (_description, tiltsDeg, expected) => {
    const detectOk = createOkDetector();

    expect(tiltsDeg.map(xDeg => detectOk(buildReadout(createFlatPose(xDeg)), true))).toEqual(
      expected,
    );
  });

  test('ignores an OK that is not stable', () => {
    expect(createOkDetector()(buildReadout(createFlatPose()), false)).toBe(false);
  });
});
