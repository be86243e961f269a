import type { MaintenanceStore } from '@/types/recordStore';
import type { SqlDatabase } from '@/types/sqlDatabase';

import { migrateDatabase } from './migrateDatabase';
import { MIGRATIONS } from './migrations';
import { SELECT_SITE_FILES } from './siteFiles';

/** "SNZM" in ASCII. */
const APPLICATION_ID = 0x534e5a4d;

export function createMaintenanceStore(database: SqlDatabase): MaintenanceStore {
  return {
    async openDatabase() {
      // A large cascade spills its statement journal to a temporary file, and Android gives SQLite
      // no writable temporary directory.
      await database.executeQuery({ sql: 'PRAGMA temp_store = MEMORY' });
      await migrateDatabase(database, MIGRATIONS);
    },

    async hasSites() {
      const rows = await database.executeQuery({ sql: 'SELECT id FROM site LIMIT 1' });
      return rows.length > 0;
    },

    async listReferencedPaths() {
      const rows = await database.executeQuery<{ path: string }>({
        sql: `SELECT path FROM (${SELECT_SITE_FILES})`,
      });
      return rows.map(row => row.path);
    },

    // The flag is in the file's header: it is lost with the file, and outlasts `deleteAllRows`.
    async isFileCleanupEnabled() {
      const [row] = await database.executeQuery<{ application_id: number }>({
        sql: 'PRAGMA application_id',
      });
      return row?.application_id === APPLICATION_ID;
    },

    enableFileCleanup: () =>
      database.executeBatch([{ sql: `PRAGMA application_id = ${APPLICATION_ID}` }]),

    async deleteAllRows() {
      const tables = await database.executeQuery<{ name: string }>({
        sql: "SELECT name FROM sqlite_schema WHERE type = 'table'",
      });
      await database.executeBatch(tables.map(({ name }) => ({ sql: `DELETE FROM ${name}` })));
    },

    async compactDatabase() {
      // VACUUM cannot run in a batch's transaction.
      await database.executeQuery({ sql: 'VACUUM' });
    },
  };
}
