import { memo } from 'react';
import { AppText } from '../../../../components/atoms/AppText';
import { Column, Row } from '../../../../components/atoms/Flex';
import { Icon } from '../../../../components/atoms/Icon';
import { SurfaceCard } from '../../../../components/atoms/SurfaceCard';
import {
  AnswerComparison,
  type AnswerProps,
} from '../../../../components/question/AnswerComparison';
import { AnswerExplanation } from '../../../../components/question/AnswerExplanation';
import { QuestionPrompt } from '../../../../components/question/QuestionPrompt';

export const DrillFeedback = memo((answer: AnswerProps) => {
  const isCorrect = answer.chosenIndex === answer.question.correctIndex;
  const color = isCorrect ? 'success' : 'danger';
  return (
    <Column gap="md">
      <SurfaceCard>
        <Row>
          <Icon name={isCorrect ? 'checkCircle' : 'closeCircle'} size={22} color={color} />
          <AppText variant="heading" role="heading" color={color}>
            {isCorrect ? 'Correct' : 'Not quite'}
          </AppText>
        </Row>
        <QuestionPrompt question={answer.question} isInsideCard />
        <AnswerComparison {...answer} />
      </SurfaceCard>
      <AnswerExplanation {...answer} Part={SurfaceCard} />
    </Column>
  );
});
