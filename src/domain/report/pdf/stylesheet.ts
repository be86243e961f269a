import { colors } from '@/theme';

import type { Html } from './html';
import {
  BODY_TEXT,
  CELL_PADDING_PX,
  CONTENT_WIDTH_PX,
  HEADING_PADDING,
  HEADING_TEXT,
  PAGE_HEADER_HEIGHT_PX,
  PAPER,
  RULE_WIDTH_PX,
  TITLE_TEXT,
  type TextMetrics,
} from './pageMetrics';

function formatTextMetrics({ fontSizePx, lineHeightPx }: TextMetrics): string {
  return `font-size: ${fontSizePx}px; line-height: ${lineHeightPx}px;`;
}

const LIGHT_RULE = `${RULE_WIDTH_PX}px solid ${colors.borderStrong}`;
const DARK_RULE = `${RULE_WIDTH_PX}px solid ${colors.text}`;

/**
 * No rule sets a background, because iOS does not print backgrounds. Only iOS supports
 * `-webkit-touch-callout`; it takes its margins from the renderer's padding instead of `@page`.
 */
export const STYLESHEET: Html = {
  markup: `<style>
@supports not (-webkit-touch-callout: none) { @page { margin: ${PAPER.marginPt}pt; } }
* { box-sizing: border-box; margin: 0; }
body {
  width: ${CONTENT_WIDTH_PX}px;
  color: ${colors.text};
  font-family: Roboto, Helvetica, Arial, "Hiragino Sans", "Noto Sans CJK JP", sans-serif;
  ${formatTextMetrics(BODY_TEXT)}
  overflow-wrap: break-word;
  -webkit-text-size-adjust: none;
}
h1 { ${formatTextMetrics(TITLE_TEXT)} padding-bottom: ${HEADING_PADDING.bottomPx}px; }
h2 { ${formatTextMetrics(HEADING_TEXT)} }
h2 small { font-size: inherit; font-weight: normal; color: ${colors.textSecondary}; }
.heading { padding: ${HEADING_PADDING.topPx}px 0 ${HEADING_PADDING.bottomPx}px; }

.page + .page { page-break-before: always; }
header { display: flex; height: ${PAGE_HEADER_HEIGHT_PX}px; white-space: nowrap; color: ${colors.textSecondary}; }
header :first-child { flex: 1; overflow: hidden; text-overflow: ellipsis; margin-right: 2em; }

table { width: 100%; table-layout: fixed; border-spacing: 0; }
th, td { padding: 0 ${CELL_PADDING_PX}px; text-align: left; vertical-align: top; }
th { white-space: nowrap; }
td { white-space: pre-line; }
tr:first-child > * { padding-top: ${CELL_PADDING_PX}px; }
tr:last-child > * { padding-bottom: ${CELL_PADDING_PX}px; border-bottom: ${LIGHT_RULE}; }
tbody, figure { page-break-inside: avoid; }
.records, .summary { border-top: ${DARK_RULE}; border-top-width: ${2 * RULE_WIDTH_PX}px; }
.records thead th { border-bottom: ${DARK_RULE}; }

.value, .flagged, .ok, .ng { font-weight: bold; }
.muted { color: ${colors.textSecondary}; }
.flagged { color: ${colors.warning}; }
.ok, .ng { padding: 0 ${CELL_PADDING_PX}px; border: 2px solid transparent; white-space: nowrap; }
.ok { color: ${colors.ok}; }
.ng { color: ${colors.ng}; border-color: currentColor; }

figure { border-top: ${DARK_RULE}; }
figcaption { padding: ${CELL_PADDING_PX}px 0; }
img { display: block; max-width: 100%; margin: 0 auto; }
.unreadable { border: ${LIGHT_RULE}; border-style: dashed; font-weight: bold; text-align: center; }
</style>`,
};
