import type { UserScope } from '../../services/database/Table';
import { drillSessionsTable, responsesTable } from '../../services/database/tables';
import { getMidnight } from '../../utils/time';
import type { UserGoals } from '../account/users';
import { loadMastery } from '../concepts/mastery';
import { manifest } from '../content/contentPack';
import { getEndTime, loadExamHistory, type ExamResult } from '../exam/history';
import { listMistakes } from '../mistakes/mistakes';
import { countTodaysCards } from '../study/dueCards';
import type { PlanInput } from './planTypes';

/** A drilled concept is not planned again for this long, while its missed questions return. */
const DRILL_COOLDOWN_DAYS = 6;

/** Returns `result` as it stood at `time`, when an exam that spans midnight was unfinished. */
function getResultAt(result: ExamResult, time: string): ExamResult {
  const { attempt, scores } = result;
  const earlierScores = scores.filter(
    (_, index) => (attempt.sectionSubmittedAt[index] ?? time) < time,
  );
  if (earlierScores.length === scores.length) {
    return result;
  }
  return {
    ...result,
    scores: earlierScores,
    attempt: { ...attempt, state: 'in_progress', completedAt: null, compositeScore: null },
  };
}

export async function loadPlanInput(
  scope: UserScope,
  nowMs: number,
): Promise<Omit<PlanInput, keyof UserGoals>> {
  const midnight = getMidnight(nowMs);
  const [history, masteries, mistakes, recentDrills, responses, cards] = await Promise.all([
    loadExamHistory(scope),
    loadMastery(scope, midnight),
    listMistakes(scope, midnight),
    drillSessionsTable.findRecords(scope, 'started_at >= ? AND started_at < ?', [
      getMidnight(nowMs, -DRILL_COOLDOWN_DAYS),
      midnight,
    ]),
    responsesTable.findRecords(scope, 'answered_at >= ?', [midnight]),
    countTodaysCards(scope, nowMs),
  ]);
  return {
    nowMs,
    forms: manifest.forms,
    beforeToday: {
      results: history.map(result => getResultAt(result, midnight)),
      masteries,
      mistakes,
      recentlyDrilledConceptIds: recentDrills.flatMap(session => session.conceptId ?? []),
      dueCardCount: cards.dueCount,
    },
    today: {
      results: history.filter(result => getEndTime(result.attempt) >= midnight),
      responses,
      reviewedDueCardCount: cards.reviewedCount,
    },
  };
}
