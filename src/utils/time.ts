import dayjs from 'dayjs';

export const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';

/** An upper bound that every stored timestamp sorts before. */
export const MAX_TIMESTAMP = '9999-12-31T23:59:59.999Z';

export function toTimestamp(timeMs: number): string {
  return dayjs(timeMs).toISOString();
}

export function getCurrentTimestamp(): string {
  return toTimestamp(Date.now());
}

/** Returns the timestamp of the local midnight that starts the day `dayOffset` days from `time`. */
export function getMidnight(time: number | string, dayOffset = 0): string {
  return dayjs(time).add(dayOffset, 'day').startOf('day').toISOString();
}

/** Returns the number of local calendar days from `start` to `end`. */
export function countCalendarDays(start: number | string, end: number | string): number {
  return Math.round(dayjs(end).startOf('day').diff(dayjs(start).startOf('day'), 'day', true));
}
