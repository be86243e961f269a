import { createId, getCurrentTime } from '@/domain/records/identity';
import { createSearchKey } from '@/domain/text/searchKey';
import type { Site, SiteStore } from '@/types/site';
import type { SqlDatabase } from '@/types/sqlDatabase';

import { buildSiteInsert } from './siteCommands';
import { SELECT_SITE_FILES } from './siteFiles';

const SELECT_SITES = `SELECT id, name, note, created_at AS createdAt, updated_at AS updatedAt,
    (SELECT count(*) FROM measurement WHERE site_id = site.id) AS measurementCount,
    (SELECT count(*) FROM photo WHERE site_id = site.id) AS photoCount,
    (SELECT count(*) FROM checklist WHERE site_id = site.id) AS checklistCount
  FROM site`;

export function createSiteStore(database: SqlDatabase): SiteStore {
  return {
    listSites: () =>
      database.executeQuery<Site>({ sql: `${SELECT_SITES} ORDER BY updated_at DESC, rowid DESC` }),

    async getSite(id) {
      const [site] = await database.executeQuery<Site>({
        sql: `${SELECT_SITES} WHERE id = ?`,
        params: [id],
      });
      return site ?? null;
    },

    async createSite(fields) {
      const id = createId();
      await database.executeBatch([buildSiteInsert(id, fields)]);
      return id;
    },

    updateSite: ({ id, name, note }) =>
      database.executeBatch([
        {
          sql: 'UPDATE site SET name = ?, name_key = ?, note = ?, updated_at = ? WHERE id = ?',
          params: [name.trim(), createSearchKey(name), note.trim(), getCurrentTime(), id],
        },
      ]),

    async listSiteFilePaths(id) {
      const rows = await database.executeQuery<{ path: string }>({
        sql: `SELECT path FROM (${SELECT_SITE_FILES}) WHERE site_id = ?`,
        params: [id],
      });
      return rows.map(row => row.path);
    },

    deleteSite: id =>
      database.executeBatch([{ sql: 'DELETE FROM site WHERE id = ?', params: [id] }]),
  };
}
