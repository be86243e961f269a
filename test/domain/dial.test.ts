import {
  computeDialScale,
  computeNeedleFraction,
  formatEndLabels,
} from '@/domain/measurement/dial';
import { computeDirection } from '@/domain/measurement/direction';
import { computeRawTilt } from '@/domain/measurement/reading';
import { computeReadout } from '@/domain/measurement/readout';

import { createEdgePose, createUprightPose } from '../../dev/poses';
import { buildReadoutOptions } from '../support/readouts';

test.each([
  ['faceUp', 0, 0.5, [0, 5], [0, 0.5]],
  ['leftEdge', 20, 0.5, [17.5, 22.5], [19.5, 20.5]],
  ['leftEdge', 30, 10, [0, 90], [20, 40]],
  ['uprightEdge', 89.5, 0.5, [85, 90], [89, 90]],
  ['leftEdge', 0, 0.5, [-2.5, 2.5], [-0.5, 0.5]],
  ['uprightEdge', 90, 0.5, [-2.5, 2.5], [-0.5, 0.5]],
])(
  'computeDialScale: %s, %d° ± %d°',
  (placement, targetDeg, thresholdDeg, expectedRange, expectedBand) => {
    const { minimumDeg, maximumDeg, band } = computeDialScale({
      placement,
      targetDeg,
      thresholdDeg,
    });

    expect([minimumDeg, maximumDeg]).toEqual(expectedRange);
    expect([band.minimumDeg, band.maximumDeg]).toEqual(expectedBand);
  },
);

test.each([
  ['stays in the band when the digits round to OK', 20.54, 20, true, 0.6],
  ['stays in a two-sided band when the digits round to OK', -0.54, 0, true, 0.4],
  ['leaves the band when NG', 21, 20, false, 0.7],
  ['stops at the end of the scale', 60, 20, false, 1],
  ['spans 0° to 90° without a target', 45, null, false, 0.5],
])('the needle %s', (_description, angleDeg, targetDeg, isOk, expectedFraction) => {
  const options = { placement: 'leftEdge', targetDeg, thresholdDeg: 0.5 };

  expect(computeNeedleFraction({ angleDeg }, options, isOk)).toBeCloseTo(expectedFraction);
});

describe.each([3, -3])('at a tilt of %d°', tiltDeg => {
  test.each([
    ['leftEdge', createEdgePose('left', tiltDeg), null],
    ['rightEdge', createEdgePose('right', tiltDeg), null],
    ['uprightEdge', createUprightPose(tiltDeg, 0), 'edge'],
    ['uprightBack', createUprightPose(0, tiltDeg), 'back'],
  ])(
    'the needle of %s is at the end labeled with the direction',
    (placement, upVector, uprightFace) => {
      const readout = computeReadout(upVector, buildReadoutOptions({ mode: 'angle', uprightFace }));
      const options = { ...readout.result, placement };

      const endIndex = computeNeedleFraction(computeRawTilt(upVector, placement), options, false);

      expect(formatEndLabels(options)[endIndex]).toBe(computeDirection(readout).label);
    },
  );
});

test('the ends of a one-sided scale are labeled in degrees', () => {
  const options = { placement: 'leftEdge', targetDeg: 21.8, thresholdDeg: 0.3 };

  expect(formatEndLabels(options)).toEqual(['20.3°', '23.3°']);
});
