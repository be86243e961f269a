import { createReadoutStore } from '@/stores/readoutStore';

import { createFlatPose } from '../../dev/poses';
import { buildReadoutOptions } from '../support/readouts';
import { createSample } from '../support/samples';

let store;

/** Applies a buffer of one sample, so that the average is exactly `xDeg`. */
function applyTilt(xDeg, timeMs) {
  store.getState().applySamples([createSample(createFlatPose(xDeg), timeMs)]);
  return store.getState();
}

beforeEach(() => {
  store = createReadoutStore(buildReadoutOptions({ mode: 'level' }));
});

test('the digits refresh every 200 ms', () => {
  applyTilt(2, 0);

  expect(applyTilt(3, 180).readout.reading.xDeg).toBe(2);
  expect(applyTilt(3, 200).readout.reading.xDeg).toBe(3);
});

test('the tilt follows every sample', () => {
  applyTilt(2, 0);

  expect(applyTilt(2.03, 20).tilt.xDeg).toBeCloseTo(2.03);
});

test('an OK is withdrawn without waiting for the refresh', () => {
  applyTilt(0.3, 0);

  expect(applyTilt(1.2, 20).readout.result).toMatchObject({ xDeg: 1.2, judgment: 'NG' });
});

test('the digits keep refreshing after the clock is set back', () => {
  applyTilt(2, 60_000);

  expect(applyTilt(3, 0).readout.reading.xDeg).toBe(3);
});

test('noise within the hysteresis leaves the readout object unchanged', () => {
  const { readout } = applyTilt(0.34, 0);

  expect(applyTilt(0.37, 200).readout).toBe(readout);
});

test('a captured pose replaces the digits that hysteresis kept', () => {
  applyTilt(0.5, 0);
  applyTilt(0.58, 200);
  store.getState().showPose(createFlatPose(0.58));

  expect(applyTilt(0.58, 400).readout.result).toMatchObject({ xDeg: 0.6, judgment: 'NG' });
});
