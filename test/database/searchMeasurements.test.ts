import { buildAngleResult, buildNewMeasurement } from '../support/records';
import { createTestStore, FIRST_PAGE } from '../support/testStore';

let recordStore;
let siteId;

const createMeasurement = fields =>
  recordStore.createMeasurement(buildNewMeasurement(siteId, fields));

async function searchMemos(filter) {
  const measurements = await recordStore.listMeasurements(filter, FIRST_PAGE);
  return measurements.map(({ memo }) => memo).sort();
}

beforeEach(async () => {
  ({ recordStore } = await createTestStore());
  siteId = await recordStore.createSite({ name: 'Tanaka house', note: '' });
});

afterEach(() => jest.useRealTimers());

describe('text', () => {
  let ridge;

  beforeEach(async () => {
    ridge = await createMeasurement({ memo: 'ridge', tagLabels: ['roof', 'roofing'] });
    await createMeasurement({ memo: 'eave', tagLabels: ['Roof'] });
    await createMeasurement({ memo: '浴室', tagLabels: ['タイル'] });
    siteId = await recordStore.createSite({ name: 'École', note: '' });
    for (const memo of ['2% fall', 'unit_b', 'a\\b', "O'Neil"]) {
      await createMeasurement({ memo });
    }
  });

  test.each([
    ['ridge', ['ridge']],
    ['ROOF', ['eave', 'ridge']],
    ['ｒｏｏｆ', ['eave', 'ridge']],
    ['ﾀｲﾙ', ['浴室']],
    ['tanaka', ['eave', 'ridge', '浴室']],
    ['éCOLE fall', ['2% fall']],
    [' ridge\u3000tanaka  roof ', ['ridge']],
    ['ridge eave', []],
    ['roofroofing', []],
    ['%', ['2% fall']],
    ['％', ['2% fall']],
    ['_', ['unit_b']],
    ['\\', ['a\\b']],
    ["'", ["O'Neil"]],
  ])('%j matches %j', async (query, expectedMemos) => {
    expect(await searchMemos({ query })).toEqual(expectedMemos);
  });

  test('a blank query matches everything', async () => {
    expect(await searchMemos({ query: ' \u3000' })).toHaveLength(7);
  });

  test('the largest number of words that the search bar takes is accepted', async () => {
    expect(await searchMemos({ query: 'g '.repeat(250) })).toEqual(['ridge']);
  });

  test('edited tags and memo replace the old ones', async () => {
    await recordStore.updateMeasurementNotes({
      id: ridge.id,
      tagLabels: ['gable'],
      memo: ' Verge ',
    });

    expect(await searchMemos({ query: 'gable verge' })).toEqual(['Verge']);
    expect(await searchMemos({ query: 'roof' })).toEqual(['eave']);
    expect(await searchMemos({ query: 'ridge' })).toEqual([]);
  });

  test('a deleted tag no longer matches', async () => {
    const tags = await recordStore.listTags();
    await recordStore.deleteTag(tags.find(({ label }) => label === 'roof').id);

    expect(await searchMemos({ query: 'roof' })).toEqual(['ridge']);
  });

  test('a renamed site matches by its new name only', async () => {
    await recordStore.updateSite({ id: ridge.siteId, name: 'ＳＡＴＯ', note: '' });

    expect(await searchMemos({ query: 'sato' })).toHaveLength(3);
    expect(await searchMemos({ query: 'tanaka' })).toEqual([]);
  });
});

describe('filters', () => {
  beforeEach(async () => {
    jest.useFakeTimers();
    for (const [localTime, fields] of [
      ['2027-01-06T23:59:59.999', { memo: '1' }],
      ['2027-01-07T00:00:00.000', { memo: '2', result: buildAngleResult() }],
      ['2027-01-07T23:59:59.999', { memo: '3', result: buildAngleResult({ judgment: 'NG' }) }],
      ['2027-01-08T00:00:00.000', { memo: '4', result: buildAngleResult({ judgment: 'NONE' }) }],
    ]) {
      jest.setSystemTime(new Date(localTime));
      await createMeasurement(fields);
    }
  });

  test.each([
    [{ kind: 'level' }, ['1']],
    [{ kind: 'calc' }, []],
    [{ judgment: 'OK' }, ['1', '2']],
    [{ judgment: 'NG' }, ['3']],
    [{ dateRange: { startDay: '2027-01-07', endDay: '2027-01-07' } }, ['2', '3']],
    [{ dateRange: { startDay: '2027-01-08', endDay: null } }, ['4']],
    [{ dateRange: { startDay: null, endDay: '2027-01-06' } }, ['1']],
    [{ query: 'tanaka', kind: 'angle', judgment: 'OK' }, ['2']],
  ])('%j matches %j', async (filter, expectedMemos) => {
    expect(await searchMemos(filter)).toEqual(expectedMemos);
  });
});
