import { findActiveExam } from '../../../../modules/exam/activeExam';
import { findLastScoredExam } from '../../../../modules/exam/history';
import { countStreakDays, hasStudyHistory } from '../../../../modules/plan/activity';
import { loadPlanInput } from '../../../../modules/plan/planRepository';
import { useRecordQuery } from '../../../../modules/runtime/queries';
import type { UserScope } from '../../../../services/database/Table';

async function loadHomeData(scope: UserScope) {
  const nowMs = Date.now();
  const [activeExam, lastExam, hasHistory, planInput, streakDayCount] = await Promise.all([
    findActiveExam(scope),
    findLastScoredExam(scope),
    hasStudyHistory(scope),
    loadPlanInput(scope, nowMs),
    countStreakDays(scope, nowMs),
  ]);
  return { activeExam, lastExam, hasHistory, planInput, streakDayCount };
}

export function useHomeData() {
  return useRecordQuery(['home'], loadHomeData, { dependsOnClock: true });
}
