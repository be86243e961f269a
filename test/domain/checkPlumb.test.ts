import fc from 'fast-check';

import { checkPlumb } from '@/domain/guide/checkPlumb';
import { formatPlumbReading } from '@/domain/guide/formatGuideReadings';

import { buildCheckPlumb, parsePoints } from '../support/guides';
import {
  arbitraryView,
  createPinholeCamera,
  createPost,
  generateNumber,
} from '../support/pinholeCamera';

const CENTER_EDGE = parsePoints('0.5,0.2 0.5,0.8');

function checkPost(post, view = {}, poseOverrides = {}) {
  const { photo, projectToLayer } = createPinholeCamera(view);
  return checkPlumb(buildCheckPlumb(createPost(post).map(projectToLayer)), {
    ...photo,
    capturePose: { ...photo.capturePose, ...poseOverrides },
  }).reading;
}

function createUpVector(rollDeg) {
  return createPinholeCamera({ rollDeg }).deviceUpVector;
}

test.each([
  [0, 'OK', '0.0° out of plumb'],
  [0.5, 'OK', '0.5° out of plumb, top leans right, 9 mm/m'],
  [0.6, 'NG', '0.6° out of plumb, top leans right, 10 mm/m'],
  [-0.8, 'NG', '0.8° out of plumb, top leans left, 14 mm/m'],
  [10, 'NG', '10.0° out of plumb, top leans right, 176 mm/m'],
  [10.1, 'NONE', '≈ 10.1° out of plumb'],
  [90, 'NONE', '≈ 90.0° out of plumb'],
])('a lean of %f° is %s and reads "%s"', (leanDeg, expectedJudgment, expectedText) => {
  const reading = checkPost({ leanDeg }, { rollDeg: 7 });

  expect(reading.result.judgment).toBe(expectedJudgment);
  expect(formatPlumbReading(reading)).toBe(expectedText);
});

test('the result carries the camera placement and the calibration of the capture', () => {
  expect(checkPost({ leanDeg: -1.5 }, {}, { offsetDeg: 0.4 }).result).toEqual({
    kind: 'angle',
    valueDeg: 88.5,
    targetDeg: 90,
    thresholdDeg: 0.5,
    judgment: 'NG',
    method: {
      placement: 'camera',
      offset: { xDeg: 0, yDeg: 0, angleDeg: 0.4 },
      offsetMethod: 'plumbLine',
    },
  });
});

test('the zoom scales the focal length', () => {
  expect(checkPost({ xMm: 600 }, { pitchDeg: 15, zoom: 2 }).result.valueDeg).toBe(90);
});

test.each([
  ['a span under a quarter of the height', 'shortSpan', { lengthMm: 990 }, {}, {}],
  ['a result that depends on the lens', 'ambiguous', { xMm: 1200 }, { pitchDeg: 20 }, {}],
  [
    'a hand that rolled 0.8° after the tap',
    'ambiguous',
    {},
    {},
    { upVectorAtTap: createUpVector(0.8) },
  ],
  [
    'NG to the left at the tap and to the right at the capture',
    'ambiguous',
    { leanDeg: 3 },
    {},
    { upVectorAtTap: createUpVector(4) },
  ],
])('does not judge %s', (_name, expectedCaveat, post, view, poseOverrides) => {
  expect(checkPost(post, view, poseOverrides)).toMatchObject({
    caveat: expectedCaveat,
    result: { judgment: 'NONE' },
  });
});

test.each([
  ['no placed handle', 'unplaced', [], {}],
  ['one placed handle', 'unplaced', CENTER_EDGE.slice(0, 1), {}],
  ['coincident handles', 'degenerate', parsePoints('0.5,0.5 0.5,0.5'), {}],
  [
    'an edge that passes under the camera',
    'degenerate',
    parsePoints('0.5,0.2 0.5,1'),
    { pitchDeg: -60 },
  ],
  ['a camera pointing at the floor', 'steepPitch', CENTER_EDGE, { pitchDeg: -90 }],
  ['a camera pointing at the ceiling', 'steepPitch', CENTER_EDGE, { pitchDeg: 71 }],
])('gives no reading for %s', (_name, status, points, view) => {
  const { photo } = createPinholeCamera(view);

  expect(checkPlumb(buildCheckPlumb(points), photo)).toEqual({ status, reading: null });
});

test('gives no reading for a photo without a capture pose', () => {
  const photo = { widthPx: 3024, heightPx: 4032, capturePose: null };

  expect(checkPlumb(buildCheckPlumb(CENTER_EDGE), photo)).toEqual({
    status: 'noPose',
    reading: null,
  });
});

test.each([0, 1, 2, 3])(
  'never misjudges with a 23 to 30 mm lens at quarter turn %i',
  quarterTurn => {
    const arbitraryPost = fc.record({
      leanDeg: fc.integer({ min: -20, max: 20 }).map(tenths => tenths / 10),
      xMm: generateNumber(-1200, 1200),
    });
    fc.assert(
      fc.property(
        arbitraryView,
        arbitraryPost,
        generateNumber(23, 30),
        (view, post, focalLengthMm) => {
          const trueView = { ...view, yawDeg: 0, quarterTurn, zoom: focalLengthMm / 26 };
          const { judgment } = checkPost(post, trueView, { zoom: 1 }).result;

          expect([Math.abs(post.leanDeg) <= 0.5 ? 'OK' : 'NG', 'NONE']).toContain(judgment);
        },
      ),
      { seed: 26 + quarterTurn, numRuns: 500 },
    );
  },
);
