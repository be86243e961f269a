import { StorageFullError } from '@/types/errors';

import { buildItemTexts, createSampleChecklist } from '../support/checklists';
import { buildPhotoChange } from '../support/records';
import { createTestStore } from '../support/testStore';

let recordStore;
let disk;
let siteId;
let templateId;
let checklistId;
let itemId;

const getChecklist = () => recordStore.getChecklist(checklistId);
const getFirstItem = async () => (await getChecklist()).items[0];
const updateItem = change => recordStore.updateChecklistItem({ id: itemId, ...change });

beforeEach(async () => {
  ({ recordStore, disk } = await createTestStore());
  ({ siteId, templateId, checklistId } = await createSampleChecklist(recordStore));
  itemId = (await getFirstItem()).id;
});

afterEach(() => jest.useRealTimers());

test('a checklist copies 100 items in order, with their text unchanged', async () => {
  const items = [`'); DROP TABLE site; -- "\\" <b>𠮷`, '["json"]', ...buildItemTexts(98)];
  templateId = await recordStore.createTemplate({ name: 'Handover', items });
  checklistId = await recordStore.startChecklist({ siteId, templateId });

  expect((await getChecklist()).items).toMatchObject(
    items.map((text, order) => ({ text, order, state: 'unset', note: '', photoId: null })),
  );
});

test('a site lists only its own checklists, newest first', async () => {
  await createSampleChecklist(recordStore);
  const newerId = await recordStore.startChecklist({ siteId, templateId });

  expect(await recordStore.listChecklists(siteId)).toMatchObject([
    { id: newerId },
    { id: checklistId },
  ]);
});

test('templates are sorted by name, ignoring case', async () => {
  await recordStore.createTemplate({ name: ' doors ', items: ['a'] });

  expect(await recordStore.listTemplates()).toMatchObject([{ name: 'doors' }, { name: 'Frame' }]);
});

test('updating a template leaves a started checklist unchanged', async () => {
  const expectedChecklist = await getChecklist();
  await recordStore.updateTemplate({ id: templateId, name: 'Roof', items: ['Ridge'] });

  expect(await getChecklist()).toEqual(expectedChecklist);
});

test('deleting a template clears only the reference to it', async () => {
  const expectedChecklist = { ...(await getChecklist()), templateId: null };
  await recordStore.deleteTemplate(templateId);

  expect(await getChecklist()).toEqual(expectedChecklist);
});

test('a checklist cannot start from an unknown template', async () => {
  await expect(recordStore.startChecklist({ siteId, templateId: 'unknown' })).rejects.toThrow(
    'templateId unknown matches no template',
  );
});

test('concurrent updates of different fields are both stored', async () => {
  await Promise.all([updateItem({ state: 'NG' }), updateItem({ note: ' 4 mm low ' })]);

  expect(await getFirstItem()).toMatchObject({ state: 'NG', note: '4 mm low' });
});

test('deleting a linked photo keeps the item', async () => {
  await recordStore.savePhoto(buildPhotoChange(siteId));
  await updateItem({ state: 'NG', note: 'low', photoId: 'photo-1' });
  await recordStore.deletePhoto('photo-1');

  expect(await getFirstItem()).toMatchObject({ state: 'NG', note: 'low', photoId: null });
});

test('deleting a checklist keeps its template and its linked photo', async () => {
  await recordStore.savePhoto(buildPhotoChange(siteId));
  await updateItem({ photoId: 'photo-1' });
  await recordStore.deleteChecklist(checklistId);

  expect(await recordStore.getSite(siteId)).toMatchObject({ checklistCount: 0, photoCount: 1 });
  expect(await recordStore.listTemplates()).toHaveLength(1);
});

test.each([
  ['starting a checklist', () => recordStore.startChecklist({ siteId, templateId })],
  ['updating an item', () => updateItem({ state: 'OK' })],
  ['deleting a checklist', () => recordStore.deleteChecklist(checklistId)],
])("%s updates only its site's last activity", async (_description, applyChange) => {
  const updatedAt = '2100-01-01T00:00:00.000Z';
  await createSampleChecklist(recordStore);
  jest.useFakeTimers({ now: new Date(updatedAt) });
  await applyChange();

  const sites = await recordStore.listSites();
  expect(sites.filter(site => site.updatedAt === updatedAt)).toMatchObject([{ id: siteId }]);
});

test('full storage leaves no partial checklist', async () => {
  disk.isFull = true;

  await expect(recordStore.startChecklist({ siteId, templateId })).rejects.toThrow(
    StorageFullError,
  );
  expect(await recordStore.listChecklists(siteId)).toHaveLength(1);
});
