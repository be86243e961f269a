import initSqlJs from 'sql.js';

import { createRecordStore } from '@/database/createRecordStore';

import { createSqlJsDatabase } from '../../dev/services/sqlJsDatabase';

export const FIRST_PAGE = { offset: 0, limit: 100 };

/** An unmigrated in-memory SQLite database. Set `disk.isFull` to make every batch fail. */
export async function createTestDatabase(fileBytes) {
  const { Database } = await initSqlJs();
  const sqlite = new Database(fileBytes);
  const disk = { isFull: false };
  return {
    sqlite,
    disk,
    database: createSqlJsDatabase(sqlite, { isStorageFull: () => disk.isFull }),
  };
}

/** The app's own `RecordStore` on a migrated in-memory database. */
export async function createTestStore(fileBytes) {
  const testDatabase = await createTestDatabase(fileBytes);
  const recordStore = createRecordStore(testDatabase.database);
  await recordStore.openDatabase();
  return { ...testDatabase, recordStore };
}
