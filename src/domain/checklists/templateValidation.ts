import { MAX_LENGTH, MAX_TEMPLATE_ITEM_COUNT } from '@/constants/limits';
import { validateLength } from '@/domain/text/textLength';

import { isBlank } from './itemText';

// Each function returns the message to show beside the field, or null when the input is valid.

export function validateTemplateName(name: string): string | null {
  return isBlank(name) ? 'Enter a template name' : validateLength(name, MAX_LENGTH.templateName);
}

export function validateTemplateItem(item: string): string | null {
  return validateLength(item, MAX_LENGTH.templateItem);
}

export function validateTemplateItems(items: string[]): string | null {
  const itemCount = items.filter(item => !isBlank(item)).length;
  if (itemCount === 0) {
    return 'Add at least one item';
  }
  const excessCount = itemCount - MAX_TEMPLATE_ITEM_COUNT;
  if (excessCount > 0) {
    return `A template holds ${MAX_TEMPLATE_ITEM_COUNT} items. Remove ${excessCount}.`;
  }
  const invalidIndex = items.findIndex(item => validateTemplateItem(item) !== null);
  return invalidIndex === -1
    ? null
    : `Shorten item ${invalidIndex + 1} to ${MAX_LENGTH.templateItem} characters`;
}
