export class StorageFullError extends Error {
  override name = 'StorageFullError';
}

/** The stored schema version is higher than the last migration of this release. */
export class DatabaseTooNewError extends Error {
  override name = 'DatabaseTooNewError';
}

/** An error whose `message` is written for the user and is shown unchanged. */
export class UserFacingError extends Error {
  override name = 'UserFacingError';
}

/** Points to the fields' own messages, which may be scrolled out of view. */
export class InvalidFormError extends UserFacingError {
  constructor() {
    super('Not saved. Check the fields marked in red.');
  }
}
