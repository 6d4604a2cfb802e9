import { memo, useMemo } from 'react';
import { createStylesHook, radii, spacing } from '../../theme';
import type { Question } from '../../types/content';
import { getChoiceLetter } from '../../utils/choiceLetters';
import { AppText } from '../atoms/AppText';
import { Column, Row } from '../atoms/Flex';
import { Icon } from '../atoms/Icon';
import { TextTile } from '../atoms/TextTile';
import { Touchable } from '../atoms/Touchable';
import { RichText } from '../content/RichText';
import { getMarkdownSpeech } from '../content/speech';

interface ChoiceListProps {
  question: Question;
  questionNumber: number;
  chosenIndex: number | null;
  eliminatedIndexes: number[];
  onSelect: (choiceIndex: number) => void;
  onToggleElimination: (choiceIndex: number) => void;
}

interface ChoiceProps extends Omit<ChoiceListProps, 'chosenIndex' | 'eliminatedIndexes'> {
  choiceIndex: number;
  isSelected: boolean;
  isEliminated: boolean;
}

interface EliminateButtonProps extends Pick<
  ChoiceProps,
  'choiceIndex' | 'isEliminated' | 'onToggleElimination'
> {
  letter: string;
}

const EliminateButton = memo(
  ({ letter, choiceIndex, isEliminated, onToggleElimination }: EliminateButtonProps) => {
    const styles = useStyles();
    return (
      <Touchable
        aria-label={isEliminated ? `Undo crossing out ${letter}` : `Cross out ${letter}`}
        onPress={() => onToggleElimination(choiceIndex)}
        style={styles.eliminator}
      >
        {isEliminated ? (
          <AppText variant="label" font="bold">
            Undo
          </AppText>
        ) : (
          <Icon name="strikethrough" size={18} color="borderStrong" />
        )}
      </Touchable>
    );
  },
);

const Choice = memo(
  ({
    question,
    questionNumber,
    choiceIndex,
    isSelected,
    isEliminated,
    onSelect,
    onToggleElimination,
  }: ChoiceProps) => {
    const styles = useStyles();
    const markdown = question.choices[choiceIndex];
    const speech = useMemo(
      () => getMarkdownSpeech(markdown, question.assets),
      [markdown, question],
    );
    const letter = getChoiceLetter(questionNumber, choiceIndex);
    return (
      <Row
        align="stretch"
        style={[styles.choice, isSelected && styles.selected, isEliminated && styles.eliminated]}
      >
        <Touchable
          role="radio"
          aria-checked={isSelected}
          aria-label={`${letter}. ${speech}${isEliminated ? ', crossed out' : ''}`}
          onPress={() => onSelect(choiceIndex)}
          style={styles.answer}
        >
          <TextTile text={letter} tone={isSelected ? 'selected' : 'surface'} isRound />
          <Column grows aria-hidden>
            <RichText
              markdown={markdown}
              assets={question.assets}
              color={isEliminated ? 'textSecondary' : 'text'}
              isStruck={isEliminated}
            />
          </Column>
        </Touchable>
        <EliminateButton
          letter={letter}
          choiceIndex={choiceIndex}
          isEliminated={isEliminated}
          onToggleElimination={onToggleElimination}
        />
      </Row>
    );
  },
);

export function ChoiceList({ chosenIndex, eliminatedIndexes, ...props }: ChoiceListProps) {
  return (
    <Column gap="sm" role="radiogroup" aria-label="Choices">
      {props.question.choices.map((_, choiceIndex) => (
        <Choice
          key={choiceIndex}
          {...props}
          choiceIndex={choiceIndex}
          isSelected={choiceIndex === chosenIndex}
          isEliminated={eliminatedIndexes.includes(choiceIndex)}
        />
      ))}
    </Column>
  );
}

const useStyles = createStylesHook(colors => ({
  choice: {
    gap: 0,
    padding: 1,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // A shadow thickens the border, so that a selection needs no layout.
  selected: {
    boxShadow: `0 0 0 1px ${colors.selected}`,
    borderColor: colors.selected,
    backgroundColor: colors.selectedSubtle,
  },
  eliminated: {
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    backgroundColor: colors.background,
  },
  answer: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: 10,
    paddingVertical: spacing.sm,
  },
  eliminator: { minWidth: 48, alignItems: 'center', paddingHorizontal: 10 },
}));
