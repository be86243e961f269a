import type { MeasurementFilter } from '@/types/measurement';
import type { SqlValue } from '@/types/sqlDatabase';

export type SqlCondition = { sql: string; params: SqlValue[] };

/** Translates `filter` into a WHERE condition on the `measurement` table. */
export function buildFilterCondition(filter: MeasurementFilter): SqlCondition {
  const conditions: SqlCondition[] = [];
  if (filter.siteId !== undefined) {
    conditions.push({ sql: 'site_id = ?', params: [filter.siteId] });
  }
  if (filter.photoId !== undefined) {
    conditions.push({ sql: 'photo_id = ?', params: [filter.photoId] });
  }
  return {
    sql: conditions.map(condition => condition.sql).join(' AND ') || 'TRUE',
    params: conditions.flatMap(condition => condition.params),
  };
}
