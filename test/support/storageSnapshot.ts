import { createRecordStore } from '@/database/createRecordStore';
import { prepareStorage } from '@/services/prepareStorage';

import { exportDatabaseFile } from '../../dev/services/sqlJsDatabase';
import { createFakeServices } from './fakeServices';
import { loadTestFonts } from './images';
import { createTestDatabase } from './testStore';

const canvasFonts = loadTestFonts();

/** Copies everything that outlasts the process: the database file and the stored files. */
export function takeSnapshot({ sqlite, fileStore }) {
  return {
    databaseBytes: Buffer.from(exportDatabaseFile(sqlite)),
    files: new Map(fileStore.files),
  };
}

/** The services of a new process on a copy of the snapshot, before start-up. */
export async function loadSnapshot({ databaseBytes = [], files = new Map() }) {
  const { sqlite, database } = await createTestDatabase(Uint8Array.from(databaseBytes));
  const recordStore = createRecordStore(database);
  const services = await createFakeServices({ sqlite, database, recordStore, canvasFonts });
  files.forEach((bytes, path) => services.fileStore.files.set(path, bytes));
  return services;
}

export async function startFromSnapshot(snapshot) {
  const services = await loadSnapshot(snapshot);
  await prepareStorage(services);
  return services;
}
