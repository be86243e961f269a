import { createSearchKey } from '@/domain/text/searchKey';

const RESERVED_CHARACTERS = /[%|;,\n\r\u2028\u2029]/g;
const CONTROL_OR_SURROGATE = /[\p{Cc}\p{Cs}]/u;
const REPLACEMENT_CHARACTER = '\uFFFD';

/** SQLite ends a string at NUL, and UTF-8 cannot encode an unpaired surrogate. */
function isSupportedCharacter(character: string): boolean {
  return '\t\n\r'.includes(character) || !CONTROL_OR_SURROGATE.test(character);
}

/** Percent-escapes delimiters only, so that the text is readable in any camera app. */
export function escapePayloadText(text: string): string {
  return [...text]
    .map(character => (isSupportedCharacter(character) ? character : REPLACEMENT_CHARACTER))
    .join('')
    .replace(RESERVED_CHARACTERS, encodeURIComponent);
}

/** Returns null for a malformed escape, an unsupported character or blank text. */
export function parsePayloadText(escapedText: string): string | null {
  let text: string;
  try {
    text = decodeURIComponent(escapedText).trim();
  } catch {
    return null;
  }
  return [...text].every(isSupportedCharacter) && createSearchKey(text) !== '' ? text : null;
}
