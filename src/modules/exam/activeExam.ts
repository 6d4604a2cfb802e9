import dayjs from 'dayjs';
import type { UserScope } from '../../services/database/Table';
import { getForm, loadQuestionItems } from '../content/contentPack';
import { findActiveAttempt, findExamProgress, listDraftResponses } from './attemptRepository';
import { selectSections } from './attempts';
import { compensateClockChange, getDeadlineMs } from './sectionClock';
import type { OpenSection } from './SectionSession';
import { createBlankDraft } from './submission';

/** Returns the exam in progress without loading its questions, or null if there is none. */
export async function findActiveExam(scope: UserScope) {
  const attempt = await findActiveAttempt(scope);
  if (!attempt) {
    return null;
  }
  const form = getForm(attempt.formId);
  const sections = selectSections(form, attempt);
  const section = sections[attempt.currentSection];
  const progress = await findExamProgress(scope);
  const compensatedAttempt = compensateClockChange(
    attempt,
    dayjs(progress?.lastObservedAt).valueOf(),
    Date.now(),
  );
  return {
    attempt,
    form,
    sections,
    section,
    progress,
    deadlineMs: getDeadlineMs(compensatedAttempt, section),
  };
}

export type ActiveExam = NonNullable<Awaited<ReturnType<typeof findActiveExam>>>;

export async function loadOpenSection(scope: UserScope): Promise<OpenSection> {
  const exam = await findActiveExam(scope);
  if (!exam) {
    throw new Error('no attempt has state in_progress');
  }
  const [items, savedDrafts] = await Promise.all([
    loadQuestionItems(exam.section.questionIds),
    listDraftResponses(scope),
  ]);
  const drafts = items.map(
    ({ question }) =>
      savedDrafts.find(draft => draft.questionId === question.id) ?? createBlankDraft(question.id),
  );
  return { ...exam, items, drafts };
}
