import type { QuestionItem } from '../../types/content';
import { sortBy } from '../../utils/collections';

export interface LatestResponse {
  questionId: string;
  answeredAt: string;
  isCorrect: boolean;
}

/** Orders a drill: unseen questions by rising difficulty, then missed ones, then the stalest. */
export function orderDrillItems(
  items: QuestionItem[],
  latestResponses: LatestResponse[],
): QuestionItem[] {
  const findLatest = (item: QuestionItem) =>
    latestResponses.find(({ questionId }) => questionId === item.question.id);
  const unseenItems = items.filter(item => !findLatest(item));
  const seenItems = items.filter(findLatest);
  return [
    ...sortBy(unseenItems, item => item.question.difficulty),
    ...sortBy(
      seenItems,
      item => Number(findLatest(item)?.isCorrect),
      item => findLatest(item)?.answeredAt ?? '',
    ),
  ];
}
