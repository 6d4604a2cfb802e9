import { createStatement } from '../../services/database/statements';
import { Table, type UserScope } from '../../services/database/Table';
import { attemptsTable, responsesTable, sectionScoresTable } from '../../services/database/tables';
import type { SqlStatement } from '../../services/database/types';
import type { Attempt } from '../../types/records';
import { getCurrentTimestamp } from '../../utils/time';
import { buildAttemptUpload } from '../sync/outbox';
import { createAttempt, type ExamOptions } from './attempts';
import { getSectionStartMs } from './sectionClock';
import { gradeSubmission, type DraftResponse, type SectionSubmission } from './submission';

/** The position and clock of the open section. A user has at most one. */
export interface ExamProgress {
  questionIndex: number;
  lastObservedAt: string;
  /** The elapsed time while untimed practice is paused, and null while the clock runs. */
  pausedElapsedMs: number | null;
}

const progressTable = new Table<ExamProgress>('exam_progress', {
  questionIndex: 'scalar',
  lastObservedAt: 'scalar',
  pausedElapsedMs: 'scalar',
});

// An open section's answers stay out of `responses`, where mastery would reveal their results.
const draftsTable = new Table<DraftResponse>('draft_responses', {
  questionId: 'scalar',
  chosenIndex: 'scalar',
  eliminatedIndexes: 'json',
  flagged: 'boolean',
  timeSpentMs: 'scalar',
});

function buildOpenSectionRemoval({ userId }: UserScope): SqlStatement[] {
  return [progressTable, draftsTable].map(table =>
    createStatement(`DELETE FROM ${table.name} WHERE user_id = ?`, userId),
  );
}

export function findActiveAttempt(scope: UserScope): Promise<Attempt | null> {
  return attemptsTable.findRecord(scope, `state = 'in_progress'`);
}

export function findExamProgress(scope: UserScope): Promise<ExamProgress | null> {
  return progressTable.findRecord(scope, '1');
}

export function listDraftResponses(scope: UserScope): Promise<DraftResponse[]> {
  return draftsTable.findRecords(scope);
}

/** Returns the stored copy of `attempt`, or null if its current section is no longer open. */
async function findOpenAttempt(scope: UserScope, attempt: Attempt): Promise<Attempt | null> {
  const activeAttempt = await findActiveAttempt(scope);
  const isOpen =
    activeAttempt?.id === attempt.id && activeAttempt.currentSection === attempt.currentSection;
  return isOpen ? activeAttempt : null;
}

/** Returns the statements that abandon the attempt in progress, if there is one. */
export async function buildAbandonment(scope: UserScope): Promise<SqlStatement[]> {
  const attempt = await findActiveAttempt(scope);
  if (!attempt) {
    return [];
  }
  return [
    ...attemptsTable.buildInserts(scope, [{ ...attempt, state: 'abandoned' }], 'REPLACE'),
    ...buildOpenSectionRemoval(scope),
    ...buildAttemptUpload(scope, attempt.id),
  ];
}

export function abandonActiveAttempt(scope: UserScope): Promise<void> {
  return scope.database.runTransaction(() => buildAbandonment(scope));
}

/** Starts an attempt, and abandons any other that is in progress. */
export function startAttempt(scope: UserScope, options: ExamOptions): Promise<void> {
  return scope.database.runTransaction(async () => [
    ...(await buildAbandonment(scope)),
    ...attemptsTable.buildInserts(scope, [createAttempt(options, getCurrentTimestamp())]),
  ]);
}

/** Saves the open section. It has no effect once that section is submitted or abandoned. */
export function saveOpenSection(
  scope: UserScope,
  attempt: Attempt,
  progress: ExamProgress,
  drafts: DraftResponse[],
): Promise<void> {
  return scope.database.runTransaction(async () => {
    const storedAttempt = await findOpenAttempt(scope, attempt);
    if (!storedAttempt) {
      return [];
    }
    // The start time is the only field of an attempt that changes while its section is open.
    const hasNewStart = getSectionStartMs(attempt) !== getSectionStartMs(storedAttempt);
    return [
      ...(hasNewStart ? attemptsTable.buildInserts(scope, [attempt], 'REPLACE') : []),
      ...progressTable.buildInserts(scope, [progress], 'REPLACE'),
      ...draftsTable.buildInserts(scope, drafts, 'REPLACE'),
    ];
  });
}

/** Submits a section and returns the stored attempt. A repeated submission has no effect. */
export async function submitSection(
  scope: UserScope,
  submission: SectionSubmission,
): Promise<Attempt> {
  const attemptId = submission.attempt.id;
  await scope.database.runTransaction(async () => {
    if (!(await findOpenAttempt(scope, submission.attempt))) {
      return [];
    }
    const earlierScores = await sectionScoresTable.findRecords(scope, 'attempt_id = ?', [
      attemptId,
    ]);
    const { attempt, score, responses } = gradeSubmission(submission, earlierScores);
    return [
      ...responsesTable.buildInserts(scope, responses),
      ...sectionScoresTable.buildInserts(scope, [score]),
      ...attemptsTable.buildInserts(scope, [attempt], 'REPLACE'),
      ...buildOpenSectionRemoval(scope),
      ...(attempt.state === 'completed' ? buildAttemptUpload(scope, attemptId) : []),
    ];
  });
  return (await attemptsTable.findRecord(scope, 'id = ?', [attemptId])) ?? submission.attempt;
}
