import { StorageFullError } from '@/types/errors';
import type { RecordStore } from '@/types/recordStore';
import type { SqlDatabase } from '@/types/sqlDatabase';

import { createCalibrationStore } from './calibrationStore';
import { createChecklistStore } from './checklistStore';
import { createImportStore } from './importStore';
import { createMaintenanceStore } from './maintenanceStore';
import { createMeasurementStore } from './measurementStore';
import { createPhotoStore } from './photoStore';
import { createSettingsStore } from './settingsStore';
import { createSiteStore } from './siteStore';
import { createTagStore } from './tagStore';
import { createTemplateStore } from './templateStore';

/** SQLITE_FULL is identified by its message, because the native library exposes no error code. */
function throwStoreError(error: unknown): never {
  if (error instanceof Error && error.message.includes('database or disk is full')) {
    throw new StorageFullError(error.message);
  }
  throw error;
}

export function createRecordStore(connection: SqlDatabase): RecordStore {
  const database: SqlDatabase = {
    executeQuery: command => connection.executeQuery(command),
    executeBatch: commands => connection.executeBatch(commands).catch(throwStoreError),
  };
  return {
    ...createMaintenanceStore(database),
    ...createSiteStore(database),
    ...createTagStore(database),
    ...createMeasurementStore(database),
    ...createPhotoStore(database),
    ...createTemplateStore(database),
    ...createChecklistStore(database),
    ...createImportStore(database),
    ...createCalibrationStore(database),
    ...createSettingsStore(database),
  };
}
