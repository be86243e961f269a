import fc from 'fast-check';

import { MAGNIFIER_RADIUS, placeMagnifier } from '@/domain/photo/magnifierLayout';
import { computeDistance } from '@/domain/photo/photoCoordinates';

const VIEWPORT = { width: 360, height: 400 };

test('the magnifier stays a full touch target away from the handle along any drag', () => {
  const arbitraryPoint = fc.record({ x: fc.nat(VIEWPORT.width), y: fc.nat(VIEWPORT.height) });
  fc.assert(
    fc.property(fc.array(arbitraryPoint), handlePoints => {
      let center = null;
      for (const point of handlePoints) {
        center = placeMagnifier(point, VIEWPORT, center);
        expect(computeDistance(center, point) - MAGNIFIER_RADIUS).toBeGreaterThan(48);
      }
    }),
    { seed: 48, numRuns: 500 },
  );
});

test('the magnifier keeps its corner when the handle crosses the middle', () => {
  const center = placeMagnifier({ x: 179, y: 100 }, VIEWPORT, null);

  expect(placeMagnifier({ x: 181, y: 100 }, VIEWPORT, center)).toEqual(center);
});
