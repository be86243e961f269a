import fc from 'fast-check';

import { convertToPhotoAxes, selectQuarterTurn } from '@/domain/guide/cameraOrientation';
import { computeCameraPose } from '@/domain/guide/cameraPose';

import { createCameraPose, RADIANS_PER_DEGREE } from '../../dev/poses';
import { LANDMARKS } from '../../dev/room/landmarks';
import { createPhotoImage, createProjection } from '../../dev/room/projection';
import { createAimedView } from '../../dev/room/views';
import edgeCases from '../fixtures/edges.json';

const PROPERTY_OPTIONS = { seed: 1820, numRuns: 300 };

function generateAngle(limitDeg) {
  return fc.integer({ min: -limitDeg * 100, max: limitDeg * 100 }).map(value => value / 100);
}

test.each(edgeCases)('computeCameraPose: $name', ({ frame, expected }) => {
  expect(computeCameraPose(frame.photoUpVector)).toEqual({
    rollDeg: expect.closeTo(expected.rollDeg, 2),
    pitchDeg: expect.closeTo(expected.pitchDeg, 2),
  });
});

test('with the left edge down, the photo up vector is (−y, x, z)', () => {
  expect(convertToPhotoAxes({ x: 0.8, y: 0.36, z: 0.48 }, 1)).toEqual({
    x: expect.closeTo(-0.36, 9),
    y: expect.closeTo(0.8, 9),
    z: 0.48,
  });
});

describe.each([0, 1, 2, 3])('for random poses at quarter turn %d', quarterTurn => {
  test('the quarter turn, roll and pitch are recovered', () => {
    fc.assert(
      fc.property(generateAngle(44), generateAngle(69), (rollDeg, pitchDeg) => {
        const upVector = createCameraPose(quarterTurn * 90 + rollDeg, pitchDeg);

        expect(selectQuarterTurn(upVector, null)).toBe(quarterTurn);
        expect(computeCameraPose(convertToPhotoAxes(upVector, quarterTurn))).toEqual({
          rollDeg: expect.closeTo(rollDeg, 6),
          pitchDeg: expect.closeTo(pitchDeg, 6),
        });
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('a plumb post through the center of the photo lies along the roll, at any zoom', () => {
    fc.assert(
      fc.property(
        generateAngle(44),
        generateAngle(69),
        fc.integer({ min: 1, max: 8 }),
        (rollDeg, pitchDeg, zoom) => {
          const post = LANDMARKS.plumbPost;
          const view = createAimedView(post.center, {
            rollDeg: quarterTurn * 90 + rollDeg,
            pitchDeg,
          });
          const projection = createProjection(view, createPhotoImage(quarterTurn, zoom));
          const [top, bottom] = [post.top, post.bottom]
            .map(projection.convertToCameraAxes)
            .map(projection.projectToPixel);

          const pose = computeCameraPose(convertToPhotoAxes(view.upVector, quarterTurn));

          expect(pose.rollDeg).toBeCloseTo(
            Math.atan2(top.x - bottom.x, bottom.y - top.y) / RADIANS_PER_DEGREE,
            6,
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

test.each([
  { rollDeg: 49, pitchDeg: 0, previousTurn: 0, expected: 0 },
  { rollDeg: 51, pitchDeg: 0, previousTurn: 0, expected: 1 },
  { rollDeg: 41, pitchDeg: 0, previousTurn: 1, expected: 1 },
  { rollDeg: 39, pitchDeg: 0, previousTurn: 1, expected: 0 },
  { rollDeg: -131, pitchDeg: 0, previousTurn: 2, expected: 2 },
  { rollDeg: -129, pitchDeg: 0, previousTurn: 2, expected: 3 },
  { rollDeg: 180, pitchDeg: -80, previousTurn: 1, expected: 1 },
  { rollDeg: 90, pitchDeg: 80, previousTurn: null, expected: 0 },
])(
  'roll $rollDeg and pitch $pitchDeg after quarter turn $previousTurn select $expected',
  ({ rollDeg, pitchDeg, previousTurn, expected }) => {
    expect(selectQuarterTurn(createCameraPose(rollDeg, pitchDeg), previousTurn)).toBe(expected);
  },
);
