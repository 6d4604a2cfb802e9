import { createListStatements } from '../../services/database/statements';
import { Table, type UserScope } from '../../services/database/Table';
import { cardReviewsTable } from '../../services/database/tables';
import type { SqlStatement } from '../../services/database/types';
import type { CardReview } from '../../types/records';
import { groupBy, removeDuplicates } from '../../utils/collections';
import { findPackDeckOfCard } from '../content/contentPack';
import { computeSchedule, type Schedule } from './scheduling';

const schedulesTable = new Table<Schedule & { cardId: string; packDeckId: string | null }>(
  'card_schedules',
  {
    cardId: 'scalar',
    packDeckId: 'scalar',
    dueAt: 'scalar',
    intervalDays: 'scalar',
    lastReviewedAt: 'scalar',
  },
);

export function listCardReviews(scope: UserScope, cardIds: string[]): Promise<CardReview[]> {
  return cardReviewsTable.findRecordsInList(scope, 'deleted = 0 AND card_id IN', cardIds);
}

/** Recomputes the schedules that a transaction affects by adding and removing these reviews. */
export async function buildScheduleUpdates(
  scope: UserScope,
  addedReviews: CardReview[],
  removedReviews: CardReview[],
): Promise<SqlStatement[]> {
  const cardIds = removeDuplicates(
    [...addedReviews, ...removedReviews].map(review => review.cardId),
  );
  const storedReviews = await listCardReviews(scope, cardIds);
  // A pulled page can repeat a review that this device has since undone.
  const undoneReviews = await cardReviewsTable.findRecordsInList(
    scope,
    'deleted = 1 AND card_id IN',
    cardIds,
  );

  const reviewsById = new Map(
    [...storedReviews, ...addedReviews].map(review => [review.id, review]),
  );
  [...removedReviews, ...undoneReviews].forEach(review => reviewsById.delete(review.id));
  const schedules = [...groupBy([...reviewsById.values()], review => review.cardId)].map(
    ([cardId, reviews]) => ({
      cardId,
      packDeckId: findPackDeckOfCard(cardId)?.id ?? null,
      ...computeSchedule(reviews),
    }),
  );
  return [
    ...createListStatements(
      'DELETE FROM card_schedules WHERE user_id = ? AND card_id IN',
      [scope.userId],
      cardIds,
    ),
    ...schedulesTable.buildInserts(scope, schedules),
  ];
}

/** Recomputes the account's schedules for a transaction that assigns the guest's reviews to it. */
export async function buildMergedSchedules(
  guestScope: UserScope,
  accountScope: UserScope,
): Promise<SqlStatement[]> {
  return buildScheduleUpdates(accountScope, await cardReviewsTable.findRecords(guestScope), []);
}
