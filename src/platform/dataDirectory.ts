import { DocumentDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';

/** The subdirectory of the app's documents directory that holds the database and every file. */
export const DATA_DIRECTORY_NAME = 'data';
export const DATA_DIRECTORY_PATH = `${DocumentDirectoryPath}/${DATA_DIRECTORY_NAME}`;

/** Resolves also when the directory exists. On Android, the manifest disables backup. */
export function createDataDirectory(): Promise<void> {
  return mkdir(DATA_DIRECTORY_PATH, { NSURLIsExcludedFromBackupKey: true });
}
