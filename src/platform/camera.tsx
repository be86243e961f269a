import { useEffect, useImperativeHandle, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import {
  Camera as CameraView,
  getDefaultCameraDevice,
  usePhotoOutput,
  type CameraDevice,
  type CameraOrientation,
  type CameraPhotoOutput,
  type InterruptionReason,
} from 'react-native-vision-camera';
import useLatestCallback from 'use-latest-callback';

import type { Camera, CameraPreviewProps, CaptureRequest } from '@/types/camera';
import type { QuarterTurn } from '@/types/geometry';

import { convertPathToUri } from './filePaths';

// The library names the two landscapes oppositely. With the left edge down, Android needs
// `Surface.ROTATION_90`, which is "right", and iOS needs `landscapeRight`, which is "left".
const ANDROID_ORIENTATIONS = ['up', 'right', 'down', 'left'] as const;
const IOS_ORIENTATIONS = ['up', 'left', 'down', 'right'] as const;

function getOutputOrientation(quarterTurn: QuarterTurn): CameraOrientation {
  return (Platform.OS === 'android' ? ANDROID_ORIENTATIONS : IOS_ORIENTATIONS)[quarterTurn];
}

async function capturePhoto(output: CameraPhotoOutput, request: CaptureRequest): Promise<string> {
  output.outputOrientation = getOutputOrientation(request.quarterTurn);
  const { filePath } = await output.capturePhotoToFile(
    { flashMode: 'off' },
    { onWillCapturePhoto: request.onExposure },
  );
  return convertPathToUri(filePath);
}

function DevicePreview({
  ref,
  device,
  isActive,
  isTorchOn,
  zoom,
  onReady,
  onUnavailable,
}: CameraPreviewProps & { device: CameraDevice }) {
  // The default on iOS is HEIC, which Skia cannot decode.
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });
  const [isRunning, setIsRunning] = useState(false);
  const isReady = isActive && isRunning;
  const handleReady = useLatestCallback(onReady);

  useImperativeHandle(
    ref,
    () => ({ capturePhoto: request => capturePhoto(photoOutput, request) }),
    [photoOutput],
  );

  useEffect(() => {
    if (isReady) {
      // Android reports a `maxZoom` of 0 when it has no zoom state.
      handleReady({ hasTorch: device.hasTorch, maxZoom: Math.max(1, device.maxZoom) });
    }
  }, [device, handleReady, isReady]);

  function handleError(error: Error) {
    // CameraX cancels a zoom or torch request when a newer one arrives or the camera closes.
    if (isActive && !error.message.includes('OperationCanceledException')) {
      onUnavailable();
    }
  }

  function handleInterruption(reason: InterruptionReason) {
    if (isActive && reason !== 'video-device-not-available-in-background') {
      onUnavailable();
    }
  }

  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      resizeMode="contain"
      implementationMode="compatible"
      orientationSource="custom"
      device={device}
      isActive={isActive}
      outputs={[photoOutput]}
      // Stabilization would crop the preview, which must show the photo's field of view.
      constraints={[{ resolutionBias: photoOutput }, { previewStabilizationMode: 'off' }]}
      // CameraX rejects these two before the camera opens, and resets them when it closes.
      zoom={isReady ? zoom : undefined}
      torchMode={isRunning && device.hasTorch ? torchMode : undefined}
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={handleError}
      onInterruptionStarted={handleInterruption}
    />
  );
}

function BackCameraPreview(props: CameraPreviewProps) {
  const [device, setDevice] = useState<CameraDevice | null>(null);
  const handleUnavailable = useLatestCallback(props.onUnavailable);

  // On both platforms a zoom of 1 on the default device is the main wide lens.
  // `useCameraDevice` cannot tell a missing device from one that is still loading.
  useEffect(() => {
    getDefaultCameraDevice('back').then(
      result => (result ? setDevice(result) : handleUnavailable()),
      () => handleUnavailable(),
    );
  }, [handleUnavailable]);

  return device && <DevicePreview {...props} device={device} />;
}

export const camera: Camera = { Preview: BackCameraPreview };
