import { MAX_TEMPLATE_ITEM_COUNT } from '@/constants/limits';
import type { TemplateFields } from '@/types/template';

import { hasLineBreak, isBlank, splitItemText } from './itemText';

/** The template editor's state. Its one item field edits the selected item, or else a new one. */
type TemplateDraft = TemplateFields & {
  newItemText: string;
  selectedIndex: number | null;
  /** The item to keep scrolled into view. */
  scrollTargetIndex: number | null;
};

export function createDraft({ name, items }: TemplateFields): TemplateDraft {
  return { name, items, newItemText: '', selectedIndex: null, scrollTargetIndex: null };
}

/** Every row, blank or not, followed by the lines that are typed but not yet added. */
export function listDraftItems({ items, newItemText }: TemplateDraft): string[] {
  return [...items, ...splitItemText(newItemText)];
}

/** The fields to store, without blank items. */
export function getDraftFields(draft: TemplateDraft): TemplateFields {
  const items = listDraftItems(draft).filter(item => !isBlank(item));
  return { name: draft.name.trim(), items: items.map(item => item.trim()) };
}

export function getFieldText({ items, selectedIndex, newItemText }: TemplateDraft): string {
  return selectedIndex === null ? newItemText : (items[selectedIndex] ?? '');
}

export function selectItem(draft: TemplateDraft, index: number | null): TemplateDraft {
  return { ...draft, selectedIndex: index, scrollTargetIndex: index };
}

export function removeItem(draft: TemplateDraft, index: number): TemplateDraft {
  const items = draft.items.filter((_item, itemIndex) => itemIndex !== index);
  return selectItem({ ...draft, items }, null);
}

/** Items beyond `MAX_TEMPLATE_ITEM_COUNT` are kept in `newItemText`. */
export function insertItems(
  draft: TemplateDraft,
  index: number,
  newItems: string[],
): TemplateDraft {
  const itemCount = draft.items.filter(item => !isBlank(item)).length;
  const insertedItems = newItems.slice(0, Math.max(0, MAX_TEMPLATE_ITEM_COUNT - itemCount));
  const leadingItems = [...draft.items.slice(0, index), ...insertedItems];
  return {
    ...draft,
    items: [...leadingItems, ...draft.items.slice(index)],
    newItemText: [...newItems.slice(insertedItems.length), draft.newItemText].join('\n').trim(),
    selectedIndex: null,
    scrollTargetIndex: insertedItems.length > 0 ? leadingItems.length - 1 : null,
  };
}

/** Replaces the selected item with its lines, or appends the lines of `newItemText`. */
export function submitFieldText(draft: TemplateDraft): TemplateDraft {
  const { selectedIndex } = draft;
  const newItems = splitItemText(getFieldText(draft));
  return selectedIndex === null
    ? insertItems({ ...draft, newItemText: '' }, draft.items.length, newItems)
    : insertItems(removeItem(draft, selectedIndex), selectedIndex, newItems);
}

/** Text with a line break, such as a pasted list, is submitted at once. */
export function setFieldText(draft: TemplateDraft, text: string): TemplateDraft {
  const { items, selectedIndex } = draft;
  const changedDraft =
    selectedIndex === null
      ? { ...draft, newItemText: text }
      : { ...draft, items: items.map((item, index) => (index === selectedIndex ? text : item)) };
  return hasLineBreak(text) ? submitFieldText(changedDraft) : changedDraft;
}

export function moveSelectedItem(draft: TemplateDraft, indexOffset: -1 | 1): TemplateDraft {
  const { selectedIndex } = draft;
  if (selectedIndex === null || draft.items[selectedIndex + indexOffset] === undefined) {
    return draft;
  }
  const items = [...draft.items];
  const movedItems = items.splice(selectedIndex, 1);
  items.splice(selectedIndex + indexOffset, 0, ...movedItems);
  return selectItem({ ...draft, items }, selectedIndex + indexOffset);
}
