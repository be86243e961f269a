import fc from 'fast-check';

import {
  BUBBLE_RADIUS,
  computeBubblePosition,
  computeDialScale,
  computeNeedleFraction,
  RING_RADIUS,
} from '@/domain/measurement/gauge';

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

test.each([
  [0, 0.5, [0, 5], [0, 0.5]],
  [20, 0.5, [17.5, 22.5], [19.5, 20.5]],
  [90, 0.5, [85, 90], [89.5, 90]],
  [30, 10, [0, 90], [20, 40]],
])('computeDialScale: %d° ± %d°', (targetDeg, thresholdDeg, expectedRange, expectedBand) => {
  const { minimumDeg, maximumDeg, band } = computeDialScale(targetDeg, thresholdDeg);

  expect([minimumDeg, maximumDeg]).toEqual(expectedRange);
  expect([band.minimumDeg, band.maximumDeg]).toEqual(expectedBand);
});

test.each([
  ['stays in the band when the digits round to OK', 20.54, 20, true, 0.6],
  ['leaves the band when NG', 21, 20, false, 0.7],
  ['stops at the end of the scale', 60, 20, false, 1],
  ['spans 0° to 90° without a target', 45, null, false, 0.5],
])('the needle %s', (_description, angleDeg, targetDeg, isOk, expectedFraction) => {
  const scale = computeDialScale(targetDeg, 0.5);

  expect(computeNeedleFraction(angleDeg, scale, isOk)).toBeCloseTo(expectedFraction);
});
