import { act, renderAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { qrScanner as iosScanner } from '@/platform/qrScanner';
import { qrScanner as androidScanner } from '@/platform/qrScanner.android';

import { createFakeNativeCamera } from './support/fakeNativeCamera';

let mockNative;

jest.mock('react-native-nitro-modules', () =>
  require('./support/fakeNativeCamera').createFakeNitroModules(() => mockNative),
);

/** Each platform has only its own output. A code that is not text has an undefined value. */
const OUTPUT_FACTORIES = {
  android: {
    createBarcodeScannerOutput: ({ barcodeFormats, onBarcodeScanned, onError }) => ({
      formats: barcodeFormats,
      emitFrame: values => onBarcodeScanned(values.map(rawValue => ({ rawValue }))),
      emitError: onError,
    }),
  },
  ios: {
    createObjectOutput: ({ enabledObjectTypes }) => ({
      formats: enabledObjectTypes,
      setOnObjectsScannedCallback(onObjectsScanned) {
        this.emitFrame = values => onObjectsScanned(values.map(value => ({ type: 'qr', value })));
      },
    }),
  },
};

async function renderScanner(platform, hardwareOverrides = {}) {
  Platform.OS = platform;
  mockNative = { ...createFakeNativeCamera(platform), ...OUTPUT_FACTORIES[platform] };
  Object.assign(mockNative.hardware, hardwareOverrides);
  const { Preview } = platform === 'android' ? androidScanner : iosScanner;
  const props = { isActive: true, onScan: jest.fn(), onUnavailable: jest.fn() };
  await renderAsync(<Preview {...props} />);
  return {
    ...props,
    updateProps: changes => screen.rerenderAsync(<Preview {...props} {...changes} />),
  };
}

function getScannerOutput() {
  const [[connection]] = mockNative.session.configure.mock.lastCall;
  return connection.outputs.at(-1).output;
}

describe.each([
  ['android', 'qr-code'],
  ['ios', 'qr'],
])('qrScanner on %s', (platform, expectedFormat) => {
  test('scans QR codes only', async () => {
    await renderScanner(platform);

    expect(getScannerOutput().formats).toEqual([expectedFormat]);
    expect(mockNative.hardware.isRunning).toBe(true);
  });

  test('reports each code in a frame, and a binary code as empty text', async () => {
    const { onScan } = await renderScanner(platform);

    getScannerOutput().emitFrame([]);
    getScannerOutput().emitFrame(['SITE:田中邸|M:', undefined]);

    expect(onScan.mock.calls).toEqual([['SITE:田中邸|M:'], ['']]);
  });

  test('uses a new handler without reconfiguring the session', async () => {
    const { updateProps } = await renderScanner(platform);
    const onScan = jest.fn();

    await updateProps({ onScan });
    getScannerOutput().emitFrame(['text']);

    expect(onScan).toHaveBeenCalledWith('text');
    expect(mockNative.session.configure).toHaveBeenCalledTimes(1);
  });

  test('stops the camera while inactive', async () => {
    const { updateProps } = await renderScanner(platform);

    await updateProps({ isActive: false });

    expect(mockNative.hardware.isRunning).toBe(false);
  });

  test('stops the camera when unmounted', async () => {
    await renderScanner(platform);

    await screen.unmountAsync();

    expect(mockNative.hardware.isRunning).toBe(false);
  });

  test('is unavailable without a back camera', async () => {
    const { onUnavailable } = await renderScanner(platform, { device: undefined });

    expect(onUnavailable).toHaveBeenCalledTimes(1);
  });

  test('is unavailable when the session fails', async () => {
    const { onUnavailable } = await renderScanner(platform);

    act(() => mockNative.listeners.Error(new Error('Camera is disabled')));

    expect(onUnavailable).toHaveBeenCalledTimes(1);
  });
});

test('qrScanner on android is unavailable when ML Kit fails', async () => {
  const { onUnavailable } = await renderScanner('android');

  getScannerOutput().emitError(new Error('Failed to load the barcode module'));

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});
