import type { MaintenanceStore } from '@/types/recordStore';
import type { SqlDatabase } from '@/types/sqlDatabase';

import { migrateDatabase } from './migrateDatabase';
import { MIGRATIONS } from './migrations';

export function createMaintenanceStore(database: SqlDatabase): MaintenanceStore {
  return {
    openDatabase: () => migrateDatabase(database, MIGRATIONS),

    async hasSites() {
      const rows = await database.executeQuery({ sql: 'SELECT id FROM site LIMIT 1' });
      return rows.length > 0;
    },

    async listReferencedPaths() {
      const rows = await database.executeQuery<{ path: string }>({
        sql: `SELECT original_path AS path FROM photo
          UNION ALL SELECT rendered_path FROM photo
          UNION ALL SELECT thumbnail_path FROM photo
          UNION ALL SELECT audio_path FROM measurement WHERE audio_path IS NOT NULL`,
      });
      return rows.map(row => row.path);
    },
  };
}
