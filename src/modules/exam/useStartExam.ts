import { useUserScope } from '../account/UserContext';
import { useSaveMutation } from '../runtime/useSaveMutation';
import { useSettings } from '../settings/useSettings';
import type { ExamForm, Subject } from '../../types/content';
import { startAttempt } from './attemptRepository';
import type { ExamOptions } from './attempts';

/** Returns the options for an exam under the remembered settings, and a way to start it. */
export function useStartExam(onStarted: () => void) {
  const scope = useUserScope();
  const { settings } = useSettings();
  const { saveChanges, isSaving } = useSaveMutation(
    (options: ExamOptions) => startAttempt(scope, options),
    { onSuccess: onStarted },
  );

  function buildExamOptions(
    form: ExamForm,
    subject: Subject | null = null,
    timed = settings.isTimedByDefault,
  ): ExamOptions {
    const isScienceRequired = !form.optionalSubjects.includes('science');
    return {
      formId: form.id,
      subject,
      timed,
      timeMultiplier: timed ? settings.timeMultiplier : 1,
      includesScience: subject
        ? subject === 'science'
        : isScienceRequired || settings.includesScience,
    };
  }

  return { buildExamOptions, startExam: saveChanges, isStarting: isSaving };
}
