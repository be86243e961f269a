import { createId, getCurrentTime } from '@/domain/records/identity';
import { createSearchKey } from '@/domain/text/searchKey';
import type { SiteChoice, SiteFields } from '@/types/site';
import type { SqlCommand } from '@/types/sqlDatabase';

import { buildInsert } from './sqlCommands';

const SELECT_SITE_ID = {
  site: 'SELECT ?',
  measurement: 'SELECT site_id FROM measurement WHERE id = ?',
  photo: 'SELECT site_id FROM photo WHERE id = ?',
  checklist: 'SELECT site_id FROM checklist WHERE id = ?',
  checklist_item: `SELECT site_id FROM checklist
    WHERE id = (SELECT checklist_id FROM checklist_item WHERE id = ?)`,
};

export function buildSiteInsert(id: string, { name, note }: SiteFields): SqlCommand {
  const currentTime = getCurrentTime();
  return buildInsert('site', {
    id,
    name: name.trim(),
    name_key: createSearchKey(name),
    note: note.trim(),
    created_at: currentTime,
    updated_at: currentTime,
  });
}

/** Sets `updated_at` on the site that owns the row `id` of `table`. */
export function buildSiteActivityUpdate(
  table: keyof typeof SELECT_SITE_ID,
  id: string,
): SqlCommand {
  return {
    sql: `UPDATE site SET updated_at = ? WHERE id = (${SELECT_SITE_ID[table]})`,
    params: [getCurrentTime(), id],
  };
}

/** Returns the chosen site's id and the command that creates it or marks it as active. */
export function resolveSiteChoice(site: SiteChoice): { siteId: string; siteCommand: SqlCommand } {
  if (site.type === 'existing') {
    return { siteId: site.id, siteCommand: buildSiteActivityUpdate('site', site.id) };
  }
  const siteId = createId();
  return { siteId, siteCommand: buildSiteInsert(siteId, { name: site.name, note: '' }) };
}
