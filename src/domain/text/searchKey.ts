// Zero-width space, word joiner and byte order mark, which arrive invisibly in pasted text.
const INVISIBLE_CHARACTERS = /[\u200B\u2060\uFEFF]/g;

/** Folds width and case, which SQLite's LIKE does for ASCII only. */
export function createSearchKey(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(INVISIBLE_CHARACTERS, '')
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
