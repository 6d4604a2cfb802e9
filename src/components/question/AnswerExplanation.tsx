import { useState, type ComponentType } from 'react';
import { StyleSheet } from 'react-native';
import { getChoiceLetter } from '../../utils/choiceLetters';
import { AppText } from '../atoms/AppText';
import { Column, Row, type FlexProps } from '../atoms/Flex';
import { TextButton } from '../atoms/TextButton';
import { TextTile } from '../atoms/TextTile';
import { RichText } from '../content/RichText';
import type { AnswerProps } from './AnswerComparison';

export function ChoiceRationales({ question, questionNumber }: AnswerProps) {
  return question.choices.map((choice, choiceIndex) => (
    <Row key={choiceIndex} gap="md" align="flex-start">
      <TextTile
        text={getChoiceLetter(questionNumber, choiceIndex)}
        tone={choiceIndex === question.correctIndex ? 'correct' : 'surface'}
        isRound
      />
      <Column gap="xxs" grows>
        <RichText markdown={choice} assets={question.assets} />
        <RichText
          markdown={question.choiceRationales[choiceIndex]}
          assets={question.assets}
          fontSize={15}
          color="textSecondary"
        />
      </Column>
    </Row>
  ));
}

interface AnswerExplanationProps extends AnswerProps {
  /** Wraps each part, for example in a card. */
  Part?: ComponentType<FlexProps>;
}

/** The worked explanation, why the chosen answer fails, and every choice's rationale on request. */
export function AnswerExplanation({ Part = Column, ...answer }: AnswerExplanationProps) {
  const { question, questionNumber, chosenIndex } = answer;
  const [showsAllChoices, setShowsAllChoices] = useState(false);
  return (
    <Column gap="md">
      <Part gap="sm">
        <AppText variant="heading" role="heading">
          How to solve it
        </AppText>
        <RichText markdown={question.explanation} assets={question.assets} />
      </Part>
      {chosenIndex !== null && chosenIndex !== question.correctIndex && (
        <Part gap="sm">
          <AppText
            variant="heading"
            role="heading"
          >{`Why ${getChoiceLetter(questionNumber, chosenIndex)} fails`}</AppText>
          <RichText markdown={question.choiceRationales[chosenIndex]} assets={question.assets} />
        </Part>
      )}
      {showsAllChoices ? (
        <Part gap="md">
          <AppText variant="heading" role="heading">
            Every choice
          </AppText>
          <ChoiceRationales {...answer} />
        </Part>
      ) : (
        <TextButton
          label="Explain every choice"
          trailingIcon="chevronDown"
          onPress={() => setShowsAllChoices(true)}
          style={styles.toggle}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ toggle: { marginVertical: -6 } });
