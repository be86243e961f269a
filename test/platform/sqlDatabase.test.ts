import { createRecordStore } from '@/database/createRecordStore';
import { StorageFullError } from '@/types/errors';

import { buildLevelResult, buildNewMeasurement } from '../support/records';
import { createFakeNativeFileSystem } from './support/fakeNativeFileSystem';
import { createFakeNativeSqlite } from './support/fakeNativeSqlite';
import { loadAdapter, PLATFORMS } from './support/loadAdapter';

const SELECT_ONE = { sql: 'SELECT 1 AS value' };

async function setUpDatabase(platform) {
  const fileSystem = createFakeNativeFileSystem(platform);
  const { hybridObject, disk } = await createFakeNativeSqlite();
  jest.doMock('react-native-nitro-modules', () => ({
    NitroModules: { createHybridObject: () => hybridObject },
  }));
  const loadDatabase = () =>
    loadAdapter('sqlDatabase', platform, { ReactNativeFs: fileSystem.nativeModule });
  return { database: loadDatabase(), loadDatabase, hybridObject, disk, fileSystem };
}

describe.each(PLATFORMS)('sqlDatabase on %s', platform => {
  test('migrates the schema and stores a measurement', async () => {
    const recordStore = createRecordStore((await setUpDatabase(platform)).database);
    await recordStore.openDatabase();
    const siteId = await recordStore.createSite({ name: '山田邸', note: '' });

    const measurement = await recordStore.createMeasurement(buildNewMeasurement(siteId));

    expect(measurement).toMatchObject({ ...buildLevelResult(), siteName: '山田邸', photoId: null });
  });

  test('opens one connection, on first use', async () => {
    const { database, hybridObject } = await setUpDatabase(platform);
    expect(hybridObject.open).not.toHaveBeenCalled();

    await Promise.all([database.executeQuery(SELECT_ONE), database.executeQuery(SELECT_ONE)]);

    expect(hybridObject.open).toHaveBeenCalledTimes(1);
  });

  test('keeps the file in the data directory, which is excluded from backup', async () => {
    const { database, hybridObject, fileSystem } = await setUpDatabase(platform);

    await database.executeQuery(SELECT_ONE);

    expect(hybridObject.open).toHaveBeenCalledWith('shinzumi.sqlite', 'data');
    expect([...fileSystem.directories]).toEqual([
      [fileSystem.temporaryDirectoryPath, {}],
      [fileSystem.dataPath, { NSURLIsExcludedFromBackupKey: true }],
    ]);
  });

  test('does not open until the data directory can be created', async () => {
    const { database, hybridObject, fileSystem } = await setUpDatabase(platform);
    fileSystem.disk.isFull = true;
    await expect(database.executeQuery(SELECT_ONE)).rejects.toThrow('could not be created');
    expect(hybridObject.open).not.toHaveBeenCalled();

    fileSystem.disk.isFull = false;

    expect(await database.executeQuery(SELECT_ONE)).toEqual([{ value: 1 }]);
  });

  test('retries a failed open', async () => {
    const { database, hybridObject } = await setUpDatabase(platform);
    hybridObject.open.mockImplementationOnce(() => {
      throw new Error(
        '[NativeNitroSQLiteException][DatabaseCannotBeOpened] unable to open database file',
      );
    });

    await expect(database.executeQuery(SELECT_ONE)).rejects.toThrow('unable to open database file');
    expect(await database.executeQuery(SELECT_ONE)).toEqual([{ value: 1 }]);
  });

  test('replaces the native connection of a previous JavaScript runtime', async () => {
    const { database, loadDatabase } = await setUpDatabase(platform);
    await database.executeQuery(SELECT_ONE);

    expect(await loadDatabase().executeQuery(SELECT_ONE)).toEqual([{ value: 1 }]);
  });

  test('runs a batch command whose params are empty', async () => {
    const { database } = await setUpDatabase(platform);

    await database.executeBatch([{ sql: 'CREATE TABLE sample AS SELECT 1 AS value', params: [] }]);

    expect(await database.executeQuery({ sql: 'SELECT * FROM sample' })).toEqual([{ value: 1 }]);
  });

  test('preserves the message that identifies SQLITE_FULL', async () => {
    const { database, disk } = await setUpDatabase(platform);
    const recordStore = createRecordStore(database);
    await recordStore.openDatabase();
    disk.isFull = true;

    await expect(recordStore.createSite({ name: 'A', note: '' })).rejects.toThrow(StorageFullError);
  });
});
