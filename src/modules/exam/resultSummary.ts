import { SUBJECT_NAMES } from '../../config/subjects';
import type { Subject } from '../../types/content';
import type { Response } from '../../types/records';
import { groupBy, sortBy, sumBy } from '../../utils/collections';
import { formatCount, joinDetails } from '../../utils/format';
import { computePercent } from '../../utils/numbers';
import { selectSections } from './attempts';
import type { AttemptReport, ExamResult } from './history';

/** The section scores that indicate a 50% chance of at least a B in the related college course. */
export const COLLEGE_BENCHMARKS: Record<Subject, number> = {
  english: 18,
  math: 22,
  reading: 22,
  science: 23,
};

/** The percentage of test takers at or below each composite from 1 to 36, for 2026–27. */
const NATIONAL_RANKS = [
  1, 1, 1, 1, 1, 1, 1, 1, 1, 2, 6, 13, 20, 28, 34, 41, 47, 52, 58, 63, 68, 72, 77, 80, 83, 86, 89,
  91, 93, 94, 96, 97, 98, 99, 99, 100,
];

const SLOWEST_QUESTION_COUNT = 3;

export function getNationalRank(compositeScore: number): number {
  return NATIONAL_RANKS[compositeScore - 1];
}

/** Returns the composite of a full exam, or the scaled score of a subject test. */
export function getHeadlineScore({ attempt, scores }: ExamResult): number | null {
  return attempt.kind === 'full' ? attempt.compositeScore : (scores[0]?.scaled ?? null);
}

const COMPOSITE_NAMES = { classic: 'Composite', enhanced: 'Enhanced composite' };

export function getHeadlineName({ attempt, form }: ExamResult): string {
  return attempt.subject ? SUBJECT_NAMES[attempt.subject] : COMPOSITE_NAMES[form.format];
}

export function describeTargetDistance(score: number, targetScore: number): string {
  return score >= targetScore
    ? 'Target reached'
    : `${formatCount(targetScore - score, 'point')} to target`;
}

/** Returns what makes a result easier than test day, such as "Untimed · Retake", or nothing. */
export function describeConditions({ attempt, scores }: ExamResult): string {
  const retakeCount = scores.filter(score => score.isRetake).length;
  return joinDetails(
    !attempt.timed && 'Untimed',
    retakeCount > 0 && (retakeCount === scores.length ? 'Retake' : 'Partial retake'),
  );
}

/** Returns the latest earlier result whose headline score follows the same rule. */
export function findComparableResult(report: AttemptReport): ExamResult | undefined {
  const { subject } = report.attempt;
  return report.earlierResults
    .filter(
      ({ attempt, form }) =>
        attempt.subject === subject && (subject || form.format === report.form.format),
    )
    .at(-1);
}

/** Returns each concept's accuracy, with the most missed questions first. */
export function computeConceptAccuracy(responses: Response[]) {
  const rows = [...groupBy(responses, response => response.conceptId)].map(([conceptId, group]) => {
    const correctCount = group.filter(response => response.isCorrect).length;
    return {
      conceptId,
      subject: group[0].subject,
      correctCount,
      questionCount: group.length,
      percent: computePercent(correctCount, group.length),
    };
  });
  return sortBy(
    rows,
    row => row.correctCount - row.questionCount,
    row => row.percent,
  );
}

/** Compares the time spent on the questions of one section with its budget. */
export function computePacing({ attempt, form, responses }: AttemptReport, subject: Subject) {
  const [section] = selectSections(form, { ...attempt, subject });
  const sectionResponses = responses.filter(response => response.subject === subject);
  const visitedResponses = sectionResponses.filter(response => response.timeSpentMs > 0);
  return {
    responses: sectionResponses,
    budgetSec: Math.round(section.timeLimitSec / section.questionIds.length),
    averageSec: Math.round(
      sumBy(visitedResponses, response => response.timeSpentMs) /
        1000 /
        Math.max(visitedResponses.length, 1),
    ),
    slowestResponses: sortBy(visitedResponses, response => -response.timeSpentMs).slice(
      0,
      SLOWEST_QUESTION_COUNT,
    ),
  };
}
