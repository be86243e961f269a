import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/src/jestUtils';

import {
  holdCameraPose,
  layOutViewfinder,
  openCameraScreen,
  queryOverlayPart,
} from '../support/cameraScreen';
import { createFakeCamera } from '../support/fakeCamera';
import { pressControl } from '../support/renderApp';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([0, 1, 2, 3])('the readout is upright at quarter turn %d', async quarterTurn => {
  const services = await openCameraScreen();

  await holdCameraPose(services, quarterTurn * 90 - 5, 12);

  expect(screen.getByLabelText('Tilt −5.0°')).toBeOnTheScreen();
  expect(screen.getByLabelText('Up / down +12.0°')).toBeOnTheScreen();
  expect(screen.getByTestId('pose-readout')).toHaveStyle({
    transform: expect.arrayContaining([{ rotate: `${quarterTurn * 90}deg` }]),
  });
});

test('the phone vibrates once when square, and again only after its roll exceeds the hysteresis', async () => {
  const services = await openCameraScreen();
  const vibrationCounts = [];

  for (const rollDeg of [3, 0.2, 0.7, 0.2, 3, 0]) {
    await holdCameraPose(services, rollDeg);
    vibrationCounts.push(services.haptics.triggerVibration.mock.calls.length);
  }

  expect(vibrationCounts).toEqual([0, 1, 1, 1, 1, 2]);
});

test.each([-88, 88])('at pitch %d a bubble replaces the lines', async pitchDeg => {
  const services = await openCameraScreen();

  await holdCameraPose(services, 0, pitchDeg);

  expect(queryOverlayPart('aim-bubble')).not.toBeNull();
  expect(queryOverlayPart('gravity-lines')).toBeNull();
  expect(screen.getByLabelText('Y +2.0°')).toBeOnTheScreen();
});

test('the color and the grid are stored', async () => {
  const { recordStore } = await openCameraScreen();

  for (const label of ['Guide options', 'Blue', 'Show grid']) {
    await pressControl(label);
  }

  expect(await screen.findByTestId('guide-grid', { includeHiddenElements: true })).toBeTruthy();
  expect(await recordStore.getSettings()).toMatchObject({
    guideColor: 'blue',
    isGuideGridVisible: true,
  });
});

test.each([
  [1.32, 2.6],
  [0.2, 1],
  [9, 8],
])('a pinch of %d from 2× zooms to %d×', async (scale, expectedZoom) => {
  const { camera } = await openCameraScreen({
    camera: createFakeCamera({ hasTorch: true, maxZoom: 120 }),
  });
  await pressControl('Zoom 2×');

  await act(async () =>
    fireGestureHandler(getByGestureTestId('pinch-zoom'), [{ scale: 1 }, { scale }, { scale }]),
  );

  expect(camera.props.zoom).toBe(expectedZoom);
  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(`${expectedZoom}×`);
});

test('a camera without a torch or zoom offers neither', async () => {
  await openCameraScreen({ camera: createFakeCamera({ hasTorch: false, maxZoom: 1 }) });

  expect(screen.getByLabelText('Take photo')).toBeEnabled();
  expect(screen.queryByLabelText(/Torch|Zoom/)).toBeNull();
});

test('a stalled sensor removes the lines and the readout, and is reported', async () => {
  const services = await openCameraScreen();

  await holdCameraPose(services, 0);

  expect(await screen.findByText(/tilt sensor is not responding/)).toBeOnTheScreen();
  expect(queryOverlayPart('gravity-lines')).toBeNull();
  expect(queryOverlayPart('pose-readout')).toBeNull();
  expect(queryOverlayPart('crosshair')).not.toBeNull();
});

test('a camera that failed can be started again', async () => {
  const { camera } = await openCameraScreen();
  await act(async () => camera.props.onUnavailable());

  await pressControl('Try again');
  await layOutViewfinder();

  expect(screen.getByLabelText('Take photo')).toBeEnabled();
});
