import { createRecordStore } from '@/database/createRecordStore';
import type { Services } from '@/types/services';

import { camera } from './camera';
import { canvasFonts } from './canvasFonts';
import { fileStore } from './fileStore';
import { haptics } from './haptics';
import { imagePicker } from './imagePicker';
import { keepAwake } from './keepAwake';
import { permissions } from './permissions';
import { sensorSource } from './sensorSource';
import { sqlDatabase } from './sqlDatabase';

export function createNativeServices(): Services {
  return {
    recordStore: createRecordStore(sqlDatabase),
    fileStore,
    sensorSource,
    camera,
    imagePicker,
    permissions,
    haptics,
    keepAwake,
    canvasFonts,
  };
}
