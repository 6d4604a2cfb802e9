import { memo, useDeferredValue } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../../components/atoms/AppText';
import { Icon } from '../../../../components/atoms/Icon';
import { Touchable } from '../../../../components/atoms/Touchable';
import { useStore } from '../../../../hooks/useStore';
import { SectionSession } from '../../../../modules/exam/SectionSession';
import type { DraftResponse } from '../../../../modules/exam/submission';
import { useStyles } from '../styles';

interface GridCellProps {
  questionIndex: number;
  onSelect: (questionIndex: number) => void;
}

interface CellButtonProps extends GridCellProps {
  draft: DraftResponse;
  isCurrent: boolean;
}

const CellButton = memo(({ questionIndex, draft, isCurrent, onSelect }: CellButtonProps) => {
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
      <AppText font="bold" color={isCurrent ? 'text' : restingColor} isCentered>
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

/** Follows its question in a background pass, so that it never delays the question itself. */
export function GridCell({ session, ...props }: GridCellProps & { session: SectionSession }) {
  const draft = useStore(session, state => state.drafts[props.questionIndex]);
  const isCurrent = useStore(session, state => state.questionIndex === props.questionIndex);
  return (
    <CellButton
      {...props}
      draft={useDeferredValue(draft)}
      isCurrent={useDeferredValue(isCurrent)}
    />
  );
}
