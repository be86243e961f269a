import { act, renderAsync, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';

import { camera } from '@/platform/camera';

import { CANCELLATION_PREFIX, createFakeNativeCamera } from './support/fakeNativeCamera';
import { PLATFORMS } from './support/loadAdapter';

let mockNative;

jest.mock('@dr.pogodin/react-native-fs', () => ({ TemporaryDirectoryPath: '/cache' }));

jest.mock('react-native-nitro-modules', () =>
  require('./support/fakeNativeCamera').createFakeNitroModules(() => mockNative),
);

/** The native orientation that makes a photo upright, by quarter turn. */
const UPRIGHT_ORIENTATIONS = {
  android: ['ROTATION_0', 'ROTATION_90', 'ROTATION_180', 'ROTATION_270'],
  ios: ['portrait', 'landscapeRight', 'portraitUpsideDown', 'landscapeLeft'],
};
const IN_USE_REASONS = { android: 'unknown', ios: 'video-device-in-use-by-another-client' };

async function renderPreview(overrides = {}) {
  const props = {
    ref: createRef(),
    isActive: true,
    isTorchOn: false,
    zoom: 1,
    onReady: jest.fn(),
    onUnavailable: jest.fn(),
    ...overrides,
  };
  await renderAsync(<camera.Preview {...props} />);
  return {
    ...props,
    updateProps: changes => screen.rerenderAsync(<camera.Preview {...props} {...changes} />),
    capturePhoto: request =>
      props.ref.current.capturePhoto({ quarterTurn: 0, onExposure: jest.fn(), ...request }),
  };
}

describe.each(PLATFORMS)('camera on %s', platform => {
  let hardware;

  beforeEach(() => {
    Platform.OS = platform;
    mockNative = createFakeNativeCamera(platform);
    ({ hardware } = mockNative);
  });

  test('reports its capabilities once it has started', async () => {
    const { onReady, onUnavailable } = await renderPreview();

    expect(onReady.mock.calls).toEqual([[{ hasTorch: true, maxZoom: 10 }]]);
    expect(onUnavailable).not.toHaveBeenCalled();
  });

  test('starts without a torch or a zoom range', async () => {
    Object.assign(hardware.device, { hasTorch: false, maxZoom: 0 });

    const { onReady, onUnavailable } = await renderPreview();

    expect(onReady).toHaveBeenCalledWith({ hasTorch: false, maxZoom: 1 });
    expect(onUnavailable).not.toHaveBeenCalled();
  });

  test('captures a 3:4 JPEG to a file URI, and reports the exposure once', async () => {
    const { capturePhoto } = await renderPreview();
    const onExposure = jest.fn();

    const uri = await capturePhoto({ onExposure });

    expect(uri).toBe(`file://${hardware.photo.path}`);
    expect(hardware.photo).toMatchObject({ containerFormat: 'jpeg', width: 3024, height: 4032 });
    expect(onExposure).toHaveBeenCalledTimes(1);
  });

  test.each([0, 1, 2, 3])('makes the photo upright at quarter turn %d', async quarterTurn => {
    const { capturePhoto } = await renderPreview();

    await capturePhoto({ quarterTurn });

    expect(hardware.photo.orientation).toBe(UPRIGHT_ORIENTATIONS[platform][quarterTurn]);
  });

  test('rejects a failed capture', async () => {
    hardware.captureError = new Error('Failed to write temp file');
    const { capturePhoto } = await renderPreview();

    await expect(capturePhoto()).rejects.toBe(hardware.captureError);
  });

  test('changes zoom and torch without reconfiguring the session', async () => {
    const { updateProps } = await renderPreview();

    await updateProps({ zoom: 2, isTorchOn: true });

    expect(hardware).toMatchObject({ zoom: 2, torchMode: 'on' });
    expect(mockNative.session.configure).toHaveBeenCalledTimes(1);
  });

  test('stops while inactive, then restores zoom and torch', async () => {
    const { updateProps, onReady } = await renderPreview({ zoom: 2, isTorchOn: true });

    await updateProps({ isActive: false, isTorchOn: false });
    expect(hardware).toMatchObject({ isRunning: false, torchMode: 'off' });

    await updateProps({ isActive: true });
    expect(hardware).toMatchObject({ isRunning: true, zoom: 2, torchMode: 'on' });
    expect(onReady).toHaveBeenCalledTimes(2);
  });

  test.each([
    ['there is no back camera', { device: undefined }],
    ['the session cannot be configured', { configurationError: new Error('Unsupported outputs') }],
  ])('is unavailable when %s', async (_description, changes) => {
    Object.assign(hardware, changes);

    const { onReady, onUnavailable } = await renderPreview();

    expect(onUnavailable).toHaveBeenCalledTimes(1);
    expect(onReady).not.toHaveBeenCalled();
  });

  test('is unavailable when another app takes the camera', async () => {
    const { onUnavailable } = await renderPreview();

    act(() => mockNative.listeners.InterruptionStarted(IN_USE_REASONS[platform]));

    expect(onUnavailable).toHaveBeenCalledTimes(1);
  });

  test('stays available after a superseded zoom or a background interruption', async () => {
    const { onUnavailable } = await renderPreview();

    mockNative.listeners.Error(
      new Error(`${CANCELLATION_PREFIX}Cancelled due to another zoom value being set.`),
    );
    mockNative.listeners.InterruptionStarted('video-device-not-available-in-background');

    expect(onUnavailable).not.toHaveBeenCalled();
  });
});
