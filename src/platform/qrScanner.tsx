import {
  isScannedCode,
  useObjectOutput,
  type ScannedObject,
  type ScannedObjectType,
} from 'react-native-vision-camera';
import useLatestCallback from 'use-latest-callback';

import type { QrScanner, QrScannerProps } from '@/types/qrScanner';

import { ScannerCamera } from './ScannerCamera';

// A new array would reconfigure the session on every render.
const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

function ObjectScannerPreview({ onScan, ...cameraProps }: QrScannerProps) {
  const handleObjects = useLatestCallback((objects: ScannedObject[]) =>
    objects.filter(isScannedCode).forEach(code => onScan(code.value ?? '')),
  );
  const output = useObjectOutput({ types: OBJECT_TYPES, onObjectsScanned: handleObjects });
  return <ScannerCamera {...cameraProps} output={output} />;
}

/** The iOS scanner, on AVFoundation. Android resolves qrScanner.android.tsx instead. */
export const qrScanner: QrScanner = { Preview: ObjectScannerPreview };
