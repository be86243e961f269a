import * as fs from '@dr.pogodin/react-native-fs';

import { StorageFullError } from '@/types/errors';
import type { FileStore } from '@/types/fileStore';

import { createDataDirectory } from './dataDirectory';
import {
  convertPathToUri,
  convertUriToPath,
  isTemporaryPath,
  resolveDataPath,
  resolveWritablePath,
} from './filePaths';
import { deleteMatchingTemporaryFiles } from './temporaryFiles';

const TEMPORARY_FILE_NAME_PATTERNS = [
  // The camera and the image picker on Android.
  /^VisionCamera_/,
  /^rn_image_picker_lib_temp_/,
  // A UUID: the camera and the image picker on iOS, and the recorder on both platforms.
  /^[\da-f-]{36}\.(jpe?g|png|gif|m4a)$/i,
];

async function deleteIfExists(absolutePath: string): Promise<void> {
  if (await fs.exists(absolutePath)) {
    await fs.unlink(absolutePath);
  }
}

/** Writes a staging file and renames it, so that `path` never holds partial content. */
async function storeFile(
  path: string,
  writeContent: (stagingPath: string) => Promise<void>,
): Promise<void> {
  const absolutePath = resolveWritablePath(path);
  const stagingPath = `${absolutePath}.partial`;
  try {
    await createDataDirectory();
    await fs.mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')));
    // iOS neither copies nor moves onto an existing file.
    await deleteIfExists(stagingPath);
    await writeContent(stagingPath);
    await deleteIfExists(absolutePath);
    await fs.moveFile(stagingPath, absolutePath);
  } catch (error) {
    await Promise.allSettled([deleteIfExists(stagingPath)]);
    // The cause cannot be identified: iOS reports every failed write as ENOENT.
    throw new StorageFullError(`failed to write ${path}: ${String(error)}`);
  }
}

export const fileStore: FileStore = {
  writeFile: (path, base64Data) =>
    storeFile(path, stagingPath => fs.writeFile(stagingPath, base64Data, 'base64')),

  async importFile(temporaryUri, path) {
    const sourcePath = convertUriToPath(temporaryUri);
    if (!(await fs.exists(sourcePath))) {
      throw new Error(`temporaryUri ${temporaryUri} does not exist`);
    }
    await storeFile(path, stagingPath => fs.copyFile(sourcePath, stagingPath));
  },

  deleteFile: async path => deleteIfExists(resolveWritablePath(path)),

  async deleteTemporaryFile(temporaryUri) {
    const absolutePath = convertUriToPath(temporaryUri);
    // Android's image picker can return the user's original, when a gallery gives it a file URI.
    if (isTemporaryPath(absolutePath)) {
      await deleteIfExists(absolutePath);
    }
  },

  deleteTemporaryFiles: () => deleteMatchingTemporaryFiles(TEMPORARY_FILE_NAME_PATTERNS),

  async listFiles(directory) {
    const absolutePath = resolveDataPath(directory);
    const entries = (await fs.exists(absolutePath)) ? await fs.readDir(absolutePath) : [];
    return entries.filter(entry => entry.isFile()).map(entry => `${directory}/${entry.name}`);
  },

  getFileUri: path => convertPathToUri(resolveDataPath(path)),
};
