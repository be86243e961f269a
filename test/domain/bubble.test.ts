import fc from 'fast-check';

import { BUBBLE_RADIUS, computeBubblePosition, RING_RADIUS } from '@/domain/measurement/bubble';

const tiltArbitrary = fc
  .record({ xDeg: fc.integer({ min: -300, max: 300 }), yDeg: fc.integer({ min: 1, max: 4000 }) })
  .map(hundredths => ({ xDeg: hundredths.xDeg / 100, yDeg: hundredths.yDeg / 100 }));
const thresholdArbitrary = fc.integer({ min: 1, max: 100 }).map(tenths => tenths / 10);

function expectEveryDistance(isOk, isValid) {
  const property = fc.property(tiltArbitrary, thresholdArbitrary, (tilt, thresholdDeg) => {
    const { x, y } = computeBubblePosition(tilt, thresholdDeg, isOk);
    return isValid(Math.hypot(x, y));
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
}

describe('computeBubblePosition', () => {
  test('an OK bubble is wholly inside the ring', () => {
    expectEveryDistance(true, distance => distance + BUBBLE_RADIUS <= RING_RADIUS + 1e-9);
  });

  test('an NG bubble is centered outside the ring, and stays in the vial', () => {
    expectEveryDistance(false, distance => distance > RING_RADIUS && distance + BUBBLE_RADIUS < 1);
  });

  test('the bubble moves toward the high side', () => {
    const { x, y } = computeBubblePosition({ xDeg: 1, yDeg: 2 }, 0.5, false);

    expect(x).toBeGreaterThan(0);
    expect(y).toBeCloseTo(-2 * x);
  });

  test('the bubble is centered on a level surface', () => {
    expect(computeBubblePosition({ xDeg: 0, yDeg: 0 }, 0.5, true)).toEqual({ x: 0, y: 0 });
  });
});
