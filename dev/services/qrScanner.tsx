import { useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import type { QrScanner, QrScannerProps } from '@/types/qrScanner';

import { useSimulation } from '../simulation';
import { camera } from './camera';

const FRAME_INTERVAL_MS = 50;

function ScannerPreview({ isActive, onScan, onUnavailable }: QrScannerProps) {
  const qrCodeText = useSimulation(state => state.qrCodeText);
  const [isReady, setIsReady] = useState(false);
  const handleScan = useLatestCallback(onScan);

  useEffect(() => {
    if (!isActive || !isReady || qrCodeText === null) {
      return undefined;
    }
    const timer = setInterval(() => handleScan(qrCodeText), FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [handleScan, isActive, isReady, qrCodeText]);

  return (
    <camera.Preview
      ref={null}
      isActive={isActive}
      isTorchOn={false}
      zoom={1}
      onReady={() => setIsReady(true)}
      onUnavailable={onUnavailable}
    />
  );
}

/** Reports the simulated code in every frame, as a phone does while a code is in view. */
export const qrScanner: QrScanner = { Preview: ScannerPreview };
