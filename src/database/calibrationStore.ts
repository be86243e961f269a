import type { CalibrationKey, CalibrationStore } from '@/types/calibration';
import type { Offset } from '@/types/reading';
import type { SqlDatabase } from '@/types/sqlDatabase';

import { buildInsert } from './sqlCommands';

const AXES = ['x', 'y', 'angle'] as const;

type CalibrationRow = CalibrationKey & Offset & { setAt: string };

export function createCalibrationStore(database: SqlDatabase): CalibrationStore {
  return {
    async listCalibrations() {
      const rows = await database.executeQuery<CalibrationRow>({
        sql: `SELECT placement, method, max(set_at) AS setAt,
            total(offset_deg) FILTER (WHERE axis = 'x') AS xDeg,
            total(offset_deg) FILTER (WHERE axis = 'y') AS yDeg,
            total(offset_deg) FILTER (WHERE axis = 'angle') AS angleDeg
          FROM calibration GROUP BY placement, method`,
      });
      return rows.map(({ placement, method, setAt, ...offset }) => ({
        placement,
        method,
        setAt,
        offset,
      }));
    },

    saveCalibration: ({ placement, method, offset, setAt }) =>
      database.executeBatch(
        AXES.map(axis =>
          buildInsert(
            'calibration',
            { placement, method, axis, offset_deg: offset[`${axis}Deg`], set_at: setAt },
            'ON CONFLICT DO UPDATE SET offset_deg = excluded.offset_deg, set_at = excluded.set_at',
          ),
        ),
      ),

    deleteCalibration: ({ placement, method }) =>
      database.executeBatch([
        {
          sql: 'DELETE FROM calibration WHERE placement = ? AND method = ?',
          params: [placement, method],
        },
      ]),

    deleteAllCalibrations: () => database.executeBatch([{ sql: 'DELETE FROM calibration' }]),
  };
}
