import dayjs from 'dayjs';
import type { UserScope } from '../../services/database/Table';
import { toTimestamp } from '../../utils/time';
import { getForm, loadQuestionItems } from '../content/contentPack';
import {
  findActiveAttempt,
  findExamProgress,
  listDraftResponses,
  saveOpenSection,
} from './attemptRepository';
import { selectSections } from './attempts';
import { compensateClockChange, getDeadlineMs } from './sectionClock';
import type { OpenSection } from './SectionSession';
import { createBlankDraft } from './submission';

/** Stores the correction for a device clock that was set back while no section was on screen. */
async function saveClockCompensation(scope: UserScope): Promise<void> {
  const [attempt, progress] = await Promise.all([
    findActiveAttempt(scope),
    findExamProgress(scope),
  ]);
  const lastObservedMs = dayjs(progress?.lastObservedAt).valueOf();
  const nowMs = Date.now();
  if (attempt && progress && nowMs < lastObservedMs) {
    await saveOpenSection(
      scope,
      compensateClockChange(attempt, lastObservedMs, nowMs),
      { ...progress, lastObservedAt: toTimestamp(nowMs) },
      [],
    );
  }
}

/** Returns the exam in progress without loading its questions, or null if there is none. */
export async function findActiveExam(scope: UserScope) {
  // The runner does not wait for its last write before it closes.
  await scope.database.waitForWrites();
  await saveClockCompensation(scope);
  const [attempt, progress] = await Promise.all([
    findActiveAttempt(scope),
    findExamProgress(scope),
  ]);
  if (!attempt) {
    return null;
  }
  const form = getForm(attempt.formId);
  const sections = selectSections(form, attempt);
  const section = sections[attempt.currentSection];
  return {
    attempt,
    form,
    sections,
    section,
    progress,
    deadlineMs: getDeadlineMs(attempt, section),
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
