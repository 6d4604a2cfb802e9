import { createEmptyCard, fsrs, Rating } from 'ts-fsrs';
import type { CardReview } from '../../types/records';
import { sortBy } from '../../utils/collections';

export interface Schedule {
  dueAt: string;
  /** Zero while the card is in its same-day learning steps. */
  intervalDays: number;
  lastReviewedAt: string;
}

// Without fuzz, every device derives the same schedule from the same reviews.
const scheduler = fsrs({ enable_fuzz: false });

const RATINGS = { knew: Rating.Good, learning: Rating.Again } as const;

/** Replays the reviews of one card through FSRS. `reviews` must not be empty. */
export function computeSchedule(reviews: CardReview[]): Schedule {
  const orderedReviews = sortBy(
    reviews,
    review => review.reviewedAt,
    review => review.id,
  );
  let card = createEmptyCard(orderedReviews[0].reviewedAt);
  for (const review of orderedReviews) {
    card = scheduler.next(card, review.reviewedAt, RATINGS[review.result]).card;
  }
  return {
    dueAt: card.due.toISOString(),
    intervalDays: card.scheduled_days,
    lastReviewedAt: orderedReviews[orderedReviews.length - 1].reviewedAt,
  };
}
