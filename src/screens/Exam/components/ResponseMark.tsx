import { View } from 'react-native';
import { IconTile } from '../../../components/atoms/IconTile';
import { SUBJECT_NAMES } from '../../../config/subjects';
import type { Response } from '../../../types/records';

export function getResponseTitle({ subject, questionIndex }: Response): string {
  return `${SUBJECT_NAMES[subject]} ${questionIndex + 1}`;
}

const MARKS = {
  Correct: { icon: 'check', tone: 'success' },
  Wrong: { icon: 'close', tone: 'danger' },
  Blank: { icon: 'minus', tone: 'danger' },
} as const;

export function ResponseMark({ response }: { response: Response }) {
  const missLabel = response.chosenIndex === null ? 'Blank' : 'Wrong';
  const label = response.isCorrect ? 'Correct' : missLabel;
  return (
    <View collapsable={false} role="img" aria-label={label}>
      <IconTile {...MARKS[label]} size={32} isRound />
    </View>
  );
}
