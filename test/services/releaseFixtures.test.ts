import { migrateDatabase } from '@/database/migrateDatabase';
import { MIGRATIONS } from '@/database/migrations';
import { createMarkup } from '@/domain/photo/createMarkup';
import { decodeQrPayload } from '@/domain/report/qr/decodeQrPayload';
import { deleteSite } from '@/services/deleteSite';
import { loadPhotoImage } from '@/services/photo/loadPhotoImage';
import { savePhoto } from '@/services/photo/savePhoto';

import { version } from '../../package.json';
import { listFixtureNames, readAllRecords, readFixture } from '../release/releaseFixture';
import { mockImageFile } from '../support/images';
import { buildNewMeasurement } from '../support/records';
import { loadSnapshot, startFromSnapshot } from '../support/storageSnapshot';
import { createTestDatabase, FIRST_PAGE } from '../support/testStore';

const SELECT_SCHEMA = { sql: 'SELECT name, sql FROM sqlite_schema ORDER BY name' };

test('the current version has a fixture', () => {
  expect(listFixtureNames()).toContain(`release-${version}`);
});

describe.each(listFixtureNames())('the data of %s', fixtureName => {
  const fixture = readFixture(fixtureName);
  const { siteId, nextSequenceNumber, records, reportCode } = fixture.expected;
  let services;
  let recordStore;

  function loadStoredImage(path) {
    mockImageFile(services.fileStore.files.get(path));
    return loadPhotoImage(services.fileStore.getFileUri(path));
  }

  beforeEach(async () => {
    services = await startFromSnapshot(fixture);
    ({ recordStore } = services);
  });

  test('has the schema that the released migrations still create', async () => {
    const { database: releasedDatabase } = await loadSnapshot(fixture);
    const [{ user_version }] = await releasedDatabase.executeQuery({ sql: 'PRAGMA user_version' });
    const { database } = await createTestDatabase();

    await migrateDatabase(database, MIGRATIONS.slice(0, user_version));

    expect(await database.executeQuery(SELECT_SCHEMA)).toEqual(
      await releasedDatabase.executeQuery(SELECT_SCHEMA),
    );
  });

  test('keeps every record and file', async () => {
    expect(await readAllRecords(recordStore)).toMatchObject(records);
    expect(services.fileStore.files).toEqual(fixture.files);
    expect(new Set(await recordStore.listReferencedPaths())).toEqual(new Set(fixture.files.keys()));
  });

  test('has images that decode', async () => {
    for (const { originalPath, renderedPath, thumbnailPath, widthPx, heightPx } of records.photos) {
      for (const path of [originalPath, renderedPath, thumbnailPath]) {
        expect((await loadStoredImage(path)).originalSize).toEqual({ widthPx, heightPx });
      }
    }
  });

  test('is searchable by site name, tag and memo', async () => {
    expect(
      await recordStore.listMeasurements({ query: '山田 ﾀｲﾙ FLOOR 浴室' }, FIRST_PAGE),
    ).toMatchObject([{ siteId, sequenceNumber: 1 }]);
  });

  test('accepts a searchable measurement with the next number and an existing tag', async () => {
    await recordStore.createMeasurement(
      buildNewMeasurement(siteId, { tagLabels: ['ﾀｲﾙ'], memo: '玄関' }),
    );

    expect(await recordStore.listMeasurements({ query: 'タイル 玄関' }, FIRST_PAGE)).toMatchObject([
      { sequenceNumber: nextSequenceNumber, tagLabels: ['タイル'] },
    ]);
  });

  test('saves each photo again with the same markup and no new measurement', async () => {
    for (const photo of await recordStore.listPhotos(siteId)) {
      const source = { type: 'saved', photo };
      const { image } = await loadStoredImage(photo.originalPath);
      const markup = createMarkup(source, 'blue');
      await savePhoto(services, { source, image, geometry: photo, markup, phase: photo.phase });
    }

    expect(await readAllRecords(recordStore)).toMatchObject({
      measurements: records.measurements,
      photos: records.photos.map(({ guide, layers }) => ({
        guide,
        layers: layers.map(({ type }) => ({ type })),
      })),
    });
  });

  test('deletes a site with its rows and files', async () => {
    await deleteSite(services, siteId);

    expect(await recordStore.listMeasurements({ siteId }, FIRST_PAGE)).toEqual([]);
    expect(await recordStore.listPhotos(siteId)).toEqual([]);
    expect(await recordStore.listChecklists(siteId)).toEqual([]);
    expect(services.fileStore.files.size).toBe(0);
  });

  test('has a report code that decodes', () => {
    expect(decodeQrPayload(reportCode.text)).toMatchObject(reportCode.contents);
  });
});
