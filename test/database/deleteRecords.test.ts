import { deleteAllData } from '@/services/deleteAllData';
import { deleteMeasurement } from '@/services/deleteMeasurement';
import { deletePhoto } from '@/services/deletePhoto';
import { deleteSite } from '@/services/deleteSite';
import { StorageFullError } from '@/types/errors';

import { exportDatabaseFile } from '../../dev/services/sqlJsDatabase';
import { createFakeFileStore } from '../support/fakeFileStore';
import { createPopulatedSite, readTables } from '../support/populatedSite';
import { buildNewMeasurement } from '../support/records';
import { createTestStore, FIRST_PAGE } from '../support/testStore';

let services;
let recordStore;
let site;

const listPaths = () => [...services.fileStore.files.keys()];
const listMeasurements = () => recordStore.listMeasurements({}, FIRST_PAGE);
const readStorage = async () => ({ ...(await readTables(services.database)), paths: listPaths() });

beforeEach(async () => {
  services = {
    ...(await createTestStore()),
    fileStore: createFakeFileStore(),
    pdfRenderer: { deleteExports: jest.fn(async () => {}) },
  };
  ({ recordStore } = services);
  site = await createPopulatedSite(services, 'Tanaka house');
});

test('deleting a site removes exactly its rows and files', async () => {
  const expectedStorage = await readStorage();
  const otherSite = await createPopulatedSite(services, 'Sato flat');
  const { tag, checklist_template } = await readStorage();

  await deleteSite(services, otherSite.siteId);

  expect(await readStorage()).toEqual({ ...expectedStorage, tag, checklist_template });
});

test('deleting a measurement removes its voice memo and no other file', async () => {
  for (const measurement of await listMeasurements()) {
    await deleteMeasurement(services, measurement);
  }

  expect(await listMeasurements()).toEqual([]);
  expect(listPaths()).toEqual(site.photoPaths);
});

test('the number of a deleted measurement is not reissued, even after a late undo', async () => {
  const [newest] = await listMeasurements();
  await deleteMeasurement(services, newest);
  await recordStore.undoMeasurement(newest.id);

  expect(await recordStore.createMeasurement(buildNewMeasurement(site.siteId))).toMatchObject({
    sequenceNumber: 3,
  });
});

test('deleting a photo keeps the measurement and the checklist item that linked to it', async () => {
  const [linked, unlinked] = await listMeasurements();

  await deletePhoto(services, site.photo);

  expect(await listMeasurements()).toEqual([{ ...linked, photoId: null }, unlinked]);
  expect(await recordStore.getChecklist(site.checklistId)).toMatchObject({
    items: [{ state: 'OK', photoId: null }],
  });
  expect(listPaths()).toEqual([site.measurement.audioPath]);
});

test.each([
  ['measurement', () => deleteMeasurement(services, site.measurement)],
  ['photo', () => deletePhoto(services, site.photo)],
  ['checklist', () => recordStore.deleteChecklist(site.checklistId)],
])("deleting a %s updates its site's last activity", async (_recordType, runDeletion) => {
  const earlierTime = '2020-01-01T00:00:00.000Z';
  services.sqlite.run('UPDATE site SET updated_at = ?', [earlierTime]);

  await runDeletion();

  const { updatedAt } = await recordStore.getSite(site.siteId);
  expect(Date.parse(updatedAt)).toBeGreaterThan(Date.parse(earlierTime));
});

test('deleting a tag removes only its links', async () => {
  await recordStore.updateMeasurementNotes({ ...site.measurement, tagLabels: ['roof', 'posts'] });
  const [untagged, tagged] = await listMeasurements();
  const [postsTag, roofTag] = await recordStore.listTagUsage();

  await recordStore.deleteTag(roofTag.id);

  expect(await listMeasurements()).toEqual([untagged, { ...tagged, tagLabels: ['posts'] }]);
  expect(await recordStore.listTagUsage()).toEqual([postsTag]);
});

test.each([
  ['a site', () => deleteSite(services, site.siteId)],
  ['a measurement', () => deleteMeasurement(services, site.measurement)],
  ['all data', () => deleteAllData(services)],
])('a failure to delete %s keeps every row and file', async (_description, runDeletion) => {
  const expectedStorage = await readStorage();
  services.disk.isFull = true;

  await expect(runDeletion()).rejects.toThrow(StorageFullError);

  expect(await readStorage()).toEqual(expectedStorage);
});

test('a cascade needs no temporary directory', async () => {
  expect(await services.database.executeQuery({ sql: 'PRAGMA temp_store' })).toEqual([
    { temp_store: 2 },
  ]);
});

describe('deleteAllData', () => {
  test('leaves no row and no file, referenced or not', async () => {
    await services.fileStore.writeFile('photos/unreferenced.jpg.partial', 'AAAA');
    await recordStore.updateSettings({ thresholdDeg: 2 });
    await recordStore.saveCalibration({
      placement: 'faceUp',
      method: 'zero',
      offset: { xDeg: 1, yDeg: 0, angleDeg: 0 },
      setAt: '2027-01-07T00:00:00.000Z',
    });

    expect(await deleteAllData(services)).toEqual({ isComplete: true });

    expect(Object.values(await readStorage()).flat()).toEqual([]);
    expect(services.pdfRenderer.deleteExports).toHaveBeenCalled();
  });

  test('deletes the temporary files that a terminated run left', async () => {
    services.fileStore.temporaryFiles.set('file:///tmp/capture.jpg', Buffer.from('AAAA'));

    await deleteAllData(services);

    expect(services.fileStore.temporaryFiles.size).toBe(0);
  });

  test('reports a temporary file that remains', async () => {
    jest.spyOn(services.fileStore, 'deleteTemporaryFiles').mockRejectedValue(new Error('EBUSY'));

    expect(await deleteAllData(services)).toEqual({ isComplete: false });
  });

  test('leaves no text in the database file, including text deleted earlier', async () => {
    const listStoredWords = () => {
      const fileBytes = Buffer.from(exportDatabaseFile(services.sqlite));
      return ['Tanaka', 'foreman', 'ridge', 'Doors', 'gate code'].filter(word =>
        fileBytes.includes(word),
      );
    };
    const siteId = await recordStore.createSite({ name: 'Sato flat', note: '' });
    for (let index = 0; index < 50; index += 1) {
      await recordStore.createMeasurement(
        buildNewMeasurement(siteId, { memo: 'gate code '.repeat(40) }),
      );
    }
    await deleteSite(services, siteId);
    expect(listStoredWords()).toHaveLength(5);

    await deleteAllData(services);

    expect(listStoredWords()).toEqual([]);
  });

  test('reports a file that remains, and still deletes the others', async () => {
    jest.spyOn(services.fileStore, 'deleteFile').mockRejectedValueOnce(new Error('EBUSY'));

    expect(await deleteAllData(services)).toEqual({ isComplete: false });
    expect(listPaths()).toHaveLength(1);
  });
});
