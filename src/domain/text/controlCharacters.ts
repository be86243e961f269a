/* eslint-disable no-control-regex -- These patterns exist to match control characters. */
const LINE_BREAKS = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/g;
const CONTROLS_EXCEPT_LINE_FEED = /[\u0000-\u0009\u000B-\u001F\u007F-\u009F]/g;

/**
 * Replaces each control character of pasted text with a space, since SQLite ends a string at NUL.
 * With `isMultiline`, a line break of any convention becomes "\n" instead.
 */
export function replaceControlCharacters(text: string, { isMultiline = false } = {}): string {
  return text
    .replace(LINE_BREAKS, isMultiline ? '\n' : ' ')
    .replace(CONTROLS_EXCEPT_LINE_FEED, ' ');
}
