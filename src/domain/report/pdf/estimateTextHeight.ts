import { BODY_TEXT } from './pageMetrics';

/** A Latin word, which wraps as a whole, or any other single character. */
const TOKEN_PATTERN = /[!-~\u00A0-\u052F]+|./gu;

/** Close to Roboto and Helvetica, and wider on average. CJK characters are one em wide. */
const LATIN_WIDTHS_EM = Array.from({ length: 0x100 }, (_, code) => {
  const character = String.fromCharCode(code);
  if (/[\s!',./:;Iijl|·]/.test(character)) {
    return 0.29;
  }
  if (/["()frt°-]/.test(character)) {
    return 0.38;
  }
  if (/[%@MWmw]/.test(character)) {
    return 0.95;
  }
  return /[&A-ZÀ-Þ]/.test(character) ? 0.74 : 0.58;
});
const EMOJI_WIDTH_EM = 1.35;
const BOLD_WIDTH_RATIO = 1.05;

function estimateWidthEm(token: string): number {
  let widthEm = 0;
  for (const character of token) {
    widthEm +=
      character.length > 1 ? EMOJI_WIDTH_EM : (LATIN_WIDTHS_EM[character.charCodeAt(0)] ?? 1);
  }
  return widthEm;
}

function countWrappedLines(paragraph: string, lineWidthEm: number): number {
  let lineCount = 1;
  let usedEm = 0;
  for (const token of paragraph.match(TOKEN_PATTERN) ?? []) {
    const widthEm = estimateWidthEm(token);
    if (usedEm > 0 && usedEm + widthEm > lineWidthEm) {
      lineCount += 1;
      usedEm = 0;
    }
    // A word that is longer than a line breaks between its characters.
    const breakCount = Math.ceil(widthEm / lineWidthEm) - 1;
    lineCount += breakCount;
    usedEm += widthEm - breakCount * lineWidthEm;
  }
  return lineCount;
}

/** The height of `text` wrapped at `widthPx`. An estimate, because the font is the phone's. */
export function estimateTextHeightPx(text: string, widthPx: number, metrics = BODY_TEXT): number {
  const lineWidthEm = widthPx / metrics.fontSizePx / (metrics.isBold ? BOLD_WIDTH_RATIO : 1);
  const lineCount = text
    .split('\n')
    .reduce((sum, line) => sum + countWrappedLines(line, lineWidthEm), 0);
  return lineCount * metrics.lineHeightPx;
}
