import { format } from 'date-fns/format';

// Each function takes a stored UTC time and formats it in the phone's time zone.

export function formatDate(time: string): string {
  return format(time, 'd MMM yyyy');
}

export function formatTimeOfDay(time: string): string {
  return format(time, 'HH:mm');
}

export function formatDateTime(time: string): string {
  return `${formatDate(time)}, ${formatTimeOfDay(time)}`;
}

export function formatDayHeading(time: string): string {
  return format(time, 'EEE d MMM yyyy');
}
