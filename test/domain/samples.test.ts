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
