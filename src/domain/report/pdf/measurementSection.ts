import {
  formatResultSource,
  formatResultValue,
  JUDGMENT_LABELS,
  KIND_LABELS,
} from '@/domain/records/formatMeasurement';
import { formatDateTime } from '@/domain/records/formatTime';
import { formatTarget, formatThreshold } from '@/domain/records/measurementProperties';
import type { Measurement } from '@/types/measurement';
import type { Judgment } from '@/types/reading';

import { FOOTNOTE_MARK, hasFootnote } from './methodNotes';
import type { Section } from './paginate';
import { createTableSection, type Cell, type Column, type Row } from './tableSection';

const COLUMNS: Column[] = [
  { label: 'No.', widthPx: 48 },
  { label: 'Time', widthPx: 116 },
  { label: 'Kind', widthPx: 42 },
  { label: 'Value', widthPx: 120 },
  { label: 'Target', widthPx: 60 },
  { label: 'Threshold', widthPx: 66 },
  { label: 'Method', widthPx: 174 },
  { label: 'Judgment', widthPx: 70 },
];

export const JUDGMENT_CELLS: Record<Judgment, Cell> = {
  OK: { text: `✓ ${JUDGMENT_LABELS.OK}`, style: 'ok' },
  NG: { text: `✕ ${JUDGMENT_LABELS.NG}`, style: 'ng' },
  NONE: { text: JUDGMENT_LABELS.NONE, style: 'muted' },
};

/** A calculation has no target or threshold, so its value takes their columns. */
function createValueCells(measurement: Measurement): Cell[] {
  const valueCell: Cell = { text: formatResultValue(measurement), style: 'value' };
  return measurement.kind === 'calc'
    ? [{ ...valueCell, columnSpan: 3 }]
    : [
        valueCell,
        { text: formatTarget(measurement) },
        { text: formatThreshold(measurement.thresholdDeg) },
      ];
}

function createMethodCell(measurement: Measurement): Cell {
  const text = formatResultSource(measurement);
  return hasFootnote(measurement) ? { text: text + FOOTNOTE_MARK, style: 'flagged' } : { text };
}

function createRow(measurement: Measurement): Row {
  return {
    cells: [
      { text: `#${measurement.sequenceNumber}` },
      { text: formatDateTime(measurement.createdAt) },
      { text: KIND_LABELS[measurement.kind] },
      ...createValueCells(measurement),
      createMethodCell(measurement),
      measurement.kind === 'calc' ? { text: '' } : JUDGMENT_CELLS[measurement.judgment],
    ],
    details: [
      { label: 'Tags', text: measurement.tagLabels.join(', ') },
      { label: 'Memo', text: measurement.memo },
    ],
  };
}

export function createMeasurementSection(measurements: Measurement[]): Section {
  return createTableSection({ title: 'Measurements' }, COLUMNS, measurements.map(createRow));
}
