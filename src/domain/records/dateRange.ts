import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';

import type { DateRange, LocalDay } from '@/types/dateRange';

import { formatDate } from './formatTime';

export const ALL_DATES: DateRange = { startDay: null, endDay: null };

/** The local day of a `Date` or of a stored UTC time. */
export function getLocalDay(time: Date | string): LocalDay {
  return formatISO(time, { representation: 'date' });
}

/** The stored times of `range` are `startTime <= time < endTime`. A null bound is open. */
export function getUtcBounds({ startDay, endDay }: DateRange): {
  startTime: string | null;
  endTime: string | null;
} {
  if (startDay !== null && endDay !== null && endDay < startDay) {
    throw new RangeError(`endDay must not precede startDay ${startDay}, received ${endDay}`);
  }
  return {
    startTime: startDay && parseISO(startDay).toISOString(),
    endTime: endDay && startOfDay(addDays(parseISO(endDay), 1)).toISOString(),
  };
}

export function isInDateRange(time: string, { startDay, endDay }: DateRange): boolean {
  const day = getLocalDay(time);
  return day >= (startDay ?? day) && day <= (endDay ?? day);
}

/** Sets one end. When that would reverse the range, the other end moves to the same day. */
export function updateDateRange(
  range: DateRange,
  end: keyof DateRange,
  day: LocalDay | null,
): DateRange {
  const { startDay, endDay }: DateRange = { ...range, [end]: day };
  return startDay !== null && endDay !== null && endDay < startDay
    ? { startDay: day, endDay: day }
    : { startDay, endDay };
}

/** "7 Jan 2027". */
export function formatLocalDay(day: LocalDay): string {
  return formatDate(parseISO(day).toISOString());
}

/** "All dates", "From 7 Jan 2027", "Up to 7 Jan 2027", "7 Jan 2027" or "5 Jan 2027 – 7 Jan 2027". */
export function formatDateRange({ startDay, endDay }: DateRange): string {
  if (startDay === null) {
    return endDay === null ? 'All dates' : `Up to ${formatLocalDay(endDay)}`;
  }
  if (endDay === null) {
    return `From ${formatLocalDay(startDay)}`;
  }
  return startDay === endDay
    ? formatLocalDay(startDay)
    : `${formatLocalDay(startDay)} – ${formatLocalDay(endDay)}`;
}
