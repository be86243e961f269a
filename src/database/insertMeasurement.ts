import { createId, getCurrentTime } from '@/domain/records/identity';
import type { Measurement, NewMeasurement } from '@/types/measurement';
import type { SiteChoice } from '@/types/site';
import type { SqlDatabase } from '@/types/sqlDatabase';

import { buildMeasurementInsert } from './measurementCommands';
import { resolveSiteChoice } from './siteCommands';

type SiteColumns = Pick<Measurement, 'siteName' | 'sequenceNumber'>;

async function selectSiteColumns(database: SqlDatabase, site: SiteChoice): Promise<SiteColumns> {
  if (site.type === 'new') {
    return { siteName: site.name.trim(), sequenceNumber: 1 };
  }
  const [row] = await database.executeQuery<SiteColumns>({
    sql: 'SELECT name AS siteName, last_sequence_number + 1 AS sequenceNumber FROM site WHERE id = ?',
    params: [site.id],
  });
  if (!row) {
    throw new Error(`site.id ${site.id} matches no site`);
  }
  return row;
}

/**
 * Commits the measurement and returns it without a further read. Its `tagLabels` are therefore as
 * given, not in the spelling and order of the stored tags.
 */
export async function insertMeasurement(
  database: SqlDatabase,
  { site, ...fields }: NewMeasurement,
): Promise<Measurement> {
  const siteColumns = await selectSiteColumns(database, site);
  const { siteId, siteCommand } = resolveSiteChoice(site);
  const identity = { id: createId(), siteId, createdAt: getCurrentTime() };
  await database.executeBatch([siteCommand, ...buildMeasurementInsert({ ...fields, ...identity })]);
  return {
    ...fields.result,
    ...identity,
    ...siteColumns,
    tagLabels: fields.tagLabels,
    memo: fields.memo.trim(),
    audioPath: fields.audioPath ?? null,
    photoId: null,
    isImported: false,
  };
}
