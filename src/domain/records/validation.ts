import { MAX_LENGTH } from '@/constants/limits';
import { createSearchKey } from '@/domain/text/searchKey';
import { validateLength } from '@/domain/text/textLength';

// Each function returns the message to show beside the field, or null when the input is valid.

export function validateSiteName(name: string): string | null {
  return createSearchKey(name) === ''
    ? 'Enter a site name'
    : validateLength(name, MAX_LENGTH.siteName);
}
