import fc from 'fast-check';

import { stabilizeDigits } from '@/domain/measurement/digits';
import { NO_OFFSET, selectOffsetBasis } from '@/domain/measurement/offsets';
import { detectPlacement } from '@/domain/measurement/placement';
import { computeRawTilt, computeReading } from '@/domain/measurement/reading';

import {
  createEdgePose,
  createFlatPose,
  createUprightPose,
  RADIANS_PER_DEGREE,
} from '../../dev/poses';
import readingCases from '../fixtures/readings.json';

test.each(readingCases)('$name', ({ upVector, uprightFace, expected }) => {
  const placement = detectPlacement(upVector, uprightFace);

  expect({ placement, ...computeReading(upVector, placement) }).toMatchObject(expected);
});

describe('detectPlacement', () => {
  test.each([
    ['a long side at 79.9°', createFlatPose(0, 79.9), 'back', 'faceUp'],
    ['a long side at 80°', createFlatPose(0, 80), 'back', 'uprightBack'],
    ['an upright pose without a face', createUprightPose(), null, null],
    ['the top end down', createFlatPose(0, -80), 'back', null],
    ['a back rolled 44°', createFlatPose(44), null, 'faceUp'],
    ['an edge rolled 31°', createFlatPose(59), null, null],
    ['an edge rolled 30°', createFlatPose(-60), null, 'rightEdge'],
    ['a zero vector', { x: 0, y: 0, z: 0 }, 'back', null],
    ['a NaN vector', { x: NaN, y: 0, z: 1 }, 'back', null],
  ])('%s', (_description, upVector, uprightFace, expected) => {
    expect(detectPlacement(upVector, uprightFace)).toBe(expected);
  });
});

describe('computeReading', () => {
  test.each([
    [0.25, 0.3],
    [-0.25, -0.3],
    [-0.04, 0],
  ])('rounds %d° to %d°', (xDeg, expectedDeg) => {
    expect(computeReading(createFlatPose(xDeg), 'faceUp').xDeg).toBe(expectedDeg);
  });

  test('combines the axes before rounding', () => {
    expect(computeReading(createFlatPose(0.04, 0.04), 'faceUp')).toEqual({
      angleDeg: 0.1,
      xDeg: 0,
      yDeg: 0,
    });
  });

  test('subtracts the offset before discarding the sign', () => {
    const offset = { ...NO_OFFSET, angleDeg: 0.5 };

    expect(computeReading(createEdgePose('left', -0.3), 'leftEdge', offset).angleDeg).toBe(0.8);
  });

  test.each([
    ['faceUp', createFlatPose(1.2, -3), 0],
    ['rightEdge', createEdgePose('right', -21.8), 0],
    ['uprightBack', createUprightPose(4, 2), 90],
    ['uprightEdge', createUprightPose(4, 2), 90],
  ])('%s reads true when its own raw tilt is the offset', (placement, upVector, angleDeg) => {
    const offset = computeRawTilt(upVector, placement);

    expect(computeReading(upVector, placement, offset)).toEqual({ angleDeg, xDeg: 0, yDeg: 0 });
  });

  test('an edge reading does not depend on how far the phone leans', () => {
    const property = fc.property(
      fc.integer({ min: 0, max: 799 }),
      fc.integer({ min: -30, max: 30 }),
      (slopeTenths, leanDeg) => {
        const { x, y } = createEdgePose('left', slopeTenths / 10);
        const leanRad = leanDeg * RADIANS_PER_DEGREE;
        const upVector = { x: x * Math.cos(leanRad), y, z: x * Math.sin(leanRad) };

        expect(computeReading(upVector, detectPlacement(upVector, null)).angleDeg).toBe(
          slopeTenths / 10,
        );
      },
    );
    fc.assert(property, { seed: 1 });
  });
});

describe('selectOffsetBasis', () => {
  const reversal = { placement: 'faceUp', method: 'reversal', offset: { ...NO_OFFSET, xDeg: 0.5 } };
  const zero = { placement: 'faceUp', method: 'zero', offset: { ...NO_OFFSET, xDeg: 1.2 } };

  test.each([
    ['a calibration applies', [reversal], 'faceUp', reversal.offset, 'reversal'],
    ['a Zero takes precedence', [reversal, zero], 'faceUp', zero.offset, 'zero'],
    ['another placement has no offset', [reversal, zero], 'leftEdge', NO_OFFSET, null],
    ['a null placement has no offset', [reversal, zero], null, NO_OFFSET, null],
  ])('%s', (_description, calibrations, placement, offset, offsetMethod) => {
    expect(selectOffsetBasis(calibrations, placement)).toEqual({ offset, offsetMethod });
  });
});

test.each([
  [0.38, 0.3, 0.3],
  [0.22, 0.3, 0.3],
  [0.395, 0.3, 0.4],
  [0.08, 0, 0],
  [0.38, null, 0.4],
])(
  'stabilizeDigits: %d° with %p displayed gives %d°',
  (unroundedDeg, displayedDeg, expectedDeg) => {
    expect(stabilizeDigits(unroundedDeg, displayedDeg)).toBe(expectedDeg);
  },
);
