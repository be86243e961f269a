import fc from 'fast-check';

import { mapPointToPhoto, mapPointToRectangle } from '@/domain/guide/rectangleMapping';
import { computeDistance } from '@/domain/photo/photoCoordinates';

import cases from '../fixtures/rectangles.json';
import {
  arbitraryView,
  createPinholeCamera,
  generateNumber,
  getOpeningPoint,
  OPENING_CORNERS,
} from '../support/pinholeCamera';

test.each(cases)('finds the center within 0.5 px: $name', ({ corners, expected }) => {
  const center = mapPointToPhoto(corners, { x: 0.5, y: 0.5 });

  expect(computeDistance(center, expected.center)).toBeLessThan(0.5);
});

test.each(cases)(
  'locates the marker within 0.5 mm: $name',
  ({ name, corners, widthMm, marker, expected }) => {
    const heightMm = Number(/x (\d+) mm/.exec(name)[1]);
    const position = mapPointToRectangle(corners, marker);

    expect(Math.abs(position.x - expected.markerPosition.x) * widthMm).toBeLessThan(0.5);
    expect(Math.abs(position.y - expected.markerPosition.y) * heightMm).toBeLessThan(0.5);
  },
);

test.each([0, 1, 2, 3])(
  'both mappings agree with a pinhole camera at quarter turn %i',
  quarterTurn => {
    const arbitraryPosition = fc.record({
      x: generateNumber(-0.25, 1.25),
      y: generateNumber(-0.25, 1.25),
    });
    fc.assert(
      fc.property(arbitraryView, arbitraryPosition, (view, position) => {
        const { projectToPixel } = createPinholeCamera({ ...view, quarterTurn });
        const corners = OPENING_CORNERS.map(projectToPixel);
        const pixel = projectToPixel(getOpeningPoint(position));

        expect(computeDistance(mapPointToPhoto(corners, position), pixel)).toBeLessThan(1e-6);
        expect(computeDistance(mapPointToRectangle(corners, pixel), position)).toBeLessThan(1e-9);
      }),
      { seed: 1820 + quarterTurn, numRuns: 500 },
    );
  },
);
