import { TemporaryDirectoryPath } from '@dr.pogodin/react-native-fs';

import { DATA_DIRECTORY_PATH } from './dataDirectory';

/** `TemporaryDirectoryPath` has a trailing slash on iOS only. On Android it is the cache directory. */
export const TEMPORARY_DIRECTORY_PATH = TemporaryDirectoryPath.replace(/\/$/, '');

/** Whether `path` stays strictly below the directory that it is relative to. */
function isDescendantPath(path: string): boolean {
  return path.split('/').every(segment => !['', '.', '..'].includes(segment));
}

export function resolveDataPath(path: string): string {
  if (!isDescendantPath(path)) {
    throw new Error(`path must be below the data directory, received "${path}"`);
  }
  return `${DATA_DIRECTORY_PATH}/${path}`;
}

/** The top level holds the database and whole directories, and `unlink` is recursive. */
export function resolveWritablePath(path: string): string {
  if (!path.includes('/')) {
    throw new Error(`path must be in a subdirectory of the data directory, received "${path}"`);
  }
  return resolveDataPath(path);
}

export function convertPathToUri(absolutePath: string): string {
  return `file://${absolutePath.split('/').map(encodeURIComponent).join('/')}`;
}

/** The file system library strips the scheme of a URI but does not percent-decode it. */
export function convertUriToPath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

/** On iOS, /var is a symbolic link to /private/var, and the libraries return both forms. */
function removePrivatePrefix(absolutePath: string): string {
  return absolutePath.replace(/^\/private\//, '/');
}

export function isTemporaryPath(absolutePath: string): boolean {
  const prefix = `${removePrivatePrefix(TEMPORARY_DIRECTORY_PATH)}/`;
  const path = removePrivatePrefix(absolutePath);
  return path.startsWith(prefix) && isDescendantPath(path.slice(prefix.length));
}
