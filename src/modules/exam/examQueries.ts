import { loadQuestionItems } from '../content/contentPack';
import { useRecordQuery, useSnapshotQuery } from '../runtime/queries';
import { findActiveExam } from './activeExam';
import { loadAttemptReport, loadExamHistory } from './history';

export function useActiveExam() {
  return useRecordQuery(['activeExam'], findActiveExam);
}

export function useExamHistory() {
  return useRecordQuery(['examHistory'], loadExamHistory);
}

export function useAttemptReport(attemptId: string) {
  return useRecordQuery(['attemptReport', attemptId], scope => loadAttemptReport(scope, attemptId));
}

/** Returns an attempt's form, and each of its responses with the question and passage. */
export function useAttemptReview(attemptId: string) {
  return useSnapshotQuery(async scope => {
    const { form, responses } = await loadAttemptReport(scope, attemptId);
    const items = await loadQuestionItems(responses.map(response => response.questionId));
    const itemsById = new Map(items.map(item => [item.question.id, item]));
    const entries = responses.flatMap(response => {
      const item = itemsById.get(response.questionId);
      return item
        ? { ...item, response, isScored: !form.unscoredQuestionIds.includes(response.questionId) }
        : [];
    });
    return { form, entries };
  });
}

export type AttemptReview = NonNullable<ReturnType<typeof useAttemptReview>['data']>;
export type ReviewEntry = AttemptReview['entries'][number];
