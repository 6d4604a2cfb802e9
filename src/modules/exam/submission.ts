import { v4 as createUuid } from 'uuid';
import type { ExamForm, Question } from '../../types/content';
import type { Attempt, Response, SectionScore } from '../../types/records';
import { NO_SELECTION, type ChoiceSelection } from '../../utils/choiceSelection';
import { replaceItem } from '../../utils/collections';
import { selectSections } from './attempts';
import { computeCompositeScore, scoreSection } from './scoring';

/** A student's work on one question of the open section. */
export interface DraftResponse extends ChoiceSelection {
  questionId: string;
  flagged: boolean;
  timeSpentMs: number;
}

export interface SectionSubmission {
  attempt: Attempt;
  form: ExamForm;
  questions: Question[];
  /** One for each of `questions`, in the same order. */
  drafts: DraftResponse[];
  timeUsedSec: number;
  submittedAt: string;
}

export function createBlankDraft(questionId: string): DraftResponse {
  return { ...NO_SELECTION, questionId, flagged: false, timeSpentMs: 0 };
}

/** Returns the records of a submitted section, and the attempt advanced past it. */
export function gradeSubmission(submission: SectionSubmission, earlierScores: SectionScore[]) {
  const { attempt, form, questions, drafts, timeUsedSec, submittedAt } = submission;
  const sections = selectSections(form, attempt);
  const { subject } = sections[attempt.currentSection];

  const responses = questions.map((question, questionIndex): Response => {
    const { chosenIndex, flagged, timeSpentMs } = drafts[questionIndex];
    return {
      id: createUuid(),
      attemptId: attempt.id,
      drillSessionId: null,
      questionId: question.id,
      conceptId: question.conceptId,
      subject,
      questionIndex,
      chosenIndex,
      isCorrect: chosenIndex === question.correctIndex,
      flagged,
      timeSpentMs,
      answeredAt: submittedAt,
    };
  });
  const score: SectionScore = {
    id: createUuid(),
    attemptId: attempt.id,
    subject,
    timeUsedSec,
    ...scoreSection(form, subject, responses),
  };

  const isLastSection = attempt.currentSection === sections.length - 1;
  const transition: Partial<Attempt> = isLastSection
    ? {
        state: 'completed',
        completedAt: submittedAt,
        compositeScore: computeCompositeScore(form, attempt.kind, [...earlierScores, score]),
      }
    : { currentSection: attempt.currentSection + 1 };
  const sectionSubmittedAt = replaceItem(
    attempt.sectionSubmittedAt,
    attempt.currentSection,
    submittedAt,
  );
  return { responses, score, attempt: { ...attempt, ...transition, sectionSubmittedAt } };
}

export function countDrafts(drafts: DraftResponse[]) {
  const blankCount = drafts.filter(draft => draft.chosenIndex === null).length;
  return {
    answeredCount: drafts.length - blankCount,
    blankCount,
    flaggedCount: drafts.filter(draft => draft.flagged).length,
  };
}
