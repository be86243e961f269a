import { openApp } from './support/openApp';
import { expectText, setSwitches, tapButton } from './support/phone';
import { openCamera, takePhoto } from './support/room';

const RUNNING = {
  isCameraActive: true,
  isTorchOn: true,
  sensorListenerCount: 1,
  keepAwakeLockCount: 1,
};
const STOPPED = {
  isCameraActive: false,
  isTorchOn: false,
  sensorListenerCount: 0,
  keepAwakeLockCount: 0,
};

function expectSimulation(page, expected) {
  return page.waitForFunction(
    entries => entries.every(([name, value]) => window.devControls.getSimulation()[name] === value),
    Object.entries(expected),
  );
}

async function openCameraWithTorch() {
  const page = await openApp();
  await openCamera(page);
  await page.getByRole('switch', { name: 'Torch' }).click();
  await expectSimulation(page, RUNNING);
  return page;
}

test('the camera, torch and sensor stop in the background and resume after it', async () => {
  const page = await openCameraWithTorch();

  await setSwitches(page, { isInBackground: true });
  await expectSimulation(page, STOPPED);

  await setSwitches(page, { isInBackground: false });
  await expectSimulation(page, RUNNING);
});

test.each([
  ['the editor opens', takePhoto],
  ['the user goes back', page => tapButton(page, 'Go back')],
])('the camera, torch and sensor stop when %s', async (_description, leaveCamera) => {
  const page = await openCameraWithTorch();

  await leaveCamera(page);

  await expectSimulation(page, STOPPED);
});

test('a denied permission is explained, and the camera starts once it is allowed', async () => {
  const page = await openCameraWithTorch();
  await setSwitches(page, { isInBackground: true, isCameraDenied: true });
  await expectSimulation(page, STOPPED);

  await setSwitches(page, { isInBackground: false });
  await expectText(page, 'Camera access is off');
  await expectText(page, 'Choose from library');

  await tapButton(page, 'Open Settings');
  await expectSimulation(page, { isCameraActive: true });
});

test('a missing camera is explained, and the library is offered', async () => {
  const page = await openCameraWithTorch();

  await setSwitches(page, { isCameraMissing: true });

  await expectText(page, 'Camera not available');
  await expectText(page, 'Choose from library');
  await expectSimulation(page, STOPPED);
});

test.each([
  ['isSensorMissing', 'This phone has no tilt sensor'],
  ['isSensorStalled', 'The tilt sensor is not responding'],
])('%s is explained, and a photo can still be taken', async (switchName, message) => {
  const page = await openCameraWithTorch();

  await setSwitches(page, { [switchName]: true });

  await expectText(page, message);
  await takePhoto(page);
});

test('a failed capture is reported, and the next one works', async () => {
  const page = await openCameraWithTorch();
  await setSwitches(page, { isCaptureFailing: true });

  await tapButton(page, 'Take photo');
  await expectText(page, 'The photo was not taken');
  await expectSimulation(page, RUNNING);

  await setSwitches(page, { isCaptureFailing: false });
  await takePhoto(page);
});
