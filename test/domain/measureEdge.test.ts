import fc from 'fast-check';

import { convertToPhotoAxes } from '@/domain/guide/cameraOrientation';
import { measureEdge } from '@/domain/guide/measureEdge';

import cases from '../fixtures/edges.json';
import {
  arbitraryView,
  createPinholeCamera,
  createPost,
  generateNumber,
} from '../support/pinholeCamera';

const FRAME = {
  widthPx: 3000,
  heightPx: 4000,
  focalLengthPx: 3000,
  photoUpVector: { x: 0, y: 1, z: 0 },
};

test.each(cases)('measures within 0.01°: $name', ({ start, end, frame, expected }) => {
  const { inclinationDeg } = measureEdge(start, end, frame);

  expect(Math.abs(inclinationDeg - expected.inclinationDeg)).toBeLessThan(0.01);
});

test.each([0, 1, 2, 3])('recovers the lean, from either end, at quarter turn %i', quarterTurn => {
  const arbitraryPost = fc.record({
    leanDeg: generateNumber(-80, 80),
    xMm: generateNumber(-1500, 1500),
  });
  fc.assert(
    fc.property(arbitraryView, arbitraryPost, (view, post) => {
      const camera = createPinholeCamera({ ...view, yawDeg: 0, quarterTurn });
      const [top, bottom] = createPost(post).map(camera.projectToPixel);
      const frame = {
        ...camera.photo,
        focalLengthPx: camera.focalLengthPx,
        photoUpVector: convertToPhotoAxes(camera.deviceUpVector, quarterTurn),
      };
      const expected = {
        inclinationDeg: expect.closeTo(90 - Math.abs(post.leanDeg), 6),
        leanDeg: expect.closeTo(post.leanDeg, 6),
      };

      expect(measureEdge(top, bottom, frame)).toEqual(expected);
      expect(measureEdge(bottom, top, frame)).toEqual(expected);
    }),
    { seed: 90 + quarterTurn, numRuns: 500 },
  );
});

test('a level edge has an inclination of 0', () => {
  expect(measureEdge({ x: 0, y: 500 }, { x: 900, y: 500 }, FRAME).inclinationDeg).toBe(0);
});

test.each([
  ['the pixels coincide', { x: 10, y: 10 }, FRAME],
  [
    'the lens axis is vertical',
    { x: 10, y: 900 },
    { ...FRAME, photoUpVector: { x: 0, y: 0, z: 1 } },
  ],
])('throws when %s', (_name, end, frame) => {
  expect(() => measureEdge({ x: 10, y: 10 }, end, frame)).toThrow(RangeError);
});
