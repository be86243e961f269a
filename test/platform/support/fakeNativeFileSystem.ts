import { basename, dirname, resolve } from 'node:path/posix';

const IOS_CONTAINER_PATH = '/var/mobile/Containers/Data/Application/5C1E';

const CONSTANTS = {
  android: {
    DocumentDirectoryPath: '/data/user/0/app.shinzumi/files',
    TemporaryDirectoryPath: '/data/user/0/app.shinzumi/cache',
    FileTypeRegular: '0',
    FileTypeDirectory: '1',
  },
  ios: {
    DocumentDirectoryPath: `${IOS_CONTAINER_PATH}/Documents`,
    TemporaryDirectoryPath: `/private${IOS_CONTAINER_PATH}/tmp/`,
    FileTypeRegular: 'NSURLFileResourceTypeRegular',
    FileTypeDirectory: 'NSURLFileResourceTypeDirectory',
  },
};

/** The native module of react-native-fs, as in ReactNativeFsModule.kt and ReactNativeFs.mm. */
export function createFakeNativeFileSystem(platform) {
  const constants = CONSTANTS[platform];
  const temporaryDirectoryPath = resolve(constants.TemporaryDirectoryPath);
  const disk = { isFull: false };
  /** Base64 content by absolute path. */
  const files = new Map();
  /** The options of `mkdir` by absolute path. */
  const directories = new Map([[temporaryDirectoryPath, {}]]);

  async function writeFile(path, base64Data) {
    if (!directories.has(dirname(path)) || (disk.isFull && platform === 'ios')) {
      throw new Error(`ENOENT: no such file or directory, open '${path}'`);
    }
    files.set(path, disk.isFull ? base64Data.slice(0, 2) : base64Data);
    if (disk.isFull) {
      throw new Error('write failed: ENOSPC (No space left on device)');
    }
  }

  async function copyFile(sourcePath, path) {
    if (platform === 'ios' && files.has(path)) {
      throw new Error('an item with the same name already exists');
    }
    await writeFile(path, files.get(sourcePath));
  }

  const nativeModule = {
    getConstants: () => constants,
    exists: async path => files.has(path) || directories.has(path),
    writeFile,
    copyFile,
    async moveFile(sourcePath, path) {
      await copyFile(sourcePath, path);
      files.delete(sourcePath);
    },
    async mkdir(path, options) {
      if (disk.isFull && !directories.has(path)) {
        throw new Error('Directory could not be created');
      }
      directories.set(path, { ...directories.get(path), ...options });
    },
    async unlink(path) {
      if (!files.delete(path) && !directories.delete(path)) {
        throw new Error('File does not exist');
      }
    },
    async readDir(directory) {
      if (!directories.has(directory)) {
        throw new Error('Folder does not exist');
      }
      return [...files.keys(), ...directories.keys()]
        .filter(path => dirname(path) === directory)
        .map(path => ({
          name: basename(path),
          path: platform === 'ios' ? `/private${path}` : path,
          type: files.has(path) ? constants.FileTypeRegular : constants.FileTypeDirectory,
        }));
    },
  };

  const dataPath = `${constants.DocumentDirectoryPath}/data`;
  return { nativeModule, disk, files, directories, dataPath, temporaryDirectoryPath };
}
