/** Counts code points after trimming, as the database's CHECK constraints do. */
export function countCharacters(text: string): number {
  return [...text.trim()].length;
}

/** Returns the message to show beside the field, or null when `text` is valid. */
export function validateLength(text: string, maxLength: number): string | null {
  return countCharacters(text) > maxLength ? `Use ${maxLength} characters or fewer` : null;
}
