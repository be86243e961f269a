const PHOTO_PATHS = {
  android: '/data/user/0/app.shinzumi/cache/VisionCamera_1.jpg',
  ios: '/private/var/mobile/Containers/Data/Application/5C1E/tmp/A1.jpeg',
};

/** From CameraOrientation+surfaceRotation.kt and AV+CameraOrientation.swift. */
const NATIVE_ORIENTATIONS = {
  android: { up: 'ROTATION_0', right: 'ROTATION_90', down: 'ROTATION_180', left: 'ROTATION_270' },
  ios: {
    up: 'portrait',
    left: 'landscapeRight',
    down: 'portraitUpsideDown',
    right: 'landscapeLeft',
  },
};

export const CANCELLATION_PREFIX =
  'androidx.camera.core.CameraControl$OperationCanceledException: ';

/** The session and photo output of react-native-vision-camera, and the hardware behind them. */
export function createFakeNativeCamera(platform) {
  const listeners = {};
  const hardware = {
    device: { id: '0', hasTorch: true, maxZoom: 10 },
    isRunning: false,
    zoom: 1,
    torchMode: 'off',
    configurationError: null,
    captureError: null,
    photo: null,
  };

  async function applyControl(changes) {
    if (platform === 'android' && !hardware.isRunning) {
      throw new Error(`${CANCELLATION_PREFIX}Camera is not active.`);
    }
    if (platform === 'android' && changes.torchMode && !hardware.device.hasTorch) {
      throw new Error('java.lang.IllegalStateException: No flash unit');
    }
    Object.assign(hardware, changes);
  }

  const controller = {
    setZoom: zoom => applyControl({ zoom }),
    setTorchMode: torchMode => applyControl({ torchMode }),
  };

  async function setRunning(isRunning) {
    // The camera opens and closes after the calls that were made along with the request.
    await Promise.resolve();
    if (hardware.isRunning !== isRunning) {
      const isReset = platform === 'android' && !isRunning;
      Object.assign(hardware, { isRunning }, isReset && { zoom: 1, torchMode: 'off' });
      listeners[isRunning ? 'Started' : 'Stopped']?.();
    }
  }

  const session = {
    configure: jest.fn(async connections => {
      if (hardware.configurationError && connections.length > 0) {
        throw hardware.configurationError;
      }
      return connections.map(() => controller);
    }),
    start: () => setRunning(true),
    stop: () => setRunning(false),
  };
  for (const name of ['Started', 'Stopped', 'Error', 'InterruptionStarted']) {
    session[`addOn${name}Listener`] = listener => {
      listeners[name] = listener;
      return { remove: () => delete listeners[name] };
    };
  }

  function createPhotoOutput({ containerFormat, targetResolution }) {
    return {
      outputOrientation: 'up',
      async capturePhotoToFile(_settings, callbacks) {
        if (hardware.captureError) {
          throw hardware.captureError;
        }
        callbacks.onWillBeginCapture?.();
        callbacks.onWillCapturePhoto?.();
        const orientation = NATIVE_ORIENTATIONS[platform][this.outputOrientation];
        hardware.photo = {
          path: PHOTO_PATHS[platform],
          containerFormat,
          orientation,
          ...targetResolution,
        };
        callbacks.onDidCapturePhoto?.();
        return { filePath: hardware.photo.path };
      },
    };
  }

  return { createPhotoOutput, session, listeners, hardware };
}

/**
 * A mock of react-native-nitro-modules, so that the camera libraries' own JavaScript runs. They
 * create their hybrid objects at import, so each call is forwarded to the current `getNative()`.
 */
export function createFakeNitroModules(getNative, otherHybridObjects = {}) {
  const cameraFactory = {
    createDeviceFactory: async () => ({
      cameraDevices: [],
      addOnCameraDevicesChangedListener: jest.fn(),
      getDefaultCamera: position => (position === 'back' ? getNative().hardware.device : undefined),
    }),
    createCameraSession: async () => getNative().session,
    createPreviewOutput: () => ({}),
    createZoomGestureController: () => ({}),
    createPhotoOutput: options => getNative().createPhotoOutput(options),
    createObjectOutput: options => getNative().createObjectOutput(options),
    createBarcodeScannerOutput: options => getNative().createBarcodeScannerOutput(options),
  };
  return {
    callback: handler => handler,
    getHostComponent: name => name,
    NitroModules: { createHybridObject: name => otherHybridObjects[name] ?? cameraFactory },
  };
}
