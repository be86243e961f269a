const MAX_LINE_COUNT = 20;

/** Keeps a row shorter than a page: text of too many lines is printed with "¶" at each break. */
export function limitLineBreaks(text: string): string {
  const lines = text.split(/\s*[\r\n]\s*/);
  return lines.join(lines.length > MAX_LINE_COUNT ? ' ¶ ' : '\n');
}
