import type { UserScope } from '../../services/database/Table';
import type { QuestionItem, Subject } from '../../types/content';
import { groupBy, sortBy, splitIntoChunks } from '../../utils/collections';
import { MAX_TIMESTAMP, countCalendarDays, getMidnight } from '../../utils/time';
import { DRILL_QUESTION_COUNT } from '../concepts/drillRepository';
import { loadQuestionItems } from '../content/contentPack';

const DAYS_AFTER_MISS = 1;
const DAYS_AFTER_CORRECT_ANSWER = 3;

/** A question that was missed or left blank, and not yet answered correctly twice in a row. */
export interface Mistake {
  questionId: string;
  conceptId: string;
  subject: Subject;
  lastAnsweredAt: string;
  /** The number of correct answers since the last miss: 0 or 1. */
  correctCount: number;
}

/**
 * A question's state depends only on its last two responses. The recursion steps through the
 * index from one question id to the next, so the cost follows the bank's size, not the history's.
 */
const MISTAKES_SQL = `
  WITH RECURSIVE questions(id) AS (
    SELECT MIN(question_id) FROM responses WHERE user_id = ?1
    UNION ALL
    SELECT (SELECT MIN(question_id) FROM responses WHERE user_id = ?1 AND question_id > questions.id)
    FROM questions WHERE id IS NOT NULL
  )
  SELECT question_id AS questionId, concept_id AS conceptId, subject,
    answered_at AS lastAnsweredAt, is_correct AS correctCount
  FROM questions CROSS JOIN responses AS latest ON latest.rowid = (${selectRecentResponse('rowid', 0)})
  WHERE latest.is_correct = 0 OR (${selectRecentResponse('is_correct', 1)}) = 0`;

function selectRecentResponse(column: string, offset: number): string {
  return `SELECT ${column} FROM responses
    WHERE user_id = ?1 AND question_id = questions.id AND answered_at < ?2
    ORDER BY answered_at DESC, responses.id DESC LIMIT 1 OFFSET ${offset}`;
}

/** Returns the mistakes as they stood before `beforeTime`. */
export function listMistakes(scope: UserScope, beforeTime = MAX_TIMESTAMP): Promise<Mistake[]> {
  return scope.database.query<Mistake>(MISTAKES_SQL, [scope.userId, beforeTime]);
}

/** A mistake with `correctCount` is due at `nowMs` if it was last answered before this midnight. */
function getDueCutoff(correctCount: number, nowMs: number): string {
  const delayDays = correctCount === 0 ? DAYS_AFTER_MISS : DAYS_AFTER_CORRECT_ANSWER;
  return getMidnight(nowMs, 1 - delayDays);
}

/** Returns 1 for a mistake that comes due tomorrow, and 0 or less for one that is due. */
export function countDaysUntilDue(mistake: Mistake, nowMs: number): number {
  return countCalendarDays(getDueCutoff(mistake.correctCount, nowMs), mistake.lastAnsweredAt) + 1;
}

/** Returns the mistakes that are due, those that have waited longest first. */
export function selectDueMistakes(mistakes: Mistake[], nowMs: number): Mistake[] {
  const dueCutoffs = [0, 1].map(correctCount => getDueCutoff(correctCount, nowMs));
  const dueMistakes = mistakes.filter(
    mistake => mistake.lastAnsweredAt < dueCutoffs[mistake.correctCount],
  );
  return sortBy(
    dueMistakes,
    mistake => mistake.lastAnsweredAt,
    mistake => mistake.questionId,
  );
}

export interface MistakeFilter {
  subject?: Subject | null;
  conceptId?: string;
}

export function filterMistakes(
  mistakes: Mistake[],
  { subject, conceptId }: MistakeFilter,
): Mistake[] {
  return mistakes.filter(
    mistake =>
      (!subject || mistake.subject === subject) && (!conceptId || mistake.conceptId === conceptId),
  );
}

export async function loadMistakeDrill(
  scope: UserScope,
  filter: MistakeFilter = {},
): Promise<QuestionItem[]> {
  const dueMistakes = selectDueMistakes(
    filterMistakes(await listMistakes(scope), filter),
    Date.now(),
  );
  // A whole batch can be missing from this pack if it was answered on a newer one.
  for (const batch of splitIntoChunks(dueMistakes, DRILL_QUESTION_COUNT)) {
    const items = await loadQuestionItems(batch.map(mistake => mistake.questionId));
    if (items.length > 0) {
      return items;
    }
  }
  return [];
}

export interface MistakeGroup {
  conceptId: string;
  mistakes: Mistake[];
  dueCount: number;
}

/** Groups `mistakes` by concept, with the most due first. */
export function groupMistakes(mistakes: Mistake[], dueMistakes: Mistake[]): MistakeGroup[] {
  const groups = [...groupBy(mistakes, mistake => mistake.conceptId)].map(
    ([conceptId, conceptMistakes]) => ({
      conceptId,
      mistakes: conceptMistakes,
      dueCount: filterMistakes(dueMistakes, { conceptId }).length,
    }),
  );
  return sortBy(
    groups,
    group => -group.dueCount,
    group => -group.mistakes.length,
  );
}
