/** Subdirectories of the app's data directory. */
export const PHOTO_DIRECTORY = 'photos';
export const AUDIO_DIRECTORY = 'audio';
