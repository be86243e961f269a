import { useEffect, useImperativeHandle, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import {
  Camera as CameraView,
  usePhotoOutput,
  type CameraDevice,
  type CameraOrientation,
  type CameraPhotoOutput,
} from 'react-native-vision-camera';
import useLatestCallback from 'use-latest-callback';

import type { Camera, CameraPreviewProps, CaptureRequest } from '@/types/camera';
import type { QuarterTurn } from '@/types/geometry';

import { createFailureHandlers, useBackCamera } from './backCamera';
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
      {...createFailureHandlers(isActive, onUnavailable)}
    />
  );
}

function BackCameraPreview(props: CameraPreviewProps) {
  const device = useBackCamera(props.onUnavailable);
  return device && <DevicePreview {...props} device={device} />;
}

export const camera: Camera = { Preview: BackCameraPreview };
