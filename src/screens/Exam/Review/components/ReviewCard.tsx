import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../components/atoms/Button';
import { Column } from '../../../../components/atoms/Flex';
import { Icon } from '../../../../components/atoms/Icon';
import { ListCard } from '../../../../components/molecules/ListCard';
import { ListRow } from '../../../../components/molecules/ListRow';
import { Notice } from '../../../../components/molecules/Notice';
import { AnswerComparison } from '../../../../components/question/AnswerComparison';
import { AnswerExplanation } from '../../../../components/question/AnswerExplanation';
import { QuestionPrompt } from '../../../../components/question/QuestionPrompt';
import { getConceptName } from '../../../../modules/content/contentPack';
import type { ReviewEntry } from '../../../../modules/exam/examQueries';
import { spacing } from '../../../../theme';
import { getChoiceLetter } from '../../../../utils/choiceLetters';
import { joinDetails } from '../../../../utils/format';
import { getResponseTitle, ResponseMark } from '../../components/ResponseMark';
import { PassageReference } from './PassageReference';

function describeAnswer({ question, response, isScored }: ReviewEntry): string {
  const getLetter = (choiceIndex: number) =>
    getChoiceLetter(response.questionIndex + 1, choiceIndex);
  return joinDetails(
    response.chosenIndex === null ? 'Left blank' : `You: ${getLetter(response.chosenIndex)}`,
    !response.isCorrect && `Correct: ${getLetter(question.correctIndex)}`,
    !isScored && 'Unscored',
  );
}

function ReviewDetails({ entry }: { entry: ReviewEntry }) {
  const navigation = useNavigation();
  const { question, passage, response } = entry;
  const answer = {
    question,
    questionNumber: response.questionIndex + 1,
    chosenIndex: response.chosenIndex,
  };
  return (
    <Column gap="md" style={styles.details}>
      {!entry.isScored && (
        <Notice
          tone="neutral"
          icon="info"
          message="This field-test question isn’t in your score. It still counts toward mastery."
        />
      )}
      {passage && (
        <PassageReference
          passage={passage}
          anchorId={question.anchorId}
          questionNumber={answer.questionNumber}
        />
      )}
      <QuestionPrompt question={question} isInsideCard />
      <AnswerComparison {...answer} />
      <AnswerExplanation {...answer} />
      <Button
        label={`Drill ${getConceptName(question.conceptId)}`}
        trailingIcon="arrowRight"
        isCompact
        onPress={() => navigation.navigate('Drill', { conceptId: question.conceptId })}
      />
    </Column>
  );
}

export function ReviewCard({
  entry,
  isExpanded,
  onToggle,
}: {
  entry: ReviewEntry;
  isExpanded: boolean;
  onToggle: () => void;
}) {
  const { question, response } = entry;
  return (
    <ListCard>
      <ListRow
        leading={<ResponseMark response={response} />}
        title={getResponseTitle(response)}
        subtitle={`${getConceptName(question.conceptId)}\n${describeAnswer(entry)}`}
        accessory={
          response.flagged && (
            <View collapsable={false} role="img" aria-label="Flagged">
              <Icon name="flag" size={18} color="warning" fill="warningFill" />
            </View>
          )
        }
        trailingIcon={isExpanded ? 'chevronUp' : 'chevronDown'}
        aria-expanded={isExpanded}
        onPress={onToggle}
      />
      {isExpanded && <ReviewDetails key={question.id} entry={entry} />}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  details: { paddingTop: spacing.md, paddingBottom: spacing.lg },
});
