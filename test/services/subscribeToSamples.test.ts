import { subscribeToSamples } from '@/services/subscribeToSamples';

import { createFlatPose } from '../../dev/poses';
import { createFakeSensor } from '../support/fakeServices';
import { createSample } from '../support/samples';

const FIRST_SAMPLE = createSample(createFlatPose(), 0);

let sensor;
let listener;
let unsubscribe;

const listBuffers = () => listener.onSamples.mock.calls.map(([samples]) => samples);

beforeEach(() => {
  jest.useFakeTimers();
  sensor = createFakeSensor();
  listener = { onSamples: jest.fn(), onUnavailable: jest.fn() };
  unsubscribe = subscribeToSamples(sensor, 'accelerometer', listener);
  sensor.emitSample(FIRST_SAMPLE);
});

afterEach(() => jest.useRealTimers());

test('each sample extends the buffer and restarts the timeout', () => {
  const secondSample = createSample(createFlatPose(), 20);
  jest.advanceTimersByTime(20);
  sensor.emitSample(secondSample);
  jest.advanceTimersByTime(999);

  expect(listBuffers()).toEqual([[FIRST_SAMPLE], [FIRST_SAMPLE, secondSample]]);
});

test.each([
  ['no samples', []],
  ['only NaN samples', [{ ...FIRST_SAMPLE, x: NaN, t: 500 }]],
  ['only a repeated timestamp', [FIRST_SAMPLE]],
])('a second with %s empties the buffer', (_description, samples) => {
  jest.advanceTimersByTime(500);
  samples.forEach(sensor.emitSample);
  jest.advanceTimersByTime(500);

  expect(listBuffers()).toEqual([[FIRST_SAMPLE], []]);
});

test('a gap in the timestamps is reported as a stall before the timer fires', () => {
  const lateSample = createSample(createFlatPose(), 5000);
  sensor.emitSample(lateSample);

  expect(listBuffers()).toEqual([[FIRST_SAMPLE], [], [lateSample]]);
});

test('an unavailable sensor empties the buffer', () => {
  sensor.emitUnavailable();

  expect(listBuffers()).toEqual([[FIRST_SAMPLE], []]);
  expect(listener.onUnavailable).toHaveBeenCalledTimes(1);
});

test('unsubscribing empties the buffer, and stops the sensor and the timer', () => {
  unsubscribe();

  expect(listBuffers()).toEqual([[FIRST_SAMPLE], []]);
  expect(sensor.listeners.size).toBe(0);
  expect(jest.getTimerCount()).toBe(0);
});
