import { createReadoutStore } from '@/stores/readoutStore';

import { createFlatPose } from '../../dev/poses';
import { buildReadoutOptions } from '../support/readouts';
import { createSamples } from '../support/samples';

let store;

/** Applies a full buffer of one pose that ends at `timeMs`. */
function applyTilt(xDeg, timeMs) {
  store.getState().applySamples(createSamples(createFlatPose(xDeg), timeMs - 380, timeMs + 20));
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

test('there is no reading until the samples span a whole window', () => {
  store.getState().applySamples(createSamples(createFlatPose(), 0, 200));

  expect(store.getState().readout.status).toBe('noSignal');
});

test('a moving phone loses its OK without waiting for the refresh', () => {
  applyTilt(0, 0);
  store
    .getState()
    .applySamples([
      ...createSamples(createFlatPose(), -360, 20),
      ...createSamples(createFlatPose(12), 20, 40),
    ]);

  expect(store.getState().readout.result).toMatchObject({ xDeg: 1.2, judgment: 'NG' });
});

test('noise across the threshold does not change the badge between refreshes', () => {
  applyTilt(0.5, 0);

  expect(applyTilt(0.6, 20).readout.result.judgment).toBe('OK');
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
