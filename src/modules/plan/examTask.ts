import type { ExamForm } from '../../types/content';
import { sortBy } from '../../utils/collections';
import { countCalendarDays } from '../../utils/time';
import { findLatestResult, getEndTime, type ExamResult } from '../exam/history';
import type { PlanInput, PlanTask } from './planTypes';
import { countDaysUntilTest } from './testDate';

const DEFAULT_INTERVAL_DAYS = 14;
const MIN_INTERVAL_DAYS = 4;
/** The last form is scheduled this long before the test, to leave time to review it. */
const FINAL_REVIEW_DAYS = 4;
/** No exam is planned for the day of the test or the day before. */
const MIN_DAYS_UNTIL_TEST = 2;

function hasComposite(result: ExamResult): boolean {
  return result.attempt.compositeScore !== null;
}

/** Spreads the untaken forms evenly between the last exam and the test. */
function computeIntervalDays(
  daysSinceLastExam: number,
  daysUntilTest: number | null,
  formCount: number,
): number {
  if (daysUntilTest === null) {
    return DEFAULT_INTERVAL_DAYS;
  }
  const availableDays = daysSinceLastExam + daysUntilTest - FINAL_REVIEW_DAYS;
  return Math.max(MIN_INTERVAL_DAYS, Math.floor(availableDays / formCount));
}

export function planExam({
  nowMs,
  testDate,
  forms,
  beforeToday,
  today,
}: PlanInput): PlanTask | null {
  const daysUntilTest = countDaysUntilTest(testDate, nowMs);
  if (daysUntilTest !== null && daysUntilTest < MIN_DAYS_UNTIL_TEST) {
    return null;
  }

  const countTakenSections = (form: ExamForm) =>
    form.compositeSubjects.filter(subject =>
      findLatestResult(beforeToday.results, form.id, subject),
    ).length;
  // The least used form comes first, and then the current format.
  const orderedForms = sortBy(forms, countTakenSections, form =>
    Number(form.format !== 'enhanced'),
  );
  const untakenForms = orderedForms.filter(
    form => countTakenSections(form) < form.compositeSubjects.length,
  );
  const lastExam = beforeToday.results.filter(hasComposite).at(-1);
  const daysSinceLastExam = lastExam
    ? countCalendarDays(getEndTime(lastExam.attempt), nowMs)
    : null;
  const isDue =
    daysSinceLastExam === null ||
    (untakenForms.length > 0 &&
      daysSinceLastExam >=
        computeIntervalDays(daysSinceLastExam, daysUntilTest, untakenForms.length));
  if (!isDue) {
    return null;
  }

  const form = untakenForms[0] ?? orderedForms[0];
  return {
    kind: 'exam',
    form,
    daysSinceLastExam,
    isComplete: today.results.some(hasComposite),
  };
}
