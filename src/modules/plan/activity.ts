import type { UserScope } from '../../services/database/Table';
import { createRange } from '../../utils/collections';
import { getMidnight, MAX_TIMESTAMP } from '../../utils/time';

const DAYS_PER_QUERY = 60;

const ACTIVITY_SQL = `SELECT
  EXISTS (SELECT 1 FROM responses WHERE user_id = ? AND answered_at >= ? AND answered_at < ?) OR
  EXISTS (
    SELECT 1 FROM card_reviews WHERE user_id = ? AND reviewed_at >= ? AND reviewed_at < ? AND deleted = 0
  ) AS isActive`;

async function listDayActivity(
  scope: UserScope,
  nowMs: number,
  firstDaysAgo: number,
): Promise<boolean[]> {
  const midnights = createRange(DAYS_PER_QUERY + 1).map(index =>
    getMidnight(nowMs, 1 - firstDaysAgo - index),
  );
  const dayParameters = createRange(DAYS_PER_QUERY).map(index => [
    scope.userId,
    midnights[index + 1],
    midnights[index],
  ]);
  const rows = await scope.database.query<{ isActive: number }>(
    dayParameters.map(() => ACTIVITY_SQL).join(' UNION ALL '),
    dayParameters.flatMap(parameters => [...parameters, ...parameters]),
  );
  return rows.map(row => row.isActive === 1);
}

/** Counts consecutive local days with an answer or a card review. Today cannot break the streak. */
export async function countStreakDays(scope: UserScope, nowMs: number): Promise<number> {
  const activityByDaysAgo: boolean[] = [];
  while (!activityByDaysAgo.includes(false, 1)) {
    activityByDaysAgo.push(...(await listDayActivity(scope, nowMs, activityByDaysAgo.length)));
  }
  return activityByDaysAgo.indexOf(false, 1) - (activityByDaysAgo[0] ? 0 : 1);
}

export async function hasStudyHistory(scope: UserScope): Promise<boolean> {
  const allTime = [scope.userId, '', MAX_TIMESTAMP];
  const [{ isActive }] = await scope.database.query<{ isActive: number }>(ACTIVITY_SQL, [
    ...allTime,
    ...allTime,
  ]);
  return isActive === 1;
}
