import type { IconName } from '../../../components/atoms/icons';
import { SUBJECT_NAMES } from '../../../config/subjects';
import { getMasteryPercent, type ConceptMastery } from '../../../modules/concepts/mastery';
import { getForm } from '../../../modules/content/contentPack';
import type { PlanTask } from '../../../modules/plan/planTypes';
import type { Tone } from '../../../theme';
import type { Attempt } from '../../../types/records';
import { formatCount, joinDetails } from '../../../utils/format';

interface TaskDescription {
  title: string;
  reason: string;
  icon: IconName;
  tone: Tone;
}

function describeDrillReason(mastery: ConceptMastery, pointsBelowTarget: number | null): string {
  const masteryText =
    mastery.answeredCount === 0 ? 'Not started' : `${getMasteryPercent(mastery)}% mastery`;
  const subjectName = SUBJECT_NAMES[mastery.concept.subject];
  return joinDetails(
    masteryText,
    pointsBelowTarget
      ? `${subjectName} is ${pointsBelowTarget} below target`
      : 'Most points to gain',
  );
}

export function describeTask(task: PlanTask, activeAttempt?: Attempt): TaskDescription {
  switch (task.kind) {
    case 'exam':
      return {
        title:
          activeAttempt?.kind === 'full'
            ? `Finish ${getForm(activeAttempt.formId).title}`
            : `Take ${task.isComplete ? 'a full exam' : task.form.title}`,
        reason:
          task.daysSinceLastExam === null
            ? 'Find your starting score'
            : `${formatCount(task.daysSinceLastExam, 'day')} since your last exam`,
        icon: 'exam',
        tone: 'neutral',
      };
    case 'mistakes':
      return {
        title: `Retry ${formatCount(task.questionCount, 'mistake')}`,
        reason: `${task.dueCount} due for another try`,
        icon: 'checklist',
        tone: 'neutral',
      };
    case 'drill': {
      const { name, subject } = task.mastery.concept;
      return {
        title: `Drill ${name}`,
        reason: describeDrillReason(task.mastery, task.pointsBelowTarget),
        icon: subject,
        tone: subject,
      };
    }
    case 'cards':
      return {
        title: `Study ${formatCount(task.cardCount, 'flashcard')}`,
        reason: `${task.dueCount} due today`,
        icon: 'decks',
        tone: 'neutral',
      };
  }
}
