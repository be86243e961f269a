import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';

import type { QrScanner, QrScannerProps } from '@/types/qrScanner';

import { createFailureHandlers } from './backCamera';
import { ScannerCamera } from './ScannerCamera';

// A new array would reconfigure the session on every render.
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

function BarcodeScannerPreview({ isActive, onScan, onUnavailable }: QrScannerProps) {
  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: barcodes => barcodes.forEach(barcode => onScan(barcode.rawValue ?? '')),
    onError: createFailureHandlers(isActive, onUnavailable).onError,
  });
  return <ScannerCamera output={output} isActive={isActive} onUnavailable={onUnavailable} />;
}

/** The Android scanner, on ML Kit, which react-native.config.js links on Android only. */
export const qrScanner: QrScanner = { Preview: BarcodeScannerPreview };
