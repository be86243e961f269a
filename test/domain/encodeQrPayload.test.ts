import { Buffer } from 'node:buffer';

import fc from 'fast-check';

import { validateSiteName } from '@/domain/records/validation';
import { decodeQrPayload } from '@/domain/report/qr/decodeQrPayload';
import { encodeQrPayload } from '@/domain/report/qr/encodeQrPayload';
import { convertRecordToResult } from '@/domain/report/qr/importedSite';

import { buildAngleResult, buildLevelResult } from '../support/records';

const MINUTE_MS = 60_000;
const CREATED_AT = new Date(2027, 0, 7, 9, 30, 45).toISOString();

function encodeSite(name, measurements, measurementCount = measurements.length) {
  return encodeQrPayload({ name, measurementCount }, measurements);
}

test('writes each record with its local time and offset', () => {
  const results = [
    buildLevelResult({ xDeg: -0, yDeg: -1.2, judgment: 'NG' }),
    buildAngleResult(),
    { kind: 'calc', judgment: 'NONE', calcOutput: { text: '1,200 m²' } },
  ];

  const { text } = encodeSite(
    'Tanaka house',
    results.map(result => ({ ...result, createdAt: CREATED_AT })),
    15,
  );

  expect(text.replace(/2027-01-07T09:30(Z|[+-]\d\d:\d\d)/g, 'TIME')).toBe(
    'SITE:Tanaka house|M:level,0.0/-1.2,NG,TIME;angle,21.8,OK,TIME;calc,1%2C200 m²,NONE,TIME;…+12 more',
  );
});

test.each([
  ['田中邸 🏠 A/B: #2?', 'SITE:田中邸 🏠 A/B: #2?|M:'],
  ['A%|;,\r\nB', 'SITE:A%25%7C%3B%2C%0D%0AB|M:'],
  ['A\u0007\uDC00', 'SITE:A\uFFFD\uFFFD|M:'],
])('encodes the name %j', (name, expectedText) => {
  expect(encodeSite(name, []).text).toBe(expectedText);
});

test.each([
  [1500, 2],
  [1501, 1],
])('two records that need %d bytes give a record count of %d', (byteCount, expectedCount) => {
  const encodeCalculations = texts =>
    encodeSite(
      '田',
      texts.map(text => ({
        kind: 'calc',
        judgment: 'NONE',
        calcOutput: { text },
        createdAt: CREATED_AT,
      })),
    );
  const paddingLength = byteCount - Buffer.byteLength(encodeCalculations(['1', '']).text);

  expect(encodeCalculations(['1', '1'.repeat(paddingLength)]).recordCount).toBe(expectedCount);
});

test('any site round-trips within 1,500 bytes, newest first, with the omitted count', () => {
  const characters = fc.oneof(
    fc.constantFrom(...'%|;,\n:/…+ 0aA田𠮷🏠'),
    fc.string({ unit: 'grapheme-composite', minLength: 1, maxLength: 1 }),
  );
  const texts = fc
    .string({ unit: characters, maxLength: 60, size: 'max' })
    .map(text => text.trim())
    .filter(text => validateSiteName(text) === null);
  const angles = fc.integer({ min: -1800, max: 1800 }).map(tenths => tenths / 10);
  const judgment = fc.constantFrom('OK', 'NG', 'NONE');
  const time = fc
    .integer({ min: 20_000_000, max: 60_000_000 })
    .map(minutes => new Date(minutes * MINUTE_MS).toISOString());
  const record = fc.oneof(
    fc.record({ kind: fc.constant('angle'), values: fc.tuple(angles), judgment, time }),
    fc.record({ kind: fc.constant('level'), values: fc.tuple(angles, angles), judgment, time }),
    fc.record({
      kind: fc.constant('calc'),
      values: fc.tuple(texts),
      judgment: fc.constant('NONE'),
      time,
    }),
  );
  const recordLists = fc
    .array(record, { maxLength: 70, size: 'max' })
    .map(records => records.toSorted((a, b) => b.time.localeCompare(a.time)));

  fc.assert(
    fc.property(texts, recordLists, (siteName, records) => {
      const measurements = records.map(item => ({
        ...convertRecordToResult(item),
        createdAt: item.time,
      }));

      const { text, recordCount } = encodeSite(siteName, measurements);

      expect(Buffer.byteLength(text)).toBeLessThanOrEqual(1500);
      // The longest name leaves room for four of the longest records.
      expect(recordCount).toBeGreaterThanOrEqual(Math.min(records.length, 4));
      expect(decodeQrPayload(text)).toEqual({
        siteName,
        records: records.slice(0, recordCount),
        omittedCount: records.length - recordCount,
      });
    }),
    { seed: 1, numRuns: 300 },
  );
});
