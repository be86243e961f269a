import { act, screen } from '@testing-library/react-native';

import { PhotoEditorScreen } from '@/screens/photo/PhotoEditorScreen';

import { holdCameraPose, layOutViewfinder, openCameraScreen } from '../support/cameraScreen';
import { createFakeServices } from '../support/fakeServices';
import { pressControl, renderApp } from '../support/renderApp';

jest.mock('@/screens/photo/PhotoEditorScreen', () => ({
  PhotoEditorScreen: Object.defineProperty(
    jest.fn(() => null),
    'name',
    { value: 'PhotoEditorScreen' },
  ),
}));

const PHOTO_URI = 'file:///cache/capture.jpg';

beforeEach(() => {
  jest.useFakeTimers();
  PhotoEditorScreen.mockClear();
});
afterEach(() => jest.useRealTimers());

function getEditorParams() {
  return PhotoEditorScreen.mock.lastCall?.[0].route.params;
}

/** Keeps the next capture pending until the returned function is called. */
function deferCapture(camera) {
  let resolveCapture;
  camera.capturePhoto.mockReturnValueOnce(new Promise(resolve => (resolveCapture = resolve)));
  return () => act(async () => resolveCapture(PHOTO_URI));
}

test('the shutter opens the editor with the photo, its pose and its zoom', async () => {
  const services = await openCameraScreen();
  await pressControl('Zoom 2×');
  await holdCameraPose(services, -90);

  await pressControl('Take photo');
  await holdCameraPose(services, -90);

  expect(services.camera.capturePhoto.mock.lastCall[0].quarterTurn).toBe(3);
  expect(getEditorParams()).toMatchObject({
    type: 'new',
    temporaryUri: PHOTO_URI,
    hasCenterLine: false,
    capturePose: { upVectorAtCapture: { y: expect.closeTo(1, 9) }, zoom: 2, offsetDeg: null },
  });
});

test('a photo taken from Measure keeps the center line', async () => {
  await renderApp(await createFakeServices());
  await pressControl('Measure');
  await pressControl('Centre line');
  await layOutViewfinder();

  await pressControl('Take photo');

  expect(getEditorParams().hasCenterLine).toBe(true);
});

test('a double tap takes one photo, at the zoom of the first tap', async () => {
  const { camera } = await openCameraScreen();
  deferCapture(camera);

  for (const label of ['Take photo', 'Zoom 2×', 'Take photo']) {
    await pressControl(label);
  }

  expect(camera.capturePhoto).toHaveBeenCalledTimes(1);
  expect(camera.props.zoom).toBe(1);
});

test('a photo that arrives after the user has left is deleted', async () => {
  const { camera, fileStore } = await openCameraScreen();
  const finishCapture = deferCapture(camera);
  fileStore.temporaryFiles.set(PHOTO_URI, Buffer.from('photo'));

  await pressControl('Take photo');
  await pressControl('Go back');
  await finishCapture();

  expect(getEditorParams()).toBeUndefined();
  expect(fileStore.temporaryFiles.size).toBe(0);
});

test('the library button opens the chosen photo without a pose', async () => {
  await openCameraScreen({ imagePicker: { pickImage: async () => PHOTO_URI } });

  await pressControl('Choose from library');

  expect(getEditorParams()).toMatchObject({ temporaryUri: PHOTO_URI, capturePose: null });
  expect(screen.queryByLabelText('Take photo')).toBeNull();
});
