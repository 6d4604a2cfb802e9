import { StyleSheet } from 'react-native';
import { radii, spacing, useBreakpoint, useColors } from '../../theme';
import type { Question } from '../../types/content';
import { getChoiceLetter } from '../../utils/choiceLetters';
import { sumBy } from '../../utils/collections';
import { FORMULA_UNITS_PER_EM } from '../../utils/formulaLayout';
import { AppText } from '../atoms/AppText';
import { Column, Row } from '../atoms/Flex';
import { Icon } from '../atoms/Icon';
import { TextTile } from '../atoms/TextTile';
import { getBlockSpans, parseMarkdown } from '../content/parseMarkdown';
import { RichText } from '../content/RichText';

export interface AnswerProps {
  question: Question;
  questionNumber: number;
  chosenIndex: number | null;
}

const AVERAGE_CHARACTER_WIDTH_EM = 0.5;
const HALF_WIDTH_BOX_EM = 5;

function estimateChoiceWidthEm(question: Question, choiceIndex: number): number {
  return sumBy(parseMarkdown(question.choices[choiceIndex]).flatMap(getBlockSpans), span => {
    if (span.kind === 'formula') {
      return question.assets.formulas[span.formulaIndex].width / FORMULA_UNITS_PER_EM;
    }
    return span.kind === 'text' ? span.text.length * AVERAGE_CHARACTER_WIDTH_EM : 0;
  });
}

function AnswerBox({
  question,
  questionNumber,
  chosenIndex,
  choiceIndex,
  grows,
}: AnswerProps & { choiceIndex: number; grows: boolean }) {
  const colors = useColors();
  const isCorrect = choiceIndex === question.correctIndex;
  const color = isCorrect ? 'success' : 'danger';
  return (
    <Column
      gap="sm"
      grows={grows}
      style={[styles.box, { backgroundColor: colors[`${color}Subtle`] }]}
    >
      <Row gap="xs">
        <Icon name={isCorrect ? 'check' : 'close'} size={16} color={color} />
        <AppText variant="label" font="bold" color={color}>
          {choiceIndex === chosenIndex ? 'Your answer' : 'Correct answer'}
        </AppText>
      </Row>
      <Row gap="md">
        <TextTile
          text={getChoiceLetter(questionNumber, choiceIndex)}
          tone={isCorrect ? 'correct' : 'destructive'}
          isRound
        />
        <Column grows>
          <RichText markdown={question.choices[choiceIndex]} assets={question.assets} />
        </Column>
      </Row>
    </Column>
  );
}

/** The chosen answer and the correct one, side by side when both are short. */
export function AnswerComparison(props: AnswerProps) {
  const { question, chosenIndex } = props;
  const { isNarrow } = useBreakpoint();
  const isWrong = chosenIndex !== null && chosenIndex !== question.correctIndex;
  const choiceIndexes = isWrong ? [chosenIndex, question.correctIndex] : [question.correctIndex];
  const isSideBySide =
    !isNarrow &&
    choiceIndexes.every(index => estimateChoiceWidthEm(question, index) <= HALF_WIDTH_BOX_EM);
  const Container = isSideBySide ? Row : Column;
  return (
    <Container gap="sm" align="stretch">
      {choiceIndexes.map(choiceIndex => (
        <AnswerBox key={choiceIndex} {...props} choiceIndex={choiceIndex} grows={isSideBySide} />
      ))}
    </Container>
  );
}

const styles = StyleSheet.create({ box: { padding: spacing.md, borderRadius: radii.input } });
