import {
  formatDateRange,
  getUtcBounds,
  isInDateRange,
  updateDateRange,
} from '@/domain/records/dateRange';

const RANGE = { startDay: '2027-01-05', endDay: '2027-01-07' };

test('the bounds run from local midnight to the midnight after the last day', () => {
  expect(getUtcBounds(RANGE)).toEqual({
    startTime: new Date(2027, 0, 5).toISOString(),
    endTime: new Date(2027, 0, 8).toISOString(),
  });
});

test('a reversed range is an error, not an empty result', () => {
  expect(() => getUtcBounds({ startDay: '2027-01-07', endDay: '2027-01-05' })).toThrow(RangeError);
});

test.each([
  ['2027-01-04T23:59:59.999', RANGE, false],
  ['2027-01-05T00:00:00.000', RANGE, true],
  ['2027-01-07T23:59:59.999', RANGE, true],
  ['2027-01-08T00:00:00.000', RANGE, false],
  ['1999-01-01T12:00:00.000', { ...RANGE, startDay: null }, true],
  ['2099-01-01T12:00:00.000', { ...RANGE, endDay: null }, true],
])('local time %s in %j is %s', (localTime, range, expected) => {
  expect(isInDateRange(new Date(localTime).toISOString(), range)).toBe(expected);
});

test.each([
  ['startDay', '2027-01-06', '2027-01-06', '2027-01-07'],
  ['startDay', '2027-01-09', '2027-01-09', '2027-01-09'],
  ['endDay', '2026-12-31', '2026-12-31', '2026-12-31'],
  ['endDay', null, '2027-01-05', null],
])('setting %s to %s gives %s to %s', (end, day, startDay, endDay) => {
  expect(updateDateRange(RANGE, end, day)).toEqual({ startDay, endDay });
});

test.each([
  [null, null, 'All dates'],
  ['2027-01-05', null, 'From 5 Jan 2027'],
  [null, '2027-01-07', 'Up to 7 Jan 2027'],
  ['2027-01-07', '2027-01-07', '7 Jan 2027'],
  ['2027-01-05', '2027-01-07', '5 Jan 2027 – 7 Jan 2027'],
])('%s to %s is formatted as %j', (startDay, endDay, expectedText) => {
  expect(formatDateRange({ startDay, endDay })).toBe(expectedText);
});
