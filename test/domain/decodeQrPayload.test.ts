import fc from 'fast-check';

import { decodeQrPayload } from '@/domain/report/qr/decodeQrPayload';

import { EXAMPLE_PAYLOAD } from '../support/qrPayloads';

test('decodes each kind of record and the omitted count', () => {
  expect(decodeQrPayload(EXAMPLE_PAYLOAD)).toEqual({
    siteName: 'Tanaka house',
    records: [
      { kind: 'level', values: [0.3, -1.2], judgment: 'NG', time: '2027-01-07T00:30:00.000Z' },
      { kind: 'angle', values: [21.8], judgment: 'OK', time: '2027-01-07T00:12:00.000Z' },
      { kind: 'calc', values: ['33.06 m²'], judgment: 'NONE', time: '2027-01-06T07:05:00.000Z' },
    ],
    omittedCount: 12,
  });
});

test('decodes a site without records', () => {
  expect(decodeQrPayload('SITE:A|M:')).toEqual({ siteName: 'A', records: [], omittedCount: 0 });
});

test.each([EXAMPLE_PAYLOAD, 'SITE:A|M:', 'SITE:A|M:angle,1,OK,2027-01-07'])(
  'ignores a trailing semicolon and surrounding white space, case %#',
  payload => {
    expect(decodeQrPayload(` \n${payload};\r\n`)).toEqual(decodeQrPayload(payload));
  },
);

test.each([
  ['A%7CB%3B%2C%0A100%25', 'A|B;,\n100%'],
  ['%2525', '%25'],
  ['𠮷'.repeat(60), '𠮷'.repeat(60)],
])('decodes the name %s', (escapedName, expectedName) => {
  expect(decodeQrPayload(`SITE:${escapedName}|M:`).siteName).toBe(expectedName);
});

test.each([
  ['2027-01-07', new Date(2027, 0, 7)],
  ['2027-W01-4', new Date(2027, 0, 7)],
  ['2027-007', new Date(2027, 0, 7)],
  ['2028-02-29T09:30', new Date(2028, 1, 29, 9, 30)],
  ['2027-01-07T09:30:15.250Z', new Date('2027-01-07T09:30:15.250Z')],
  ['2027-01-07T09:30:15,5-03:30', new Date('2027-01-07T13:00:15.500Z')],
  ['20270107T0930+0900', new Date('2027-01-07T00:30Z')],
])('decodes the time %s', (timeText, expectedDate) => {
  const { records } = decodeQrPayload(`SITE:A|M:angle,1,OK,${timeText}`);

  expect(records[0].time).toBe(expectedDate.toISOString());
});

test.each([
  '',
  'https://example.com/',
  'SITE:A',
  'site:A|m:',
  'SITE:|M:',
  'SITE: \u200B|M:',
  `SITE:${'a'.repeat(61)}|M:`,
  'SITE:100%|M:',
  'SITE:A%00B|M:',
  'SITE:A\u001B|M:',
  'SITE:A\uD800|M:',
  'SITE:A|M:|M:',
  'SITE:A|M:;;',
])('rejects the text %j', text => {
  expect(decodeQrPayload(text)).toBeNull();
});

test.each([
  'slope,1,OK,2027-01-07',
  'angle,1,PASS,2027-01-07',
  'angle,1,OK',
  'angle,,OK,2027-01-07',
  'angle,NaN,OK,2027-01-07',
  'angle,1e1,OK,2027-01-07',
  'angle,180.1,OK,2027-01-07',
  'angle,1/2,OK,2027-01-07',
  'level,1,OK,2027-01-07',
  'level,1/2/3,OK,2027-01-07',
  'calc, ,NONE,2027-01-07',
  'calc,%00,NONE,2027-01-07',
  'calc,1 m²,OK,2027-01-07',
  'angle,1,OK,2027-02-29',
  'angle,1,OK,2027-01-07T25:00',
  'angle,1,OK,2027-01-07T09:30+JST',
  'angle,1,OK,2027-01-07T09:30+99:00',
  'angle,1,OK,0000-01-01',
  'angle,1,OK,20',
  'angle,1,OK,2027-01-07,extra',
  '…+-1 more',
  '…+99999999999999999999 more',
  '…+1 more;angle,1,OK,2027-01-07',
])('rejects a payload with the entry %j', entry => {
  expect(decodeQrPayload(`SITE:A|M:angle,1,OK,2027-01-07;${entry}`)).toBeNull();
});

test('accepts 1,500 characters and no more', () => {
  const buildText = length => `${'SITE:A|M:calc,'.padEnd(length - 16, '坪')},NONE,2027-01-07`;

  expect(decodeQrPayload(buildText(1500))).not.toBeNull();
  expect(decodeQrPayload(buildText(1501))).toBeNull();
});

test('no text makes it throw', () => {
  const prefixes = fc.nat(EXAMPLE_PAYLOAD.length).map(length => EXAMPLE_PAYLOAD.slice(0, length));
  const codeUnits = fc.nat(0xffff).map(code => String.fromCharCode(code));
  const suffixes = fc.oneof(fc.string(), fc.string({ unit: codeUnits }));
  fc.assert(
    fc.property(prefixes, suffixes, (prefix, suffix) => {
      expect(() => decodeQrPayload(prefix + suffix)).not.toThrow();
      expect(() => decodeQrPayload(`SITE:${suffix}|M:`)).not.toThrow();
    }),
    { seed: 1, numRuns: 3000 },
  );
});
