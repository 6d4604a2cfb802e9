import { memo, type Ref } from 'react';
import { View } from 'react-native';
import { ChoiceList } from '../../../../components/question/ChoiceList';
import { QuestionPane } from '../../../../components/question/QuestionPane';
import { QuestionPrompt } from '../../../../components/question/QuestionPrompt';
import type { Question } from '../../../../types/content';
import type { Response } from '../../../../types/records';
import type { ChoiceSelection } from '../../../../utils/choiceSelection';
import { DrillFeedback } from './DrillFeedback';

interface DrillQuestionProps {
  question: Question;
  questionNumber: number;
  numberRef: Ref<View>;
  selection: ChoiceSelection;
  /** The checked answer. Its feedback replaces the choices. */
  response: Response | undefined;
  onSelect: (choiceIndex: number) => void;
  onToggleElimination: (choiceIndex: number) => void;
}

export const DrillQuestion = memo(
  ({
    question,
    questionNumber,
    numberRef,
    selection,
    response,
    ...handlers
  }: DrillQuestionProps) =>
    response ? (
      // The key returns the pane to its top.
      <QuestionPane key={response.id}>
        <DrillFeedback
          question={question}
          questionNumber={questionNumber}
          chosenIndex={response.chosenIndex}
        />
      </QuestionPane>
    ) : (
      <QuestionPane>
        <QuestionPrompt question={question} questionNumber={questionNumber} numberRef={numberRef} />
        <ChoiceList
          {...selection}
          {...handlers}
          question={question}
          questionNumber={questionNumber}
        />
      </QuestionPane>
    ),
);
