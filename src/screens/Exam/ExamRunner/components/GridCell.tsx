import { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../../components/atoms/AppText';
import { Icon } from '../../../../components/atoms/Icon';
import { Touchable } from '../../../../components/atoms/Touchable';
import type { DraftResponse } from '../../../../modules/exam/submission';
import { useStyles } from '../styles';

interface GridCellProps {
  questionIndex: number;
  draft: DraftResponse;
  isCurrent: boolean;
  onSelect: (questionIndex: number) => void;
}

export const GridCell = memo(({ questionIndex, draft, isCurrent, onSelect }: GridCellProps) => {
  const styles = useStyles();
  const isAnswered = draft.chosenIndex !== null;
  const restingColor = isAnswered ? 'onSelected' : 'textSecondary';
  return (
    <Touchable
      aria-label={`Question ${questionIndex + 1}, ${isAnswered ? 'answered' : 'blank'}${draft.flagged ? ', flagged' : ''}`}
      aria-selected={isCurrent}
      onPress={() => onSelect(questionIndex)}
      style={[
        styles.cell,
        styles.blank,
        isAnswered && styles.answered,
        isCurrent && styles.current,
      ]}
    >
      <AppText
        font="bold"
        color={isCurrent ? 'text' : restingColor}
        maxFontSizeMultiplier={1.6}
        isCentered
      >
        {questionIndex + 1}
      </AppText>
      {draft.flagged && (
        <View style={styles.flagBadge}>
          <Icon name="flag" size={11} color="warning" fill="warningFill" />
        </View>
      )}
    </Touchable>
  );
});
