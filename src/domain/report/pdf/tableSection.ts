import { estimateTextHeightPx } from './estimateTextHeight';
import { buildHtml, type Html } from './html';
import { limitLineBreaks } from './limitLineBreaks';
import { BODY_TEXT, CELL_PADDING_PX, RULE_WIDTH_PX } from './pageMetrics';
import type { Block, Section } from './paginate';
import { estimateHeadingHeightPx, renderHeading, type Heading } from './sectionHeading';

/** The widths of a table's columns add up to `CONTENT_WIDTH_PX`. */
export type Column = { label: string; widthPx: number };

export type Cell = {
  text: string;
  /** A class of the stylesheet. */
  style?: 'value' | 'muted' | 'flagged' | 'ok' | 'ng';
  columnSpan?: number;
};

/** Details are printed below the cells, across the inner columns. Empty ones are omitted. */
export type Row = { cells: Cell[]; details: { label: string; text: string }[] };

const COLUMN_HEADER_HEIGHT_PX = BODY_TEXT.lineHeightPx + 2 * CELL_PADDING_PX + 3 * RULE_WIDTH_PX;

function estimateCellHeightPx({ text, style }: Cell, spannedColumns: Column[]): number {
  const widthPx = spannedColumns.reduce((sum, column) => sum + column.widthPx, 0);
  const isBold = style !== undefined && style !== 'muted';
  return estimateTextHeightPx(text, widthPx - 2 * CELL_PADDING_PX, { ...BODY_TEXT, isBold });
}

function renderCell({ text, style, columnSpan }: Cell): Html {
  const content = style ? buildHtml`<span class="${style}">${text}</span>` : text;
  return columnSpan
    ? buildHtml`<td colspan="${columnSpan}">${content}</td>`
    : buildHtml`<td>${content}</td>`;
}

function layOutCells(cells: Cell[], columns: Column[]): Block {
  const remainingColumns = [...columns];
  const heightsPx = cells.map(cell =>
    estimateCellHeightPx(cell, remainingColumns.splice(0, cell.columnSpan ?? 1)),
  );
  return { html: buildHtml`<tr>${cells.map(renderCell)}</tr>`, heightPx: Math.max(...heightsPx) };
}

function layOutDetail(label: string, text: string, columns: Column[]): Block {
  const content = buildHtml`<span class="muted">${label}:</span> ${text}`;
  return {
    html: buildHtml`<tr><td></td><td colspan="${columns.length - 2}">${content}</td><td></td></tr>`,
    heightPx: estimateCellHeightPx({ text: `${label}: ${text}` }, columns.slice(1, -1)),
  };
}

function layOutRow({ cells, details }: Row, columns: Column[]): Block {
  const parts = [
    layOutCells(
      cells.map(cell => ({ ...cell, text: limitLineBreaks(cell.text) })),
      columns,
    ),
    ...details
      .filter(({ text }) => text !== '')
      .map(({ label, text }) => layOutDetail(label, limitLineBreaks(text), columns)),
  ];
  return {
    html: buildHtml`<tbody>${parts.map(part => part.html)}</tbody>`,
    heightPx: parts.reduce((sum, part) => sum + part.heightPx, 2 * CELL_PADDING_PX + RULE_WIDTH_PX),
  };
}

/** A table whose heading and column labels repeat on each of its pages. */
export function createTableSection(heading: Heading, columns: Column[], rows: Row[]): Section {
  const columnHeaders = columns.map(
    ({ label, widthPx }) => buildHtml`<th style="width: ${widthPx}px">${label}</th>`,
  );
  return {
    blocks: rows.map(row => layOutRow(row, columns)),
    headerHeightPx: estimateHeadingHeightPx(heading) + COLUMN_HEADER_HEIGHT_PX,
    renderFragment: (content, isContinued) => buildHtml`${renderHeading(heading, isContinued)}
      <table class="records"><thead><tr>${columnHeaders}</tr></thead>${content}</table>`,
  };
}
