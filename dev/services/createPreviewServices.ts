import { createRecordStore } from '@/database/createRecordStore';
import type { Services } from '@/types/services';

import { addToCounter } from '../simulation';
import { audio } from './audio';
import { openBrowserDatabase } from './browserDatabase';
import { openBrowserFileStore } from './browserFileStore';
import { camera } from './camera';
import { loadCanvasFonts } from './canvasFonts';
import { datePicker } from './datePicker';
import { imagePicker } from './imagePicker';
import { pdfRenderer } from './pdfRenderer';
import { permissions } from './permissions';
import { qrScanner } from './qrScanner';
import { sensorSource } from './sensorSource';
import { shareSheet } from './shareSheet';

export async function createPreviewServices(): Promise<Services> {
  const [database, fileStore, canvasFonts] = await Promise.all([
    openBrowserDatabase(),
    openBrowserFileStore(),
    loadCanvasFonts(),
  ]);
  return {
    recordStore: createRecordStore(database),
    fileStore,
    sensorSource,
    camera,
    imagePicker,
    audio,
    datePicker,
    pdfRenderer,
    shareSheet,
    qrScanner,
    permissions,
    canvasFonts,
    haptics: { triggerVibration: () => addToCounter('vibrationCount', 1) },
    keepAwake: {
      acquireLock() {
        addToCounter('keepAwakeLockCount', 1);
        return () => addToCounter('keepAwakeLockCount', -1);
      },
    },
  };
}
