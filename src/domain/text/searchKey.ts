// Soft hyphens, zero-width characters and bidirectional marks, which arrive in pasted text.
const INVISIBLE_CHARACTERS = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;
// These select a glyph of the preceding emoji or kanji, as in some Japanese surnames.
const VARIATION_SELECTORS = /[\uFE00-\uFE0F]|[\u{E0100}-\u{E01EF}]/gu;

/** Folds width and case, which SQLite's LIKE does for ASCII only. */
export function createSearchKey(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(VARIATION_SELECTORS, '')
    .replace(/\s+/g, ' ')
    .trim();
}

export function isSameText(a: string, b: string): boolean {
  return createSearchKey(a) === createSearchKey(b);
}

export function splitSearchWords(query: string): string[] {
  return createSearchKey(query)
    .split(' ')
    .filter(word => word !== '');
}

/** Keeps the items whose text contains every word of `query`. */
export function filterByQuery<Item>(
  items: Item[],
  query: string,
  getText: (item: Item) => string,
): Item[] {
  const words = splitSearchWords(query);
  return items.filter(item => words.every(word => createSearchKey(getText(item)).includes(word)));
}
