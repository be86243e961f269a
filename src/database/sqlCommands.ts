import type { SqlCommand, SqlValue } from '@/types/sqlDatabase';

export type ColumnValues = Record<string, SqlValue>;

/** `table`, the column names and `conflictClause` are interpolated: pass literals only. */
export function buildInsert(table: string, values: ColumnValues, conflictClause = ''): SqlCommand {
  const columns = Object.keys(values);
  const placeholders = columns.map(() => '?');
  return {
    sql: `INSERT INTO ${table} (${columns.join(', ')}) VALUES (${placeholders.join(', ')}) ${conflictClause}`,
    params: Object.values(values),
  };
}
