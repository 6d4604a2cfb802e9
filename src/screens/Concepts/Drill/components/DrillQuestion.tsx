import { memo, useDeferredValue, type Ref } from 'react';
import { View } from 'react-native';
import { Reveal } from '../../../../components/atoms/Reveal';
import { Pager } from '../../../../components/organisms/Pager';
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

export const DrillQuestion = memo((props: DrillQuestionProps) => {
  const { question, questionNumber, numberRef, selection, response, ...handlers } = props;
  // The feedback for a selected choice is laid out off screen before the answer is checked.
  const deferredChosenIndex = useDeferredValue(selection.chosenIndex);
  const chosenIndex = response?.chosenIndex ?? deferredChosenIndex;

  const choices = (
    <QuestionPane>
      <QuestionPrompt question={question} questionNumber={questionNumber} numberRef={numberRef} />
      <ChoiceList
        {...selection}
        {...handlers}
        question={question}
        questionNumber={questionNumber}
      />
    </QuestionPane>
  );
  const feedback = chosenIndex !== null && (
    <QuestionPane>
      <Reveal isRevealed={response !== undefined}>
        <DrillFeedback
          question={question}
          questionNumber={questionNumber}
          chosenIndex={chosenIndex}
        />
      </Reveal>
    </QuestionPane>
  );
  const pages = [
    { key: 'choices', content: choices },
    { key: 'feedback', content: feedback },
  ];
  return <Pager pages={pages} currentKey={response ? 'feedback' : 'choices'} />;
});
