import type { ReviewResult } from '../../types/records';
import { createCardReview } from './reviewRepository';
import {
  createRound,
  getCurrentCardId,
  gradeCurrentCard,
  shuffleRemainingCards,
  summarizeRound,
  undoLastGrade,
} from './studyRound';

function gradeCards(cardIds: string, ...results: ReviewResult[]) {
  return results.reduce(
    (round, result) => gradeCurrentCard(round, createCardReview('card', result)),
    createRound([...cardIds]),
  );
}

it('brings a missed card back after eight others', () => {
  expect(gradeCards('abcdefghijk', 'learning').queue.join('')).toBe('abcdefghiajk');
});

it('brings back the last card of a round', () => {
  expect(getCurrentCardId(gradeCards('ab', 'knew', 'learning'))).toBe('b');
});

it('removes the returning card when its miss is undone', () => {
  expect(undoLastGrade(gradeCards('abc', 'learning'))).toEqual(createRound(['a', 'b', 'c']));
});

it('tallies a card by its first grade', () => {
  expect(summarizeRound(gradeCards('ab', 'learning', 'knew', 'knew'))).toMatchObject({
    knewCount: 1,
    missedCardIds: ['a'],
  });
});

it('shuffles only the cards that are still to come', () => {
  const round = gradeCards('abcde', 'knew', 'knew');
  jest
    .spyOn(Math, 'random')
    .mockReturnValueOnce(0.3)
    .mockReturnValueOnce(0.2)
    .mockReturnValueOnce(0.1);

  expect(shuffleRemainingCards(round).queue.join('')).toBe('abedc');
});
