import type { CardReview, ReviewResult } from '../../types/records';
import { shuffleItems } from '../../utils/collections';

/** A missed card returns after this many others, or at the end of a shorter queue. */
const REQUEUE_DISTANCE = 8;

interface Grade {
  cardId: string;
  review: CardReview;
}

/** `grades[index]` is the grade of `queue[index]`, so the current card is at `grades.length`. */
export interface StudyRound {
  cardCount: number;
  queue: string[];
  grades: Grade[];
}

export function createRound(cardIds: string[]): StudyRound {
  return { cardCount: cardIds.length, queue: cardIds, grades: [] };
}

export function getCurrentCardId(round: StudyRound): string | undefined {
  return round.queue[round.grades.length];
}

export function gradeCurrentCard(round: StudyRound, review: CardReview): StudyRound {
  const currentIndex = round.grades.length;
  const cardId = round.queue[currentIndex];
  const queue = [...round.queue];
  if (review.result === 'learning') {
    queue.splice(currentIndex + 1 + REQUEUE_DISTANCE, 0, cardId);
  }
  return { ...round, queue, grades: [...round.grades, { cardId, review }] };
}

export function undoLastGrade(round: StudyRound): StudyRound {
  const grades = round.grades.slice(0, -1);
  const cardId = round.queue[grades.length];
  const queue = round.queue.filter((id, index) => id !== cardId || index <= grades.length);
  return { ...round, queue, grades };
}

/** Drops the current card, which another device has deleted. */
export function removeCurrentCard(round: StudyRound): StudyRound {
  const queue = round.queue.filter((_, index) => index !== round.grades.length);
  return { ...round, queue, cardCount: new Set(queue).size };
}

export function shuffleRemainingCards(round: StudyRound): StudyRound {
  const currentIndex = round.grades.length;
  return {
    ...round,
    queue: [
      ...round.queue.slice(0, currentIndex),
      ...shuffleItems(round.queue.slice(currentIndex)),
    ],
  };
}

/** Tallies each card by its first grade in the round. */
export function summarizeRound(round: StudyRound) {
  const firstResults = new Map<string, ReviewResult>();
  for (const { cardId, review } of round.grades) {
    firstResults.set(cardId, firstResults.get(cardId) ?? review.result);
  }
  const missedCardIds = [...firstResults.keys()].filter(
    cardId => firstResults.get(cardId) === 'learning',
  );
  return {
    results: [...firstResults.values()],
    knewCount: firstResults.size - missedCardIds.length,
    missedCardIds,
  };
}
