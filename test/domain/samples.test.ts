import fc from 'fast-check';

import {
  appendSample,
  computeMeanUpVector,
  isReadingSettled,
  isReadingStable,
} from '@/domain/measurement/samples';

import { createFlatPose } from '../../dev/poses';
import { createSample, createSamples } from '../support/samples';

const LEVEL = createFlatPose();
const TILTED = createFlatPose(5);

/** 500 buffers of the X tilt `getTiltDeg(t)`, with seeded uniform noise on X and Y. */
function createNoisyBuffers(intervalMs, amplitudeDeg, getTiltDeg = () => 0) {
  const length = Math.ceil(400 / intervalMs);
  const noiseDeg = fc
    .noBias(fc.integer({ min: -100, max: 100 }))
    .map(percent => (percent / 100) * amplitudeDeg);
  const noiseSeries = fc.array(fc.tuple(noiseDeg, noiseDeg), {
    minLength: length,
    maxLength: length,
  });
  return fc.sample(noiseSeries, { seed: 1, numRuns: 500 }).map(series =>
    series.map(([xDeg, yDeg], index) => {
      const t = index * intervalMs;
      return createSample(createFlatPose(getTiltDeg(t) + xDeg, yDeg), t);
    }),
  );
}

describe('computeMeanUpVector', () => {
  test.each([5, 20, 66])('averages the last 200 ms at a sample interval of %d ms', intervalMs => {
    const samples = [
      ...createSamples(TILTED, 0, 200, intervalMs),
      ...createSamples(LEVEL, 200, 400, intervalMs),
    ];

    expect(computeMeanUpVector(samples)).toEqual(LEVEL);
  });

  test('weights the poses in the window by their sample counts', () => {
    const samples = [...createSamples(LEVEL, 0, 100), ...createSamples(TILTED, 100, 200)];

    expect(computeMeanUpVector(samples).x).toBeCloseTo(createFlatPose(2.5).x, 9);
  });

  test.each([
    ['a NaN axis', createSample({ ...TILTED, y: NaN }, 100)],
    ['an infinite axis', createSample({ ...TILTED, z: Infinity }, 100)],
    ['a NaN timestamp', createSample(TILTED, NaN)],
  ])('drops a sample with %s', (_description, sample) => {
    expect(computeMeanUpVector([...createSamples(LEVEL, 0, 100), sample])).toEqual(LEVEL);
  });

  test('ignores the samples before a decrease of the timestamp', () => {
    const samples = [...createSamples(TILTED, 0, 200), createSample(LEVEL, 100)];

    expect(computeMeanUpVector(samples)).toEqual(LEVEL);
  });

  test.each([
    ['no samples', []],
    ['zero-length samples', createSamples({ x: 0, y: 0, z: 0 }, 0, 200)],
    ['samples that cancel', [createSample(LEVEL, 0), createSample({ ...LEVEL, z: -1 }, 20)]],
  ])('returns null for %s', (_description, samples) => {
    expect(computeMeanUpVector(samples)).toBeNull();
  });
});

describe('isReadingStable', () => {
  test.each([
    [0.14, true],
    [0.16, false],
  ])('a change of %d° between the windows gives %s', (changeDeg, expected) => {
    const samples = [
      ...createSamples(LEVEL, 0, 200),
      ...createSamples(createFlatPose(changeDeg), 200, 400),
    ];

    expect(isReadingStable(samples)).toBe(expected);
  });

  test('is false until there is an earlier window', () => {
    expect(isReadingStable(createSamples(LEVEL, 0, 200))).toBe(false);
  });
});

describe('isReadingSettled', () => {
  test('is true at rest', () => {
    expect(isReadingSettled(createSamples(LEVEL, 0, 400))).toBe(true);
  });

  test('is false for a knock that shifts both windows equally', () => {
    const samples = [
      ...createSamples(LEVEL, 0, 180),
      ...createSamples(TILTED, 180, 220),
      ...createSamples(LEVEL, 220, 400),
    ];

    expect(isReadingStable(samples)).toBe(true);
    expect(isReadingSettled(samples)).toBe(false);
  });

  describe.each([
    [67, 0.25],
    [20, 0.5],
  ])('at a sample interval of %d ms with noise of ±%d°', (intervalMs, amplitudeDeg) => {
    test('is true for more than 70% of the stable readings', () => {
      const stableBuffers = createNoisyBuffers(intervalMs, amplitudeDeg).filter(isReadingStable);

      expect(stableBuffers.filter(isReadingSettled).length / stableBuffers.length).toBeGreaterThan(
        0.7,
      );
    });

    test('is never true for a knock that straddles the windows', () => {
      const getKnockDeg = t => (t >= 130 && t < 260 ? 3 : 0);
      const stableBuffers = createNoisyBuffers(intervalMs, amplitudeDeg, getKnockDeg).filter(
        isReadingStable,
      );

      expect(stableBuffers).not.toEqual([]);
      expect(stableBuffers.filter(isReadingSettled)).toEqual([]);
    });
  });
});

describe('appendSample', () => {
  test('keeps two averaging windows', () => {
    expect(createSamples(LEVEL, 0, 1000).reduce(appendSample, [])).toEqual(
      createSamples(LEVEL, 600, 1000),
    );
  });

  test('restarts the buffer when the timestamp decreases', () => {
    const sample = createSample(TILTED, 50);

    expect(appendSample(createSamples(LEVEL, 0, 200), sample)).toEqual([sample]);
  });
});
