import type { IconName } from '../../../components/atoms/icons';
import type { Subject } from '../../../types/content';

interface Direction {
  icon: IconName;
  text: string;
}

const SUBJECT_DIRECTIONS: Record<Subject, Direction[]> = {
  english: [
    {
      icon: 'english',
      text: 'Each passage has numbered, underlined portions. Pick the best version of each, or “No Change” if the original is best.',
    },
    {
      icon: 'lesson',
      text: 'A number with no underline asks about that point, its paragraph or the whole passage.',
    },
  ],
  math: [
    {
      icon: 'calculator',
      text: 'A calculator is allowed on every question, so have yours ready. There is no formula sheet.',
    },
    {
      icon: 'trendUp',
      text: 'Questions get harder as you go. Each is worth the same, so don’t stay long on one.',
    },
  ],
  reading: [
    {
      icon: 'reading',
      text: 'Answer from what each passage states or implies. You can look back at it as often as you like.',
    },
    { icon: 'chevronsUpDown', text: 'Drag the divider to give the passage more room.' },
  ],
  science: [
    {
      icon: 'science',
      text: 'Answer from each passage and its graphs and tables. A calculator is not allowed.',
    },
    { icon: 'search', text: 'Tap a figure to see it full screen.' },
  ],
};

export function getDirections(subject: Subject, timed: boolean): Direction[] {
  const clockText = timed
    ? 'The clock runs even if you leave the app. Tap the timer to hide it until five minutes remain.'
    : 'There is no time limit, and you can pause whenever you like.';
  return [
    ...SUBJECT_DIRECTIONS[subject],
    {
      icon: 'flag',
      text: 'Wrong answers cost nothing, so answer everything. Flag a question to come back to it.',
    },
    { icon: 'timer', text: clockText },
  ];
}
