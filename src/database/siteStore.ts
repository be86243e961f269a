import { createId } from '@/domain/records/identity';
import type { Site, SiteStore } from '@/types/site';
import type { SqlDatabase } from '@/types/sqlDatabase';

import { buildSiteInsert } from './siteCommands';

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
  };
}
