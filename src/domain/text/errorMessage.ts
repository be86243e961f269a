import { StorageFullError, UserFacingError } from '@/types/errors';

/** The text that the user sees when an action fails with `error`. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof StorageFullError) {
    return 'Storage full. Free some space, then try again.';
  }
  return error instanceof UserFacingError ? error.message : 'That did not work. Try again.';
}
