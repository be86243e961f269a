import { computeGuideReadout, isPhoneSquare } from '@/domain/guide/guideReadout';

import { createCameraPose, createFlatPose } from '../../dev/poses';

test.each([
  [createCameraPose(5.04, -12.36), { aim: 'wall', lateralDeg: 5, longitudinalDeg: -12.4 }],
  [createFlatPose(2, -1), { aim: 'floor', lateralDeg: 2, longitudinalDeg: -1 }],
  [createCameraPose(0, 87), { aim: 'ceiling', lateralDeg: 0, longitudinalDeg: 3 }],
])('up vector %j reads %j', (upVector, expected) => {
  expect(computeGuideReadout(upVector, null)).toEqual(expected);
});

test.each([
  [0, -69.9, 'wall'],
  [0, -70.1, 'floor'],
  [-80, -69, 'floor'],
  [-80, -67, 'wall'],
])('after pitch %d, pitch %d aims at the %s', (previousPitchDeg, pitchDeg, expectedAim) => {
  const previousReadout = computeGuideReadout(createCameraPose(0, previousPitchDeg), null);

  expect(computeGuideReadout(createCameraPose(0, pitchDeg), previousReadout).aim).toBe(expectedAim);
});

test('the digits do not flicker at a rounding boundary', () => {
  const previousReadout = computeGuideReadout(createCameraPose(0.54), null);

  expect(computeGuideReadout(createCameraPose(0.56), previousReadout).lateralDeg).toBe(0.5);
});

test.each([
  ['wall', 0.5, 40, true],
  ['wall', -0.6, 0, false],
  ['floor', 0.3, -0.4, true],
  ['floor', 0.5, 0.5, false],
  ['ceiling', 0, 0.6, false],
])(
  'at the %s, %d and %d are square within 0.5: %s',
  (aim, lateralDeg, longitudinalDeg, expected) => {
    expect(isPhoneSquare({ aim, lateralDeg, longitudinalDeg }, 0.5)).toBe(expected);
  },
);
