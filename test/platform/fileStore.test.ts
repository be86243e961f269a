import { createFakeNativeFileSystem } from './support/fakeNativeFileSystem';
import { loadAdapter, PLATFORMS } from './support/loadAdapter';

const TEMPORARY_PATHS = {
  android: '/data/user/0/app.shinzumi/cache',
  ios: '/var/mobile/Containers/Data/Application/5C1E/tmp',
};
/** As named by the camera, the image picker and the audio adapter. */
const TEMPORARY_FILE_NAMES = {
  android: [
    'VisionCamera_5127743092218841.jpg',
    'rn_image_picker_lib_temp_0b0e6c52-8f0a-4c3e-9a41-5d2f7e1c6b90.webp',
    '7d444840-9dc0-41d1-b245-5ffdce74fad2.m4a',
  ],
  ios: [
    'E621E1F8-C36C-495A-93FC-0C247A3E6E5F.jpeg',
    '0B0E6C52-8F0A-4C3E-9A41-5D2F7E1C6B90.jpg',
    '0B0E6C52-8F0A-4C3E-9A41-5D2F7E1C6B90.png',
    '7d444840-9dc0-41d1-b245-5ffdce74fad2.m4a',
  ],
};
const STORAGE_FULL = { name: 'StorageFullError' };

function setUpFileStore(platform) {
  const { nativeModule, ...fileSystem } = createFakeNativeFileSystem(platform);
  const fileStore = loadAdapter('fileStore', platform, { ReactNativeFs: nativeModule });
  return { ...fileSystem, fileStore };
}

describe.each(PLATFORMS)('fileStore on %s', platform => {
  const temporaryPath = TEMPORARY_PATHS[platform];

  test('writes into a data directory that is excluded from backup', async () => {
    const { fileStore, files, directories, dataPath } = setUpFileStore(platform);

    await fileStore.writeFile('photos/a.png', 'AAAA');

    expect([...files]).toEqual([[`${dataPath}/photos/a.png`, 'AAAA']]);
    expect(directories.get(dataPath)).toEqual({ NSURLIsExcludedFromBackupKey: true });
  });

  test('keeps the previous content and no partial file when storage is full', async () => {
    const { fileStore, files, disk } = setUpFileStore(platform);
    files.set(`${temporaryPath}/b.jpg`, 'BBBB');
    await fileStore.writeFile('photos/a.png', 'AAAA');
    const expectedFiles = [...files];
    disk.isFull = true;

    await expect(fileStore.writeFile('photos/a.png', 'CCCC')).rejects.toMatchObject(STORAGE_FULL);
    await expect(
      fileStore.importFile(`file://${temporaryPath}/b.jpg`, 'photos/b.jpg'),
    ).rejects.toMatchObject(STORAGE_FULL);

    expect([...files]).toEqual(expectedFiles);
  });

  test('imports a percent-encoded URI', async () => {
    const { fileStore, files, dataPath } = setUpFileStore(platform);
    files.set(`${temporaryPath}/柱 1.jpg`, 'AAAA');

    await fileStore.importFile(`file://${temporaryPath}/%E6%9F%B1%201.jpg`, 'photos/a.jpg');

    expect(files.get(`${dataPath}/photos/a.jpg`)).toBe('AAAA');
  });

  test('repeats an import to the same path, as a retried save does', async () => {
    const { fileStore, files } = setUpFileStore(platform);
    files.set(`${temporaryPath}/a.jpg`, 'AAAA');

    await fileStore.importFile(`file://${temporaryPath}/a.jpg`, 'photos/a.jpg');
    await fileStore.importFile(`file://${temporaryPath}/a.jpg`, 'photos/a.jpg');

    expect(await fileStore.listFiles('photos')).toEqual(['photos/a.jpg']);
  });

  test('does not report a missing source as full storage', async () => {
    const { fileStore } = setUpFileStore(platform);

    await expect(
      fileStore.importFile(`file://${temporaryPath}/a.jpg`, 'photos/a.jpg'),
    ).rejects.toMatchObject({ name: 'Error', message: expect.stringContaining('does not exist') });
  });

  test('lists files but not subdirectories', async () => {
    const { fileStore } = setUpFileStore(platform);
    await fileStore.writeFile('photos/a.png', 'AAAA');
    await fileStore.writeFile('photos/nested/b.png', 'BBBB');

    expect(await fileStore.listFiles('photos')).toEqual(['photos/a.png']);
  });

  test('lists a missing directory as empty', async () => {
    expect(await setUpFileStore(platform).fileStore.listFiles('audio')).toEqual([]);
  });

  test('deletes a file idempotently', async () => {
    const { fileStore, files } = setUpFileStore(platform);
    await fileStore.writeFile('photos/a.png', 'AAAA');

    await fileStore.deleteFile('photos/a.png');
    await fileStore.deleteFile('photos/a.png');

    expect(files.size).toBe(0);
  });

  test.each(['', 'photos', 'photos/', 'shinzumi.sqlite', 'photos/../shinzumi.sqlite'])(
    'refuses to delete the path "%s"',
    async path => {
      const { fileStore } = setUpFileStore(platform);

      await expect(fileStore.deleteFile(path)).rejects.toThrow('path must be');
    },
  );

  test('deletes a temporary file idempotently', async () => {
    const { fileStore, files } = setUpFileStore(platform);
    files.set(`${temporaryPath}/a.jpg`, 'AAAA');

    await fileStore.deleteTemporaryFile(`file://${temporaryPath}/a.jpg`);
    await fileStore.deleteTemporaryFile(`file://${temporaryPath}/a.jpg`);

    expect(files.size).toBe(0);
  });

  test('deletes nothing outside the temporary directory as a temporary file', async () => {
    const { fileStore, files, dataPath } = setUpFileStore(platform);
    const paths = [
      '/storage/emulated/0/DCIM/a.jpg',
      `${dataPath}/photos/a.jpg`,
      `${temporaryPath}/../a.jpg`,
      `${temporaryPath}2/a.jpg`,
      `${temporaryPath}/`,
    ];

    for (const path of paths) {
      files.set(path, 'AAAA');
      await fileStore.deleteTemporaryFile(`file://${path}`);
    }

    expect([...files.keys()]).toEqual(paths);
  });

  test("deletes the libraries' temporary files and no other file", async () => {
    const { fileStore, files, temporaryDirectoryPath } = setUpFileStore(platform);
    await fileStore.writeFile('photos/7d444840-9dc0-41d1-b245-5ffdce74fad2.jpg', 'AAAA');
    files.set(`${temporaryDirectoryPath}/com.android.opengl.shaders_cache`, 'AAAA');
    const expectedPaths = [...files.keys()];
    for (const name of TEMPORARY_FILE_NAMES[platform]) {
      files.set(`${temporaryDirectoryPath}/${name}`, 'AAAA');
    }

    await fileStore.deleteTemporaryFiles();

    expect([...files.keys()]).toEqual(expectedPaths);
  });

  test('percent-encodes file URIs', () => {
    const { fileStore, dataPath } = setUpFileStore(platform);

    expect(fileStore.getFileUri('photos/柱 #1.png')).toBe(
      `file://${dataPath}/photos/%E6%9F%B1%20%231.png`,
    );
  });
});

test('fileStore on ios deletes a temporary file under /private/var', async () => {
  const { fileStore, files } = setUpFileStore('ios');
  const path = `/private${TEMPORARY_PATHS.ios}/a.jpg`;
  files.set(path, 'AAAA');

  await fileStore.deleteTemporaryFile(`file://${path}`);

  expect(files.size).toBe(0);
});
