import { StyleSheet } from 'react-native';
import { Camera as CameraView, type CameraOutput } from 'react-native-vision-camera';

import type { QrScannerProps } from '@/types/qrScanner';

import { createFailureHandlers, useBackCamera } from './backCamera';

type ScannerCameraProps = Omit<QrScannerProps, 'onScan'> & { output: CameraOutput };

/** The back camera's preview, connected to the platform's code-scanning `output`. */
export function ScannerCamera({ output, isActive, onUnavailable }: ScannerCameraProps) {
  const device = useBackCamera(onUnavailable);
  if (!device) {
    return null;
  }
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      implementationMode="compatible"
      orientationSource="custom"
      device={device}
      isActive={isActive}
      outputs={[output]}
      // A lens that cannot focus closely needs zoom to resolve a dense code.
      enableNativeZoomGesture
      {...createFailureHandlers(isActive, onUnavailable)}
    />
  );
}
