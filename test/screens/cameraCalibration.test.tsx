import { screen } from '@testing-library/react-native';

import { holdCameraPose, openCameraScreen, queryOverlayPart } from '../support/cameraScreen';
import { pressControl } from '../support/renderApp';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function calibrateCamera(services, rollDeg) {
  await holdCameraPose(services, rollDeg);
  await pressControl(/calibrated/i);
  await pressControl('Confirm');
  await holdCameraPose(services, rollDeg);
}

test('a calibration corrects the readout for its quarter turn only', async () => {
  const services = await openCameraScreen();

  await calibrateCamera(services, 91.2);
  await screen.findByLabelText('Calibrated');
  await holdCameraPose(services, 91.2);
  expect(screen.getByLabelText('Tilt 0.0°, square')).toBeOnTheScreen();

  await holdCameraPose(services, 1.2);
  expect(screen.getByLabelText('Tilt +1.2°')).toBeOnTheScreen();
  expect(screen.getByLabelText('Not calibrated')).toBeOnTheScreen();
});

test('a second calibration replaces the first and does not build on it', async () => {
  const services = await openCameraScreen();

  await calibrateCamera(services, 1);
  await calibrateCamera(services, 2);

  expect(await services.recordStore.listCalibrations()).toMatchObject([
    { placement: 'camera0', method: 'plumbLine', offset: { angleDeg: expect.closeTo(2, 6) } },
  ]);
});

test.each([
  { rollDeg: 3.2, isFull: false, message: /more than 3° from plumb/ },
  { rollDeg: 1, isFull: true, message: /Storage full/ },
])(
  'a calibration that fails with $message can be tried again',
  async ({ rollDeg, isFull, message }) => {
    const services = await openCameraScreen();
    services.disk.isFull = isFull;

    await calibrateCamera(services, rollDeg);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Confirm')).toBeOnTheScreen();
    expect(await services.recordStore.listCalibrations()).toEqual([]);
  },
);

test('Cancel discards a calibration whose capture is pending', async () => {
  const services = await openCameraScreen();
  await holdCameraPose(services, 1);

  for (const label of ['Not calibrated', 'Confirm', 'Cancel']) {
    await pressControl(label);
  }
  await holdCameraPose(services, 1);

  expect(await services.recordStore.listCalibrations()).toEqual([]);
});

test('while calibrating, the gravity lines and the readout are hidden', async () => {
  const services = await openCameraScreen();

  await pressControl('Not calibrated');
  await holdCameraPose(services, 0);

  expect(queryOverlayPart('gravity-lines')).toBeNull();
  expect(queryOverlayPart('pose-readout')).toBeNull();
  expect(services.haptics.triggerVibration).not.toHaveBeenCalled();
});

test('a calibration can be cleared', async () => {
  const services = await openCameraScreen();
  await calibrateCamera(services, 1);

  for (const label of ['Calibrated', 'Clear +1.0°', 'Clear']) {
    await pressControl(label);
  }

  expect(await screen.findByLabelText('Not calibrated')).toBeOnTheScreen();
  expect(await services.recordStore.listCalibrations()).toEqual([]);
});
