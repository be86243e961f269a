import { createRecordStore } from '@/database/createRecordStore';
import type { Services } from '@/types/services';

import { addToCounter } from '../simulation';
import { openBrowserDatabase } from './browserDatabase';
import { openBrowserFileStore } from './browserFileStore';
import { camera } from './camera';
import { loadCanvasFonts } from './canvasFonts';
import { imagePicker } from './imagePicker';
import { permissions } from './permissions';
import { sensorSource } from './sensorSource';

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
