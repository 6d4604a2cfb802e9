import { v4 as createUuid } from 'uuid';
import type { ExamForm, ExamSection } from '../../types/content';
import type { Attempt } from '../../types/records';

export type ExamOptions = Pick<
  Attempt,
  'formId' | 'subject' | 'timed' | 'timeMultiplier' | 'includesScience'
>;

export function createAttempt(options: ExamOptions, startedAt: string): Attempt {
  return {
    ...options,
    id: createUuid(),
    kind: options.subject ? 'subject' : 'full',
    state: 'in_progress',
    currentSection: 0,
    sectionStartedAt: [],
    sectionSubmittedAt: [],
    startedAt,
    completedAt: null,
    compositeScore: null,
  };
}

/** Returns the sections of `form` that `options` select, with their time limits multiplied. */
export function selectSections(
  form: ExamForm,
  options: Pick<ExamOptions, 'subject' | 'timeMultiplier' | 'includesScience'>,
): ExamSection[] {
  return form.sections
    .filter(({ subject }) =>
      options.subject
        ? subject === options.subject
        : options.includesScience || !form.optionalSubjects.includes(subject),
    )
    .map(section => ({
      ...section,
      timeLimitSec: Math.round(section.timeLimitSec * options.timeMultiplier),
    }));
}
