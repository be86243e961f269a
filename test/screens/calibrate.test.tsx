import { act, screen } from '@testing-library/react-native';

import { createEdgePose, createFlatPose, createUprightPose } from '../../dev/poses';
import { createFakeServices } from '../support/fakeServices';
import { pressControl, renderApp } from '../support/renderApp';

const SAMPLE_INTERVAL_MS = 20;

let services;
let sampleTimeMs = 0;

/** Emits half a second of samples, which is enough for a stable capture. */
async function emitPose(upVector) {
  await act(async () => {
    for (let index = 0; index < 25; index++) {
      sampleTimeMs += SAMPLE_INTERVAL_MS;
      services.sensorSource.emitSample({ ...upVector, t: sampleTimeMs });
    }
  });
}

async function takeReading(ordinal, upVector) {
  await emitPose(upVector);
  await pressControl(`Take ${ordinal} reading`);
  await emitPose(upVector);
}

async function takeFlatReadings(firstDeg, secondDeg) {
  await takeReading('first', createFlatPose(firstDeg));
  await takeReading('second', createFlatPose(secondDeg));
}

async function openCalibrate() {
  await renderApp(services);
  await pressControl('Settings');
  await pressControl(/^Calibrate,/);
}

beforeEach(async () => {
  services = await createFakeServices();
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

test('a reversal is stored for its placement only', async () => {
  await openCalibrate();
  await takeFlatReadings(1.3, -0.3);

  expect(await screen.findByLabelText('Back: Calibrated')).toBeOnTheScreen();
  expect(screen.getByLabelText('Left edge: Not calibrated')).toBeOnTheScreen();
  expect(screen.getByLabelText('True angle of this surface: 0.8°')).toBeOnTheScreen();
  expect(await services.recordStore.listCalibrations()).toMatchObject([
    { placement: 'faceUp', method: 'reversal', offset: { xDeg: expect.closeTo(0.5), yDeg: 0 } },
  ]);
});

test('an upright pose needs its face before the first capture', async () => {
  await openCalibrate();
  await emitPose(createUprightPose(1.3));
  expect(screen.getByLabelText('Take first reading')).toBeDisabled();

  await pressControl('Edge');
  await takeReading('first', createUprightPose(1.3));
  await takeReading('second', createUprightPose(-0.3));

  expect(await screen.findByLabelText('Edge, upright: Calibrated')).toBeOnTheScreen();
});

test.each([
  ['a changed placement', createEdgePose('left'), /^The placement changed/],
  ['an offset over 5°', createFlatPose(12), /the offset is over 5°/],
  ['a pose without a placement', { x: 0, y: -1, z: 0 }, /^Not measured/],
])('%s is refused', async (_description, secondPose, expectedMessage) => {
  await openCalibrate();
  await takeReading('first', createFlatPose(1.3));
  await takeReading('second', secondPose);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(await services.recordStore.listCalibrations()).toEqual([]);
});

test('Start again discards the first capture', async () => {
  await openCalibrate();
  await takeReading('first', createFlatPose(4));
  await pressControl('Start again');
  await takeFlatReadings(1.3, -0.3);

  expect(await screen.findByText('X +0.5° / Y 0.0°')).toBeOnTheScreen();
});

test.each([
  ['Not yet', 'Take second reading', 0],
  ['Yes, I turned it', 'Calibration saved', 1],
])('equal tilts ask for confirmation: %j', async (answer, expectedText, expectedCount) => {
  await openCalibrate();
  await takeFlatReadings(0.5, 0.5);
  await pressControl(answer);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(await services.recordStore.listCalibrations()).toHaveLength(expectedCount);
});

test('full storage keeps the result for a retry', async () => {
  await openCalibrate();
  services.disk.isFull = true;
  await takeFlatReadings(1.3, -0.3);
  expect(await screen.findByText(/^Storage full/)).toBeOnTheScreen();
  expect(screen.queryByText('Calibration saved')).toBeNull();

  services.disk.isFull = false;
  await pressControl('Save calibration');

  expect(await screen.findByLabelText('Back: Calibrated')).toBeOnTheScreen();
});

test('an active Zero remains in force until it is cleared', async () => {
  await services.recordStore.saveCalibration({
    placement: 'faceUp',
    method: 'zero',
    offset: { xDeg: 1.2, yDeg: 0, angleDeg: 0 },
    setAt: '2027-01-07T00:00:00.000Z',
  });
  await openCalibrate();
  await takeFlatReadings(1.3, -0.3);
  expect(await screen.findByLabelText('Back: Zeroed +1.2°')).toBeOnTheScreen();

  await pressControl('Clear Zero');

  expect(await screen.findByLabelText('Back: Calibrated')).toBeOnTheScreen();
  expect(await services.recordStore.listCalibrations()).toMatchObject([
    { method: 'reversal', offset: { xDeg: expect.closeTo(0.5) } },
  ]);
});

test('a sensor that stalls during a capture does not advance the step', async () => {
  await openCalibrate();
  await emitPose(createFlatPose(1.3));
  await pressControl('Take first reading');

  expect(await screen.findByText(/^No reading from the sensor/)).toBeOnTheScreen();
  expect(await screen.findByText('Step 1 of 2')).toBeOnTheScreen();
});

test('an unavailable sensor is reported', async () => {
  await openCalibrate();
  await act(async () => services.sensorSource.emitUnavailable());

  expect(await screen.findByText('Sensor not available')).toBeOnTheScreen();
});
