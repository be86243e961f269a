import { createSearchKey } from '@/domain/text/searchKey';
import type { MeasurementStore, PageRequest } from '@/types/measurement';
import type { SqlDatabase } from '@/types/sqlDatabase';

import { insertMeasurement } from './insertMeasurement';
import { buildTagLinks } from './measurementCommands';
import { buildFilterCondition, type SqlCondition } from './measurementFilter';
import { parseMeasurementRow, SELECT_MEASUREMENTS, type MeasurementRow } from './measurementRow';
import { buildSiteActivityUpdate } from './siteCommands';

export function createMeasurementStore(database: SqlDatabase): MeasurementStore {
  async function selectPage(condition: SqlCondition, page: PageRequest) {
    const rows = await database.executeQuery<MeasurementRow>({
      sql: `${SELECT_MEASUREMENTS} WHERE ${condition.sql}
        ORDER BY created_at DESC, sequence_number DESC LIMIT ? OFFSET ?`,
      params: [...condition.params, page.limit, page.offset],
    });
    return rows.map(parseMeasurementRow);
  }

  async function selectNewest(condition: SqlCondition) {
    const [measurement] = await selectPage(condition, { offset: 0, limit: 1 });
    return measurement ?? null;
  }

  const getMeasurement = (id: string) => selectNewest({ sql: 'id = ?', params: [id] });

  return {
    getMeasurement,

    listMeasurements: (filter, page) => selectPage(buildFilterCondition(filter), page),

    getLatestReading: startTime =>
      selectNewest({ sql: "created_at >= ? AND placement <> 'camera'", params: [startTime] }),

    async createMeasurement(newMeasurement) {
      const insertedMeasurement = await insertMeasurement(database, newMeasurement);
      // A rejection after the commit would make the caller retry and store a duplicate.
      const storedMeasurement = await getMeasurement(insertedMeasurement.id).catch(() => null);
      return storedMeasurement ?? insertedMeasurement;
    },

    updateMeasurementNotes: ({ id, tagLabels, memo }) =>
      database.executeBatch([
        buildSiteActivityUpdate('measurement', id),
        {
          sql: 'UPDATE measurement SET memo = ?, memo_key = ? WHERE id = ?',
          params: [memo.trim(), createSearchKey(memo), id],
        },
        { sql: 'DELETE FROM measurement_tag WHERE measurement_id = ?', params: [id] },
        ...buildTagLinks(id, tagLabels),
      ]),

    deleteMeasurement: id =>
      database.executeBatch([
        buildSiteActivityUpdate('measurement', id),
        { sql: 'DELETE FROM measurement WHERE id = ?', params: [id] },
      ]),

    undoMeasurement: id =>
      database.executeBatch([
        {
          sql: `UPDATE site SET last_sequence_number = last_sequence_number - 1
            WHERE (id, last_sequence_number) =
              (SELECT site_id, sequence_number FROM measurement WHERE measurement.id = ?)`,
          params: [id],
        },
        { sql: 'DELETE FROM measurement WHERE id = ?', params: [id] },
      ]),
  };
}
