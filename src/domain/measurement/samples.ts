import { clampValue } from '@/domain/math/numbers';
import { addVectors, computeAngleBetweenDeg, normalizeVector } from '@/domain/math/vectors';
import type { Vector3 } from '@/types/geometry';
import type { SensorSample } from '@/types/sensor';

export const AVERAGE_WINDOW_MS = 200;
/** Without a valid sample for this long there is no reading. */
export const SAMPLE_TIMEOUT_MS = 1000;
const STABILITY_TOLERANCE_DEG = 0.15;
const MIN_HALF_WINDOW_TOLERANCE_DEG = STABILITY_TOLERANCE_DEG / 2;
/** With Gaussian noise, 95% of half-window differences are within this multiple of the estimate. */
const NOISE_COVERAGE_FACTOR = 2.4;

export function isFiniteSample({ x, y, z, t }: SensorSample): boolean {
  return Number.isFinite(x + y + z + t);
}

/**
 * Returns the last two averaging windows of `samples`, ending with `sample`.
 * A sample that is not finite is dropped; a decreasing `t` clears the buffer.
 */
export function appendSample(samples: SensorSample[], sample: SensorSample): SensorSample[] {
  if (!isFiniteSample(sample)) {
    return samples;
  }
  const newestSample = samples.at(-1);
  if (newestSample && sample.t < newestSample.t) {
    return [sample];
  }
  return [...samples.filter(({ t }) => t > sample.t - 2 * AVERAGE_WINDOW_MS), sample];
}

/** The finite samples that follow the last decrease of `t`. */
function selectValidSamples(samples: SensorSample[]): SensorSample[] {
  let validSamples: SensorSample[] = [];
  let previousTimeMs = -Infinity;
  for (const sample of samples.filter(isFiniteSample)) {
    if (sample.t < previousTimeMs) {
      validSamples = [];
    }
    validSamples.push(sample);
    previousTimeMs = sample.t;
  }
  return validSamples;
}

/** Averages the `durationMs` that end `ageMs` before the newest sample. */
function computeWindowMean(
  samples: SensorSample[],
  ageMs: number,
  durationMs = AVERAGE_WINDOW_MS,
): Vector3 | null {
  const validSamples = selectValidSamples(samples);
  const newestSample = validSamples.at(-1);
  if (!newestSample) {
    return null;
  }
  const endMs = newestSample.t - ageMs;
  const windowSamples = validSamples.filter(({ t }) => t > endMs - durationMs && t <= endMs);
  return normalizeVector(windowSamples.reduce(addVectors, { x: 0, y: 0, z: 0 }));
}

/** True once a buffer from `appendSample` spans a whole averaging window. */
export function hasFullWindow(samples: SensorSample[]): boolean {
  const newestTimeMs = samples.at(-1)?.t ?? 0;
  return samples.some(({ t }) => t <= newestTimeMs - AVERAGE_WINDOW_MS);
}

/** The unit mean of the 200 ms up to the newest sample. `samples` are oldest first. */
export function computeMeanUpVector(samples: SensorSample[]): Vector3 | null {
  return computeWindowMean(samples, 0);
}

export function isReadingStable(samples: SensorSample[]): boolean {
  const currentMean = computeWindowMean(samples, 0);
  const previousMean = computeWindowMean(samples, AVERAGE_WINDOW_MS);
  if (!currentMean || !previousMean) {
    return false;
  }
  return computeAngleBetweenDeg(currentMean, previousMean) <= STABILITY_TOLERANCE_DEG;
}

/**
 * The noise left in the mean of `samples`. It is estimated from the median angle between a sample
 * and the mean of its two neighbors, which neither a steady movement nor a short knock raises.
 */
function estimateNoiseDeg(samples: SensorSample[]): number {
  const deviationsDeg = samples
    .flatMap((sample, index) => {
      const [previous, next] = [samples[index - 1], samples[index + 1]];
      return previous && next ? [computeAngleBetweenDeg(sample, addVectors(previous, next))] : [];
    })
    .sort((a, b) => a - b);
  const medianDeg = deviationsDeg[Math.floor(deviationsDeg.length / 2)] ?? 0;
  return medianDeg / Math.sqrt(samples.length);
}

/**
 * True when the reading is stable and its newer half agrees with it. Stability alone is not
 * enough for a record: a knock that straddles the two windows shifts both by the same angle.
 * The tolerance grows with the noise, or a slow or noisy sensor would rarely meet it.
 */
export function isReadingSettled(samples: SensorSample[]): boolean {
  const mean = computeMeanUpVector(samples);
  const newerHalfMean = computeWindowMean(samples, 0, AVERAGE_WINDOW_MS / 2);
  if (!mean || !newerHalfMean || !isReadingStable(samples)) {
    return false;
  }
  const toleranceDeg = clampValue(
    NOISE_COVERAGE_FACTOR * estimateNoiseDeg(selectValidSamples(samples)),
    MIN_HALF_WINDOW_TOLERANCE_DEG,
    STABILITY_TOLERANCE_DEG,
  );
  return computeAngleBetweenDeg(mean, newerHalfMean) <= toleranceDeg;
}
