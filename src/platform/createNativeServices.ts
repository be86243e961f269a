import { createRecordStore } from '@/database/createRecordStore';
import type { Services } from '@/types/services';

import { audio } from './audio';
import { camera } from './camera';
import { canvasFonts } from './canvasFonts';
import { datePicker } from './datePicker';
import { fileStore } from './fileStore';
import { haptics } from './haptics';
import { imagePicker } from './imagePicker';
import { keepAwake } from './keepAwake';
import { pdfRenderer } from './pdfRenderer';
import { permissions } from './permissions';
import { qrScanner } from './qrScanner';
import { sensorSource } from './sensorSource';
import { shareSheet } from './shareSheet';
import { sqlDatabase } from './sqlDatabase';

export function createNativeServices(): Services {
  return {
    recordStore: createRecordStore(sqlDatabase),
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
    haptics,
    keepAwake,
    canvasFonts,
  };
}
