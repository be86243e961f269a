import { ALL_DATES, getUtcBounds } from '@/domain/records/dateRange';
import { splitSearchWords } from '@/domain/text/searchKey';
import type { MeasurementFilter } from '@/types/measurement';
import type { SqlValue } from '@/types/sqlDatabase';

export type SqlCondition = { sql: string; params: SqlValue[] };

function buildWordCondition(word: string): SqlCondition {
  const pattern = `%${word.replace(/[%_\\]/g, '\\$&')}%`;
  return { sql: "search_key LIKE ? ESCAPE '\\'", params: [pattern] };
}

function buildOptionalCondition(sql: string, value: SqlValue = null): SqlCondition[] {
  return value === null ? [] : [{ sql, params: [value] }];
}

/** Translates `filter` into a WHERE condition on the `measurement` table. */
export function buildFilterCondition(filter: MeasurementFilter): SqlCondition {
  const { startTime, endTime } = getUtcBounds(filter.dateRange ?? ALL_DATES);
  const conditions = [
    ...buildOptionalCondition('site_id = ?', filter.siteId),
    ...buildOptionalCondition('photo_id = ?', filter.photoId),
    ...buildOptionalCondition('kind = ?', filter.kind),
    ...buildOptionalCondition('judgment = ?', filter.judgment),
    ...buildOptionalCondition('created_at >= ?', startTime),
    ...buildOptionalCondition('created_at < ?', endTime),
    ...splitSearchWords(filter.query ?? '').map(buildWordCondition),
  ];
  return {
    sql: conditions.map(condition => condition.sql).join(' AND ') || 'TRUE',
    params: conditions.flatMap(condition => condition.params),
  };
}
