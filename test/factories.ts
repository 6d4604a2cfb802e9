import { randomUUID } from 'node:crypto';
import dayjs from 'dayjs';
import { getForm } from '../src/modules/content/contentPack';
import { createAttempt, type ExamOptions } from '../src/modules/exam/attempts';
import { buildExamHistory, type ExamResult } from '../src/modules/exam/history';
import { computeCompositeScore } from '../src/modules/exam/scoring';
import type { Subject } from '../src/types/content';
import type { Attempt, Response } from '../src/types/records';
import { getCurrentTimestamp } from '../src/utils/time';

export const DEFAULT_EXAM_OPTIONS: ExamOptions = {
  formId: 'classic-1',
  subject: null,
  timed: true,
  timeMultiplier: 1,
  includesScience: true,
};

export function buildResponse(overrides: Partial<Response> = {}): Response {
  return {
    id: randomUUID(),
    attemptId: null,
    drillSessionId: overrides.attemptId ? null : randomUUID(),
    questionId: 'drill-english-commas-01',
    conceptId: 'commas',
    subject: 'english',
    questionIndex: 0,
    chosenIndex: 0,
    isCorrect: true,
    flagged: false,
    timeSpentMs: 0,
    answeredAt: getCurrentTimestamp(),
    ...overrides,
  };
}

interface ResultOutline extends Partial<Attempt> {
  scaledScores: Partial<Record<Subject, number>>;
}

/** Returns the history of completed attempts with these scores, by default on consecutive days. */
export function buildHistory(outlines: ResultOutline[]): ExamResult[] {
  const records = outlines.map(({ scaledScores, ...overrides }, index) => {
    const completedAt =
      overrides.completedAt ?? dayjs('2027-01-01T12:00').add(index, 'day').toISOString();
    const attempt = createAttempt({ ...DEFAULT_EXAM_OPTIONS, ...overrides }, completedAt);
    const scores = Object.entries(scaledScores).map(([subject, scaled]) => ({
      id: randomUUID(),
      attemptId: attempt.id,
      subject,
      scaled,
      raw: 0,
      scoredQuestionCount: 0,
      timeUsedSec: 0,
    }));
    const compositeScore = computeCompositeScore(getForm(attempt.formId), attempt.kind, scores);
    return {
      scores,
      attempt: { ...attempt, state: 'completed', completedAt, compositeScore, ...overrides },
    };
  });
  return buildExamHistory(
    records.map(record => record.attempt),
    records.flatMap(record => record.scores),
  );
}
