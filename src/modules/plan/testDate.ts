import { countCalendarDays } from '../../utils/time';

/** Returns 0 on test day, and null if there is no date or it has passed. */
export function countDaysUntilTest(testDate: string | null, nowMs: number): number | null {
  const dayCount = testDate === null ? -1 : countCalendarDays(nowMs, testDate);
  return dayCount < 0 ? null : dayCount;
}
