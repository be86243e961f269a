/** A4. */
export const PAPER = { widthPt: 595, heightPt: 842, marginPt: 36 } as const;

/** The area inside the margins is 697 × 1,026 CSS pixels. WebKit scales this width to fit it. */
export const CONTENT_WIDTH_PX = 696;
export const PAGE_HEADER_HEIGHT_PX = 28;
/** The height below the page header, less a tolerance of two lines. */
export const CONTENT_HEIGHT_PX = 968;

export type TextMetrics = { fontSizePx: number; lineHeightPx: number; isBold?: boolean };

export const BODY_TEXT: TextMetrics = { fontSizePx: 11, lineHeightPx: 15 };
export const HEADING_TEXT: TextMetrics = { fontSizePx: 15, lineHeightPx: 20, isBold: true };
export const TITLE_TEXT: TextMetrics = { fontSizePx: 26, lineHeightPx: 40, isBold: true };

export const CELL_PADDING_PX = 4;
export const RULE_WIDTH_PX = 1;
export const HEADING_PADDING = { topPx: 16, bottomPx: 6 } as const;
