import { StorageFullError } from '@/types/errors';

import { buildAngleResult, buildLevelResult, buildNewMeasurement } from '../support/records';
import { createTestStore, FIRST_PAGE } from '../support/testStore';

let recordStore;
let database;
let disk;
let siteId;

function createMeasurement(overrides) {
  return recordStore.createMeasurement(buildNewMeasurement(siteId, overrides));
}

beforeEach(async () => {
  ({ recordStore, database, disk } = await createTestStore());
  siteId = await recordStore.createSite({ name: 'Tanaka house', note: '' });
});

describe('stored values', () => {
  const zeroedMethod = {
    placement: 'faceUp',
    offset: { xDeg: 1.2, yDeg: -0.4, angleDeg: 0 },
    offsetMethod: 'zero',
  };

  test.each([
    ['a zeroed level', buildLevelResult({ yDeg: -1.2, judgment: 'NG', method: zeroedMethod })],
    ['an angle with a target', buildAngleResult()],
    ['an angle without a target', buildAngleResult({ targetDeg: null, judgment: 'NONE' })],
  ])('%s reads back unchanged', async (_description, result) => {
    const { id } = await createMeasurement({ result });

    expect(await recordStore.getMeasurement(id)).toMatchObject(result);
  });

  test('SQL syntax in a memo stays text', async () => {
    const memo = '\'); DROP TABLE site; -- "?"';

    expect((await createMeasurement({ memo })).memo).toBe(memo);
  });

  test('the memo limit counts code points', async () => {
    const memo = '𠮷'.repeat(500);

    expect((await createMeasurement({ memo })).memo).toBe(memo);
  });

  test.each([
    ['a 501-character memo', { memo: 'a'.repeat(501) }],
    ['a 25-character tag', { tagLabels: ['a'.repeat(25)] }],
    ['a threshold of 12°', { result: buildLevelResult({ thresholdDeg: 12 }) }],
    ['a NaN angle', { result: buildAngleResult({ valueDeg: NaN }) }],
  ])('%s violates a constraint and stores nothing', async (_description, overrides) => {
    await expect(createMeasurement(overrides)).rejects.toThrow('constraint failed');

    expect(await recordStore.listMeasurements({}, FIRST_PAGE)).toEqual([]);
  });

  test('a missing site is rejected and stores nothing', async () => {
    const site = { type: 'existing', id: 'missing' };

    await expect(createMeasurement({ site })).rejects.toThrow('site.id missing matches no site');

    expect(await recordStore.listMeasurements({}, FIRST_PAGE)).toEqual([]);
  });

  test('labels that differ in case or width are one tag', async () => {
    const measurement = await createMeasurement({ tagLabels: ['roof', 'ROOF', ' ｒｏｏｆ '] });

    expect(measurement.tagLabels).toEqual(['roof']);
    expect(await recordStore.listTags()).toHaveLength(1);
  });
});

describe('sequence numbers', () => {
  test('each site counts from 1', async () => {
    await createMeasurement();

    expect((await createMeasurement()).sequenceNumber).toBe(2);
    expect((await createMeasurement({ site: { type: 'new', name: 'Sato' } })).sequenceNumber).toBe(
      1,
    );
  });

  test('undoing the latest measurement releases its number', async () => {
    await recordStore.undoMeasurement((await createMeasurement()).id);

    expect((await createMeasurement()).sequenceNumber).toBe(1);
  });

  test('undoing an earlier measurement releases no number', async () => {
    const firstMeasurement = await createMeasurement();
    await createMeasurement();

    await recordStore.undoMeasurement(firstMeasurement.id);

    expect((await createMeasurement()).sequenceNumber).toBe(3);
  });

  test('undoing twice releases one number', async () => {
    await createMeasurement();
    const { id } = await createMeasurement();

    await recordStore.undoMeasurement(id);
    await recordStore.undoMeasurement(id);

    expect((await createMeasurement()).sequenceNumber).toBe(2);
  });
});

test('SQLITE_FULL rolls back the measurement, its new site and its new tag', async () => {
  disk.isFull = true;

  await expect(
    createMeasurement({ site: { type: 'new', name: 'Sato' }, tagLabels: ['roof'] }),
  ).rejects.toThrow(StorageFullError);

  expect(await recordStore.listMeasurements({}, FIRST_PAGE)).toEqual([]);
  expect(await recordStore.listTags()).toEqual([]);
  expect(await recordStore.listSites()).toHaveLength(1);
});

test.each([
  ['an existing site', {}],
  ['a new site', { site: { type: 'new', name: ' Sato ' } }],
])(
  'a failed read after the commit still reports the record on %s',
  async (_description, overrides) => {
    await createMeasurement();
    const { executeBatch } = database;
    jest.spyOn(database, 'executeBatch').mockImplementationOnce(async commands => {
      await executeBatch(commands);
      jest.spyOn(database, 'executeQuery').mockRejectedValueOnce(new Error('disk I/O error'));
    });

    const measurement = await createMeasurement({
      memo: ' ridge ',
      tagLabels: ['roof'],
      ...overrides,
    });

    expect(measurement).toEqual(await recordStore.getMeasurement(measurement.id));
  },
);

test('the latest reading excludes camera measurements', async () => {
  const contactReading = await createMeasurement();
  const method = { ...contactReading.method, placement: 'camera' };
  await createMeasurement({ result: buildAngleResult({ method }) });

  expect(await recordStore.getLatestReading(contactReading.createdAt)).toEqual(contactReading);
});
