import fc from 'fast-check';

import { formatResultValue } from '@/domain/records/formatMeasurement';
import { formatDateTime } from '@/domain/records/formatTime';
import { decodeQrPayload } from '@/domain/report/qr/decodeQrPayload';

import { EXAMPLE_PAYLOAD } from '../support/qrPayloads';
import { createTestStore, FIRST_PAGE } from '../support/testStore';

let recordStore;

beforeEach(async () => {
  ({ recordStore } = await createTestStore());
});

async function importPayload(text) {
  const { id } = await recordStore.importSite(decodeQrPayload(text));
  return {
    site: await recordStore.getSite(id),
    measurements: await recordStore.listMeasurements({ siteId: id }, FIRST_PAGE),
  };
}

test('records keep their judgment and time, and are marked as imported', async () => {
  const { measurements } = await importPayload(EXAMPLE_PAYLOAD);

  const importedFields = { isImported: true, thresholdDeg: null, method: null };
  expect(measurements).toMatchObject([
    {
      xDeg: 0.3,
      yDeg: -1.2,
      judgment: 'NG',
      createdAt: '2027-01-07T00:30:00.000Z',
      ...importedFields,
    },
    {
      valueDeg: 21.8,
      targetDeg: null,
      judgment: 'OK',
      createdAt: '2027-01-07T00:12:00.000Z',
      ...importedFields,
    },
    { calcOutput: { text: '33.06 m²' }, calcInput: null, judgment: 'NONE', isImported: true },
  ]);
});

test('records are numbered oldest first, also within one minute', async () => {
  const { measurements } = await importPayload(
    'SITE:A|M:angle,1,OK,2027-01-06;angle,3,OK,2027-01-07T09:30;angle,2,OK,2027-01-07T09:30',
  );

  expect(measurements).toMatchObject(
    [3, 2, 1].map(value => ({ sequenceNumber: value, valueDeg: value })),
  );
});

test('the site note states how many records were omitted', async () => {
  const { site } = await importPayload(EXAMPLE_PAYLOAD);

  expect(site.note).toBe(
    "Imported from a report code. Judgments are the sender's. The code leaves out 12 older records.",
  );
});

test.each([
  [['Wall'], 'Roof', 'Roof'],
  [['ＲＯＯＦ'], 'Roof', 'Roof (2)'],
  [['Roof', 'Roof (2)'], 'Roof', 'Roof (3)'],
  [['𠮷'.repeat(60)], '𠮷'.repeat(60), `${'𠮷'.repeat(56)} (2)`],
])('with the sites %j, %s is named %s', async (existingNames, siteName, expectedName) => {
  await Promise.all(existingNames.map(name => recordStore.createSite({ name, note: '' })));

  const { site } = await importPayload(`SITE:${siteName}|M:`);

  expect(site.name).toBe(expectedName);
});

test('a failure at the last record leaves no site', async () => {
  const site = decodeQrPayload(EXAMPLE_PAYLOAD);
  site.records[0].judgment = 'INVALID';

  await expect(recordStore.importSite(site)).rejects.toThrow('CHECK constraint failed');
  expect(await recordStore.listSites()).toEqual([]);
});

test('any mutated payload that decodes can be stored and displayed', async () => {
  const insertions = fc.constantFrom(
    ...'09-./%,;| T\0\n\t\u200B\uD800🏠',
    '',
    '%00',
    '%0A',
    '%FF',
    'e9',
    "'",
    '9'.repeat(400),
  );
  const texts = fc
    .tuple(fc.nat(EXAMPLE_PAYLOAD.length), fc.nat(2), insertions)
    .map(
      ([index, deleteCount, insertion]) =>
        EXAMPLE_PAYLOAD.slice(0, index) + insertion + EXAMPLE_PAYLOAD.slice(index + deleteCount),
    )
    .filter(text => decodeQrPayload(text) !== null);

  await fc.assert(
    fc.asyncProperty(texts, async text => {
      const { siteName, records } = decodeQrPayload(text);

      const { site, measurements } = await importPayload(text);

      expect(site.name).toContain(siteName);
      expect(measurements).toHaveLength(records.length);
      for (const measurement of measurements) {
        expect(formatResultValue(measurement)).not.toMatch(/^$|NaN|Infinity|e\+/);
        expect(formatDateTime(measurement.createdAt)).toMatch(/^\d+ \w{3} \d{4}, \d\d:\d\d$/);
      }
    }),
    { seed: 1, numRuns: 300 },
  );
});
