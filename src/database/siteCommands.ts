import { createId, getCurrentTime } from '@/domain/records/identity';
import { createSearchKey } from '@/domain/text/searchKey';
import type { SiteChoice, SiteFields } from '@/types/site';
import type { SqlCommand } from '@/types/sqlDatabase';

import { buildInsert } from './sqlCommands';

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

export function buildSiteActivityUpdate(siteId: string): SqlCommand {
  return { sql: 'UPDATE site SET updated_at = ? WHERE id = ?', params: [getCurrentTime(), siteId] };
}

/** Returns the chosen site's id and the command that creates it or marks it as active. */
export function resolveSiteChoice(site: SiteChoice): { siteId: string; siteCommand: SqlCommand } {
  if (site.type === 'existing') {
    return { siteId: site.id, siteCommand: buildSiteActivityUpdate(site.id) };
  }
  const siteId = createId();
  return { siteId, siteCommand: buildSiteInsert(siteId, { name: site.name, note: '' }) };
}
