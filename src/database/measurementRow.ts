import type {
  CalcType,
  CalcValues,
  Measurement,
  MeasurementResult,
  ReadingMethod,
} from '@/types/measurement';
import type { Judgment, OffsetMethod } from '@/types/reading';

import { parseNullableJson } from './jsonColumns';

export const SELECT_MEASUREMENTS = `SELECT measurement.*,
    (SELECT name FROM site WHERE site.id = measurement.site_id) AS site_name,
    (SELECT json_group_array(label ORDER BY label_key)
      FROM measurement_tag JOIN tag ON tag.id = tag_id
      WHERE measurement_id = measurement.id) AS tag_labels
  FROM measurement`;

// The table's CHECK constraints guarantee these column combinations.
type ValueColumns =
  | { kind: 'angle'; value_deg: number; target_deg: number | null }
  | { kind: 'level'; x_deg: number; y_deg: number }
  | { kind: 'calc'; calc_type: CalcType | null; calc_input: string | null; calc_output: string };

type MethodColumns =
  | { placement: null }
  | {
      placement: ReadingMethod['placement'];
      offset_x_deg: number;
      offset_y_deg: number;
      offset_angle_deg: number;
      offset_method: OffsetMethod | null;
    };

export type MeasurementRow = ValueColumns &
  MethodColumns & {
    id: string;
    site_id: string;
    site_name: string;
    sequence_number: number;
    created_at: string;
    judgment: Judgment;
    threshold_deg: number | null;
    memo: string;
    tag_labels: string;
    is_imported: 0 | 1;
    audio_path: string | null;
    photo_id: string | null;
  };

function parseMethod(row: MethodColumns): ReadingMethod | null {
  if (row.placement === null) {
    return null;
  }
  return {
    placement: row.placement,
    offset: { xDeg: row.offset_x_deg, yDeg: row.offset_y_deg, angleDeg: row.offset_angle_deg },
    offsetMethod: row.offset_method,
  };
}

function parseResult(row: MeasurementRow): MeasurementResult {
  const { judgment } = row;
  if (row.kind === 'calc') {
    return {
      kind: 'calc',
      judgment,
      calcType: row.calc_type,
      calcInput: parseNullableJson<CalcValues>(row.calc_input),
      calcOutput: JSON.parse(row.calc_output) as CalcValues,
    };
  }
  const judgedFields = { judgment, thresholdDeg: row.threshold_deg, method: parseMethod(row) };
  return row.kind === 'angle'
    ? { kind: 'angle', valueDeg: row.value_deg, targetDeg: row.target_deg, ...judgedFields }
    : { kind: 'level', xDeg: row.x_deg, yDeg: row.y_deg, ...judgedFields };
}

export function parseMeasurementRow(row: MeasurementRow): Measurement {
  return {
    ...parseResult(row),
    id: row.id,
    siteId: row.site_id,
    siteName: row.site_name,
    sequenceNumber: row.sequence_number,
    tagLabels: JSON.parse(row.tag_labels) as string[],
    memo: row.memo,
    isImported: row.is_imported === 1,
    audioPath: row.audio_path,
    photoId: row.photo_id,
    createdAt: row.created_at,
  };
}
