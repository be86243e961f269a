import { deleteAllData } from '@/services/deleteAllData';
import { prepareStorage } from '@/services/prepareStorage';

import { createFakeServices } from '../support/fakeServices';
import { buildNewMeasurement, buildPhotoChange } from '../support/records';
import { createTestStore } from '../support/testStore';

let services;

function createFiles(paths) {
  return Promise.all(paths.map(path => services.fileStore.writeFile(path, 'AAAA')));
}

function createSite() {
  return services.recordStore.createSite({ name: 'Tanaka house', note: '' });
}

beforeEach(async () => {
  services = await createFakeServices();
  await prepareStorage(services);
});

test('only unreferenced photo and audio files are deleted', async () => {
  const siteId = await createSite();
  const change = buildPhotoChange(siteId);
  await services.recordStore.savePhoto(change);
  await services.recordStore.createMeasurement(
    buildNewMeasurement(siteId, { audioPath: 'audio/memo.m4a' }),
  );
  const { originalPath, renderedPath, thumbnailPath } = change.photo;
  const expectedPaths = [
    originalPath,
    renderedPath,
    thumbnailPath,
    'audio/memo.m4a',
    'records.sqlite',
  ];
  await createFiles([...expectedPaths, 'photos/unreferenced.png', 'audio/unreferenced.m4a']);

  await prepareStorage(services);

  expect([...services.fileStore.files.keys()]).toEqual(expectedPaths);
});

describe('after the database file is lost', () => {
  const EARLIER_PATHS = ['photos/earlier.jpg', 'audio/earlier.m4a'];

  beforeEach(async () => {
    await createFiles(EARLIER_PATHS);
    Object.assign(services, await createTestStore());
    await prepareStorage(services);
  });

  test('the empty database deletes no file', () => {
    expect([...services.fileStore.files.keys()]).toEqual(EARLIER_PATHS);
  });

  test('a later start with a new site deletes no file', async () => {
    await createSite();

    await prepareStorage(services);

    expect([...services.fileStore.files.keys()]).toEqual(EARLIER_PATHS);
  });

  test('clean-up resumes after all data is deleted', async () => {
    await deleteAllData(services);
    await prepareStorage(services);
    await createFiles(['photos/unreferenced.png']);

    await prepareStorage(services);

    expect(services.fileStore.files.size).toBe(0);
  });
});

test('a failed reference query deletes no file and does not block start-up', async () => {
  await createSite();
  await createFiles(['photos/a.png']);
  jest
    .spyOn(services.recordStore, 'listReferencedPaths')
    .mockRejectedValue(new Error('disk I/O error'));

  await prepareStorage(services);

  expect(services.fileStore.files.size).toBe(1);
});
