import { v4 as createUuid } from 'uuid';
import { formatPlaceholders } from '../../services/database/statements';
import type { UserScope } from '../../services/database/Table';
import { drillSessionsTable, responsesTable } from '../../services/database/tables';
import type { Question, QuestionItem } from '../../types/content';
import type { DrillSession, Response } from '../../types/records';
import { clampNumber } from '../../utils/numbers';
import { getCurrentTimestamp } from '../../utils/time';
import { loadConcept, loadQuestionItems } from '../content/contentPack';
import { buildUploads } from '../sync/outbox';
import { orderDrillItems, type LatestResponse } from './drillOrder';

export const DRILL_QUESTION_COUNT = 10;

/** A drill that is left open does not record hours on one question. */
const MAX_TIME_SPENT_MS = 10 * 60 * 1000;

export interface DrillAnswer {
  question: Question;
  questionIndex: number;
  chosenIndex: number;
  timeSpentMs: number;
}

export function createDrillSession(conceptId: string | null): DrillSession {
  return { id: createUuid(), conceptId, startedAt: getCurrentTimestamp(), endedAt: null };
}

async function listLatestResponses(
  scope: UserScope,
  questionIds: string[],
): Promise<LatestResponse[]> {
  // With MAX, SQLite takes the other columns from the row that has the maximum.
  const rows = await scope.database.query<{
    questionId: string;
    answeredAt: string;
    isCorrect: number;
  }>(
    `SELECT question_id AS questionId, MAX(answered_at) AS answeredAt, is_correct AS isCorrect
      FROM responses WHERE user_id = ? AND question_id IN ${formatPlaceholders(questionIds)}
      GROUP BY question_id`,
    [scope.userId, ...questionIds],
  );
  return rows.map(row => ({ ...row, isCorrect: row.isCorrect === 1 }));
}

export async function loadConceptDrill(
  scope: UserScope,
  conceptId: string,
): Promise<QuestionItem[]> {
  const { drillQuestionIds } = await loadConcept(conceptId);
  const [items, latestResponses] = await Promise.all([
    loadQuestionItems(drillQuestionIds),
    listLatestResponses(scope, drillQuestionIds),
  ]);
  return orderDrillItems(items, latestResponses).slice(0, DRILL_QUESTION_COUNT);
}

function buildSessionWrite(scope: UserScope, session: DrillSession) {
  return [
    ...drillSessionsTable.buildInserts(scope, [session], 'REPLACE'),
    ...buildUploads(scope, 'drillSessions', [session]),
  ];
}

export function createDrillResponse(
  session: DrillSession,
  answer: DrillAnswer,
  answeredAt: string,
): Response {
  const { question, questionIndex, chosenIndex } = answer;
  return {
    id: createUuid(),
    attemptId: null,
    drillSessionId: session.id,
    questionId: question.id,
    conceptId: question.conceptId,
    subject: question.subject,
    questionIndex,
    chosenIndex,
    isCorrect: chosenIndex === question.correctIndex,
    flagged: false,
    timeSpentMs: clampNumber(answer.timeSpentMs, 0, MAX_TIME_SPENT_MS),
    answeredAt,
  };
}

/** Saves an answer. The session is stored with its first one, so an unused drill leaves no row. */
export async function saveDrillAnswer(
  scope: UserScope,
  session: DrillSession,
  answer: DrillAnswer,
): Promise<Response> {
  const response = createDrillResponse(session, answer, getCurrentTimestamp());
  await scope.database.runTransaction(() => [
    ...(answer.questionIndex === 0 ? buildSessionWrite(scope, session) : []),
    ...responsesTable.buildInserts(scope, [response]),
    ...buildUploads(scope, 'responses', [response]),
  ]);
  return response;
}

export function endDrillSession(scope: UserScope, session: DrillSession): Promise<void> {
  return scope.database.runTransaction(() =>
    buildSessionWrite(scope, { ...session, endedAt: getCurrentTimestamp() }),
  );
}
