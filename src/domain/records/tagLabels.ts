import { MAX_LENGTH } from '@/constants/limits';
import { createSearchKey, isSameText } from '@/domain/text/searchKey';
import { validateLength } from '@/domain/text/textLength';

/** Splits typed text at Latin and Japanese commas. */
function splitTagText(tagText: string): string[] {
  return tagText
    .split(/[,，、､]/)
    .map(label => label.trim())
    .filter(label => createSearchKey(label) !== '');
}

/** Returns the message to show beside the field, or null when every typed label is valid. */
export function validateTagText(tagText: string): string | null {
  const messages = splitTagText(tagText).map(label => validateLength(label, MAX_LENGTH.tagLabel));
  return messages.find(message => message !== null) ?? null;
}

/** Keeps the first spelling of each label. */
function removeDuplicateLabels(labels: string[]): string[] {
  return labels.filter(
    (label, index) => labels.findIndex(other => isSameText(label, other)) === index,
  );
}

export function appendTagText(labels: string[], tagText: string): string[] {
  return removeDuplicateLabels([...labels, ...splitTagText(tagText)]);
}
