import { createSearchKey } from '@/domain/text/searchKey';

const LINE_BREAK = /[\r\n\u2028\u2029]/;
// A bullet or a list number. "-5 mm" and "1.5 m" match neither.
const LIST_MARKER = /^(?:[•・□☐]|[-*]\s|[\d０-９]{1,3}(?:[.)]\s|[．）](?![\d０-９])))\s*/;

export function isBlank(text: string): boolean {
  return createSearchKey(text) === '';
}

export function hasLineBreak(text: string): boolean {
  return LINE_BREAK.test(text);
}

/** Returns one item for each non-blank line of `text`, without its list marker. */
export function splitItemText(text: string): string[] {
  return text
    .split(LINE_BREAK)
    .map(line => line.trim().replace(LIST_MARKER, '').replace(/\t+/g, ' '))
    .filter(line => !isBlank(line));
}
