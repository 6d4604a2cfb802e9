import type { UserScope } from '../../services/database/Table';
import { attemptsTable, responsesTable, sectionScoresTable } from '../../services/database/tables';
import { SUBJECTS, type ExamForm, type Subject } from '../../types/content';
import type { Attempt, Response, SectionScore } from '../../types/records';
import { groupBy, sortBy } from '../../utils/collections';
import { findForm } from '../content/contentPack';

interface SectionResult extends SectionScore {
  /** Whether an earlier attempt had already submitted this section of this form. */
  isRetake: boolean;
}

export interface ExamResult {
  attempt: Attempt;
  form: ExamForm;
  scores: SectionResult[];
}

export function getEndTime(attempt: Attempt): string {
  return attempt.completedAt ?? attempt.startedAt;
}

export function isCompleted(result: ExamResult): boolean {
  return result.attempt.state === 'completed';
}

/** Joins attempts with their scores, oldest first, and marks retakes. */
export function buildExamHistory(attempts: Attempt[], scores: SectionScore[]): ExamResult[] {
  const scoresByAttemptId = groupBy(scores, score => score.attemptId);
  const submittedSectionKeys = new Set<string>();

  function markRetake(formId: string, score: SectionScore): SectionResult {
    const sectionKey = `${formId}/${score.subject}`;
    const isRetake = submittedSectionKeys.has(sectionKey);
    submittedSectionKeys.add(sectionKey);
    return { ...score, isRetake };
  }

  return sortBy(attempts, getEndTime, attempt => attempt.id).flatMap(attempt => {
    const form = findForm(attempt.formId);
    const attemptScores = sortBy(scoresByAttemptId.get(attempt.id) ?? [], score =>
      SUBJECTS.indexOf(score.subject),
    );
    return form
      ? { attempt, form, scores: attemptScores.map(score => markRetake(form.id, score)) }
      : [];
  });
}

/** Returns every attempt, abandoned ones included, because their sections count as taken. */
export async function loadExamHistory(scope: UserScope): Promise<ExamResult[]> {
  const [attempts, scores] = await Promise.all([
    attemptsTable.findRecords(scope),
    sectionScoresTable.findRecords(scope),
  ]);
  return buildExamHistory(attempts, scores);
}

/** Returns the latest result that submitted `subject` of the form, or any subject if it is null. */
export function findLatestResult(
  history: ExamResult[],
  formId: string,
  subject: Subject | null,
): ExamResult | undefined {
  return history
    .filter(
      ({ form, scores }) =>
        form.id === formId && scores.some(score => !subject || score.subject === subject),
    )
    .at(-1);
}

/** Returns the first of `forms` that is not yet taken, or else the one taken longest ago. */
export function selectNextForm(
  forms: ExamForm[],
  history: ExamResult[],
  subject: Subject | null,
): ExamForm {
  return sortBy(forms, form => {
    const latestResult = findLatestResult(history, form.id, subject);
    return latestResult ? getEndTime(latestResult.attempt) : '';
  })[0];
}

export interface AttemptReport extends ExamResult {
  responses: Response[];
  /** The completed results before this one, oldest first. */
  earlierResults: ExamResult[];
}

export async function loadAttemptReport(
  scope: UserScope,
  attemptId: string,
): Promise<AttemptReport> {
  const [history, responses] = await Promise.all([
    loadExamHistory(scope),
    responsesTable.findRecords(scope, 'attempt_id = ?', [attemptId]),
  ]);
  const index = history.findIndex(result => result.attempt.id === attemptId);
  if (index < 0) {
    throw new Error(`no attempt has attemptId ${attemptId}`);
  }
  return {
    ...history[index],
    responses: sortBy(
      responses,
      response => SUBJECTS.indexOf(response.subject),
      response => response.questionIndex,
    ),
    earlierResults: history.slice(0, index).filter(isCompleted),
  };
}

export function findLastScoredExam(scope: UserScope): Promise<Attempt | null> {
  return attemptsTable.findRecord(scope, 'composite_score IS NOT NULL ORDER BY completed_at DESC');
}
