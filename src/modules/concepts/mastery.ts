import type { UserScope } from '../../services/database/Table';
import type { ConceptSummary } from '../../types/content';
import { computePercent } from '../../utils/numbers';
import { MAX_TIMESTAMP } from '../../utils/time';
import { manifest } from '../content/contentPack';

export const MASTERY_WINDOW_SIZE = 20;

const MIN_ANSWER_COUNT_FOR_LEVEL = 5;
const NEEDS_WORK_BELOW_PERCENT = 50;
const STRONG_FROM_PERCENT = 85;

export interface ConceptMastery {
  concept: ConceptSummary;
  answeredCount: number;
  correctCount: number;
}

export function getMasteryPercent({ correctCount, answeredCount }: ConceptMastery): number {
  return computePercent(correctCount, answeredCount);
}

export function getMasteryLevel(mastery: ConceptMastery): 'strong' | 'needsWork' | null {
  if (mastery.answeredCount < MIN_ANSWER_COUNT_FOR_LEVEL) {
    return null;
  }
  const percent = getMasteryPercent(mastery);
  if (percent >= STRONG_FROM_PERCENT) {
    return 'strong';
  }
  return percent < NEEDS_WORK_BELOW_PERCENT ? 'needsWork' : null;
}

/** Reads a fixed number of index entries, however long the history is. */
const CONCEPT_COUNTS_SQL = `SELECT ? AS conceptId, COUNT(*) AS answeredCount, TOTAL(is_correct) AS correctCount
  FROM (
    SELECT is_correct FROM responses
    WHERE user_id = ? AND concept_id = ? AND chosen_index IS NOT NULL AND answered_at < ?
    ORDER BY answered_at DESC, id DESC LIMIT ${MASTERY_WINDOW_SIZE}
  )`;

/** Counts each concept's latest answers before `beforeTime`, from drills and submitted sections. */
export async function loadMastery(
  scope: UserScope,
  beforeTime = MAX_TIMESTAMP,
): Promise<ConceptMastery[]> {
  const rows = await scope.database.query<{
    conceptId: string;
    answeredCount: number;
    correctCount: number;
  }>(
    manifest.concepts.map(() => CONCEPT_COUNTS_SQL).join(' UNION ALL '),
    manifest.concepts.flatMap(({ id }) => [id, scope.userId, id, beforeTime]),
  );
  return manifest.concepts.map(concept => {
    const { answeredCount = 0, correctCount = 0 } =
      rows.find(row => row.conceptId === concept.id) ?? {};
    return { concept, answeredCount, correctCount };
  });
}
