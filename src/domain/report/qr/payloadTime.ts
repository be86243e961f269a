import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

// `parseISO` alone reads a malformed offset as UTC, and two digits as a century.
const TIME_PATTERN = /^\d{4}([\dW-]*\d)?(T[\d:.,]*\d(Z|[+-]([01]\d|2[0-3])(:?\d\d)?)?)?$/;

const MIN_YEAR = 1900;
const MAX_YEAR = 2999;

/** Local time to the minute, with its offset: "2027-01-07T09:30+09:00". */
export function formatPayloadTime(time: string): string {
  return format(time, "yyyy-MM-dd'T'HH:mmXXX");
}

/** Converts an ISO 8601 date or date-time to UTC. Text without an offset is in local time. */
export function parsePayloadTime(text: string): string | null {
  if (!TIME_PATTERN.test(text)) {
    return null;
  }
  const date = parseISO(text);
  // The year of an invalid date is NaN, which fails both comparisons.
  const year = date.getUTCFullYear();
  return year >= MIN_YEAR && year <= MAX_YEAR ? date.toISOString() : null;
}
