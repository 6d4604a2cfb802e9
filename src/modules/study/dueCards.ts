import type { UserScope } from '../../services/database/Table';
import { groupBy, removeDuplicates } from '../../utils/collections';
import { getMidnight, toTimestamp } from '../../utils/time';
import { listCardReviews } from './scheduleRepository';
import { computeSchedule } from './scheduling';

/**
 * The due cards of user ?1 at time ?3, on a day that ends at ?2. A card with an interval of days
 * is due for the whole of its local day; one in its learning steps is due from its exact time.
 */
const DUE_CARDS_SQL = `
  SELECT IFNULL(cards.id, card_id) AS cardId, IFNULL(pack_deck_id, deck_id) AS deckId, due_at, last_reviewed_at
  FROM card_schedules LEFT JOIN cards
    ON cards.user_id = ?1 AND original_card_id = card_id AND deleted = 0
  WHERE card_schedules.user_id = ?1 AND due_at < ?2 AND (interval_days > 0 OR due_at <= ?3)
    AND IFNULL(pack_deck_id, deck_id) IS NOT NULL`;

function getDueParameters(scope: UserScope, nowMs: number): string[] {
  return [scope.userId, getMidnight(nowMs, 1), toTimestamp(nowMs)];
}

/** The cards that the daily plan has left: due today, and not reviewed since it began at ?4. */
const PLANNED_CARDS_SQL = `${DUE_CARDS_SQL} AND last_reviewed_at < ?4`;

function getPlannedParameters(scope: UserScope, nowMs: number): string[] {
  const endOfDay = getMidnight(nowMs, 1);
  return [scope.userId, endOfDay, endOfDay, getMidnight(nowMs)];
}

export async function countDueCardsByDeck(
  scope: UserScope,
  nowMs: number,
): Promise<Map<string, number>> {
  const rows = await scope.database.query<{ deckId: string; dueCount: number }>(
    `SELECT deckId, COUNT(*) AS dueCount FROM (${DUE_CARDS_SQL}) GROUP BY deckId`,
    getDueParameters(scope, nowMs),
  );
  return new Map(rows.map(row => [row.deckId, row.dueCount]));
}

/** Returns the ids of all due cards, the most overdue first. */
export async function listDueCardIds(scope: UserScope, nowMs: number): Promise<string[]> {
  const rows = await scope.database.query<{ cardId: string }>(
    `SELECT cardId FROM (${DUE_CARDS_SQL}) ORDER BY due_at, cardId`,
    getDueParameters(scope, nowMs),
  );
  return rows.map(row => row.cardId);
}

/** Returns the ids of the cards that the daily plan has left, the most overdue first. */
export async function listPlannedCardIds(scope: UserScope, nowMs: number): Promise<string[]> {
  const rows = await scope.database.query<{ cardId: string }>(
    `SELECT cardId FROM (${PLANNED_CARDS_SQL}) ORDER BY due_at, cardId`,
    getPlannedParameters(scope, nowMs),
  );
  return rows.map(row => row.cardId);
}

/** Counts the cards that were due when today began, and how many of them were reviewed since. */
export async function countTodaysCards(scope: UserScope, nowMs: number) {
  const startOfDay = getMidnight(nowMs);
  const endOfDay = getMidnight(nowMs, 1);
  const [[{ remainingCount }], reviewedCards] = await Promise.all([
    scope.database.query<{ remainingCount: number }>(
      `SELECT COUNT(*) AS remainingCount FROM (${PLANNED_CARDS_SQL})`,
      getPlannedParameters(scope, nowMs),
    ),
    scope.database.query<{ cardId: string }>(
      'SELECT card_id AS cardId FROM card_reviews WHERE user_id = ? AND reviewed_at >= ? AND deleted = 0',
      [scope.userId, startOfDay],
    ),
  ]);
  const reviews = await listCardReviews(
    scope,
    removeDuplicates(reviewedCards.map(row => row.cardId)),
  );
  const earlierReviews = groupBy(
    reviews.filter(review => review.reviewedAt < startOfDay),
    review => review.cardId,
  );
  const reviewedCount = [...earlierReviews.values()].filter(
    cardReviews => computeSchedule(cardReviews).dueAt < endOfDay,
  ).length;
  return { dueCount: remainingCount + reviewedCount, reviewedCount };
}
