import type { CalibrationStore } from './calibration';
import type { ChecklistStore } from './checklist';
import type { ImportStore } from './importedSite';
import type { MeasurementStore } from './measurement';
import type { PhotoStore } from './photo';
import type { SettingsStore } from './settings';
import type { SiteStore } from './site';
import type { TagStore } from './tag';
import type { TemplateStore } from './template';

export interface MaintenanceStore {
  /** Migrates the database. Must resolve before any other method is called. */
  openDatabase(): Promise<void>;
  hasSites(): Promise<boolean>;
  /** Every file path that a row refers to. */
  listReferencedPaths(): Promise<string[]>;
  /** False in a new database, until `enableFileCleanup` is called. */
  isFileCleanupEnabled(): Promise<boolean>;
  /** Records that no stored file belongs to an earlier database. */
  enableFileCleanup(): Promise<void>;
  /** Empties every table, including the settings and the calibrations. */
  deleteAllRows(): Promise<void>;
  /** Rewrites the database file without its free pages, which still hold deleted text. */
  compactDatabase(): Promise<void>;
}

/** Each write is one transaction, and rejects with `StorageFullError` on a full disk. */
export type RecordStore = MaintenanceStore &
  SiteStore &
  TagStore &
  MeasurementStore &
  PhotoStore &
  TemplateStore &
  ChecklistStore &
  ImportStore &
  CalibrationStore &
  SettingsStore;
