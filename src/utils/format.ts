import dayjs from 'dayjs';

export function formatNumber(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Returns, for example, "1 card" or "1,200 cards". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Returns minutes and seconds, such as "43:08". */
export function formatClock(totalSec: number): string {
  return `${Math.floor(totalSec / 60)}:${String(totalSec % 60).padStart(2, '0')}`;
}

export function formatMinutes(totalSec: number): string {
  return totalSec < 60 ? `${totalSec} s` : `${Math.round(totalSec / 60)} min`;
}

/** Returns, for example, "45 min" or "2 h 55 min". */
export function formatDuration(totalSec: number): string {
  const totalMinutes = Math.round(totalSec / 60);
  if (totalMinutes <= 60) {
    return formatMinutes(totalSec);
  }
  const hours = `${Math.floor(totalMinutes / 60)} h`;
  return totalMinutes % 60 === 0 ? hours : `${hours} ${totalMinutes % 60} min`;
}

/** Returns, for example, "Jan 2", with the year when the date is more than ten months away. */
export function formatDate(time: string | number): string {
  const isNear = Math.abs(dayjs(time).diff(Date.now(), 'month')) < 10;
  return dayjs(time).format(isNear ? 'MMM D' : 'MMM D, YYYY');
}

/** Joins the non-empty `parts` with middle dots. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Returns, for example, "English, Math and Reading". */
export function formatList(items: string[]): string {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** Returns, for example, "1st", "13th" or "93rd". */
export function formatOrdinal(value: number): string {
  const isTeen = Math.floor(value / 10) % 10 === 1;
  const suffix = isTeen ? 'th' : (['th', 'st', 'nd', 'rd'][value % 10] ?? 'th');
  return `${value}${suffix}`;
}
