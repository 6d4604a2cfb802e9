import { countCalendarDays } from '../../utils/time';

export function describeCountdown(daysUntilTest: number): string {
  return (
    ['Test day is today', 'Test day is tomorrow'][daysUntilTest] ??
    `${daysUntilTest} days to test day`
  );
}

/** Returns 0 on test day, and null if there is no date or it has passed. */
export function countDaysUntilTest(testDate: string | null, nowMs: number): number | null {
  const dayCount = testDate === null ? -1 : countCalendarDays(nowMs, testDate);
  return dayCount < 0 ? null : dayCount;
}
