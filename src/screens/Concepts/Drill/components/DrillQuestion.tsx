import { memo, useDeferredValue, type Ref } from 'react';
import { View } from 'react-native';
import { Reveal } from '../../../../components/atoms/Reveal';
import { Pager } from '../../../../components/organisms/Pager';
import { ChoiceList } from '../../../../components/question/ChoiceList';
import { QuestionPane } from '../../../../components/question/QuestionPane';
import { QuestionPrompt } from '../../../../components/question/QuestionPrompt';
import { useServices } from '../../../../context/ServicesContext';
import { useStableCallback } from '../../../../hooks/useStableCallback';
import { useStore } from '../../../../hooks/useStore';
import type { Question } from '../../../../types/content';
import type { Response } from '../../../../types/records';
import { SelectionStore } from '../SelectionStore';
import { DrillFeedback } from './DrillFeedback';

interface QuestionProps {
  question: Question;
  questionIndex: number;
  selectionStore: SelectionStore;
}

interface FeedbackProps extends QuestionProps {
  /** The checked answer. Its feedback replaces the choices. */
  response: Response | undefined;
}

function DrillChoices({ question, questionIndex, selectionStore }: QuestionProps) {
  const { haptics } = useServices();
  const selection = useStore(selectionStore, state => state.selections[questionIndex]);

  const selectChoice = useStableCallback((choiceIndex: number) => {
    haptics.triggerHaptic('selection');
    selectionStore.selectChoice(questionIndex, choiceIndex);
  });
  const toggleElimination = useStableCallback((choiceIndex: number) =>
    selectionStore.toggleElimination(questionIndex, choiceIndex),
  );

  return (
    <ChoiceList
      {...selection}
      question={question}
      questionNumber={questionIndex + 1}
      onSelect={selectChoice}
      onToggleElimination={toggleElimination}
    />
  );
}

/** Lays out the feedback for a selected choice in the background, before the answer is checked. */
function PreloadedFeedback({ question, questionIndex, selectionStore, response }: FeedbackProps) {
  const selectedIndex = useDeferredValue(
    useStore(selectionStore, state => state.selections[questionIndex].chosenIndex),
  );
  const chosenIndex = response?.chosenIndex ?? selectedIndex;
  return (
    chosenIndex !== null && (
      <QuestionPane>
        <Reveal isRevealed={response !== undefined}>
          <DrillFeedback
            question={question}
            questionNumber={questionIndex + 1}
            chosenIndex={chosenIndex}
          />
        </Reveal>
      </QuestionPane>
    )
  );
}

export const DrillQuestion = memo(
  ({ numberRef, response, ...props }: FeedbackProps & { numberRef: Ref<View> }) => {
    const choices = (
      <QuestionPane>
        <QuestionPrompt
          question={props.question}
          questionNumber={props.questionIndex + 1}
          numberRef={numberRef}
        />
        <DrillChoices {...props} />
      </QuestionPane>
    );
    const pages = [
      { key: 'choices', content: choices },
      { key: 'feedback', content: <PreloadedFeedback {...props} response={response} /> },
    ];
    return <Pager pages={pages} currentKey={response ? 'feedback' : 'choices'} />;
  },
);
