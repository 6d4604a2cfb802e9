import { v4 as createUuid } from 'uuid';
import type { UserScope } from '../../services/database/Table';
import { cardReviewsTable } from '../../services/database/tables';
import type { CardReview, ReviewResult } from '../../types/records';
import { getCurrentTimestamp } from '../../utils/time';
import { buildDeletions, buildUploads } from '../sync/outbox';
import { buildScheduleUpdates } from './scheduleRepository';

export function createCardReview(cardId: string, result: ReviewResult): CardReview {
  return { id: createUuid(), cardId, result, reviewedAt: getCurrentTimestamp() };
}

export function saveCardReview(scope: UserScope, review: CardReview): Promise<void> {
  return scope.database.runTransaction(async () => [
    ...cardReviewsTable.buildInserts(scope, [review]),
    ...buildUploads(scope, 'cardReviews', [review]),
    ...(await buildScheduleUpdates(scope, [review], [])),
  ]);
}

export function undoCardReview(scope: UserScope, review: CardReview): Promise<void> {
  return scope.database.runTransaction(async () => [
    ...buildDeletions(scope, 'cardReviews', [review.id]),
    ...(await buildScheduleUpdates(scope, [], [review])),
  ]);
}
