import { formatDateTime } from '@/domain/records/formatTime';

import { estimateTextHeightPx } from './estimateTextHeight';
import { buildHtml } from './html';
import { limitLineBreaks } from './limitLineBreaks';
import { listMethodNotes } from './methodNotes';
import {
  BODY_TEXT,
  CELL_PADDING_PX,
  CONTENT_WIDTH_PX,
  HEADING_PADDING,
  HEADING_TEXT,
  RULE_WIDTH_PX,
  TITLE_TEXT,
} from './pageMetrics';
import type { Block } from './paginate';
import { REPORT_TITLE, SECTION_LABELS, SECTION_NAMES, type Report } from './report';
import { formatReportDates, formatSectionTotals } from './reportTotals';

type SummaryRow = { label: string; text: string; isHeading?: boolean };

const LABEL_WIDTH_PX = 100;
const TEXT_WIDTH_PX = CONTENT_WIDTH_PX - LABEL_WIDTH_PX - 2 * CELL_PADDING_PX;
const TITLE_HEIGHT_PX = TITLE_TEXT.lineHeightPx + HEADING_PADDING.bottomPx + 2 * RULE_WIDTH_PX;

function listSummaryRows(report: Report, exportTime: string): SummaryRow[] {
  return [
    { label: 'Site', text: report.site.name, isHeading: true },
    { label: 'Site note', text: limitLineBreaks(report.site.note) },
    { label: 'Dates', text: formatReportDates(report) },
    { label: 'Exported', text: formatDateTime(exportTime) },
    ...SECTION_NAMES.map(name => ({
      label: SECTION_LABELS[name],
      text: report.sections[name] ? formatSectionTotals(name, report) : 'Not included',
      isHeading: name === 'measurements' && report.measurements.length > 0,
    })),
    { label: 'Method notes', text: listMethodNotes(report.measurements).join('\n') },
  ].filter(row => row.text !== '');
}

function layOutRow({ label, text, isHeading }: SummaryRow): Block {
  return {
    html: buildHtml`<tbody><tr>
      <th style="width: ${LABEL_WIDTH_PX}px">${label}</th>
      <td>${isHeading ? buildHtml`<h2>${text}</h2>` : text}</td>
    </tr></tbody>`,
    heightPx:
      estimateTextHeightPx(text, TEXT_WIDTH_PX, isHeading ? HEADING_TEXT : BODY_TEXT) +
      2 * CELL_PADDING_PX +
      RULE_WIDTH_PX,
  };
}

/** The title, the site and the totals at the top of the first page. */
export function createSummaryBlock(report: Report, exportTime: string): Block {
  const rows = listSummaryRows(report, exportTime).map(layOutRow);
  return {
    html: buildHtml`<h1>${REPORT_TITLE}</h1>
      <table class="summary">${rows.map(row => row.html)}</table>`,
    heightPx: rows.reduce((sum, row) => sum + row.heightPx, TITLE_HEIGHT_PX),
  };
}
