import type { ComponentType } from 'react';

import type { CameraPreviewProps } from './camera';

export type QrScannerProps = Pick<CameraPreviewProps, 'isActive' | 'onUnavailable'> & {
  /** Called for each code in each analyzed frame. `text` is empty for a code that is not text. */
  onScan(text: string): void;
};

export interface QrScanner {
  /** Fills its parent with the back camera's image. */
  Preview: ComponentType<QrScannerProps>;
}
