import { createId, getCurrentTime } from '@/domain/records/identity';
import { createSearchKey } from '@/domain/text/searchKey';
import type { MeasurementNotes, MeasurementResult } from '@/types/measurement';
import type { SqlCommand } from '@/types/sqlDatabase';

import { serializeNullableJson } from './jsonColumns';
import { buildInsert, type ColumnValues } from './sqlCommands';

type MeasurementInsert = Partial<MeasurementNotes> & {
  id: string;
  siteId: string;
  result: MeasurementResult;
  createdAt: string;
  audioPath?: string;
  photoId?: string;
  isImported?: boolean;
};

function getResultColumns(result: MeasurementResult): ColumnValues {
  if (result.kind === 'calc') {
    return {
      calc_type: result.calcType,
      calc_input: serializeNullableJson(result.calcInput),
      calc_output: JSON.stringify(result.calcOutput),
    };
  }
  const { method } = result;
  return {
    threshold_deg: result.thresholdDeg,
    ...(result.kind === 'angle'
      ? { value_deg: result.valueDeg, target_deg: result.targetDeg }
      : { x_deg: result.xDeg, y_deg: result.yDeg }),
    ...(method && {
      placement: method.placement,
      offset_x_deg: method.offset.xDeg,
      offset_y_deg: method.offset.yDeg,
      offset_angle_deg: method.offset.angleDeg,
      offset_method: method.offsetMethod,
    }),
  };
}

/** Links each label to the measurement, creating the tags that do not exist. */
export function buildTagLinks(measurementId: string, tagLabels: string[]): SqlCommand[] {
  return tagLabels.flatMap(label => {
    const labelKey = createSearchKey(label);
    return [
      buildInsert(
        'tag',
        {
          id: createId(),
          label: label.trim(),
          label_key: labelKey,
          last_used_at: getCurrentTime(),
        },
        'ON CONFLICT (label_key) DO UPDATE SET last_used_at = excluded.last_used_at',
      ),
      {
        sql: `INSERT INTO measurement_tag (measurement_id, tag_id)
          SELECT ?, id FROM tag WHERE label_key = ? ON CONFLICT DO NOTHING`,
        params: [measurementId, labelKey],
      },
    ];
  });
}

/** Issues the site's next sequence number and inserts the measurement with its tags. */
export function buildMeasurementInsert(measurement: MeasurementInsert): SqlCommand[] {
  const { id, siteId, result, memo = '', tagLabels = [] } = measurement;
  const values: ColumnValues = {
    id,
    created_at: measurement.createdAt,
    kind: result.kind,
    judgment: result.judgment,
    memo: memo.trim(),
    memo_key: createSearchKey(memo),
    is_imported: measurement.isImported ? 1 : 0,
    audio_path: measurement.audioPath ?? null,
    photo_id: measurement.photoId ?? null,
    ...getResultColumns(result),
  };
  const columns = Object.keys(values);
  return [
    {
      sql: 'UPDATE site SET last_sequence_number = last_sequence_number + 1 WHERE id = ?',
      params: [siteId],
    },
    {
      sql: `INSERT INTO measurement (site_id, sequence_number, ${columns.join(', ')})
        VALUES (?, (SELECT last_sequence_number FROM site WHERE id = ?), ${columns.map(() => '?').join(', ')})`,
      params: [siteId, siteId, ...Object.values(values)],
    },
    ...buildTagLinks(id, tagLabels),
  ];
}
