import { memo, useMemo, type Ref } from 'react';
import { View } from 'react-native';
import { ChoiceList } from '../../../../components/question/ChoiceList';
import { QuestionPane } from '../../../../components/question/QuestionPane';
import { QuestionPrompt } from '../../../../components/question/QuestionPrompt';
import { useServices } from '../../../../context/ServicesContext';
import { useStableCallback } from '../../../../hooks/useStableCallback';
import { useStore } from '../../../../hooks/useStore';
import { SectionSession } from '../../../../modules/exam/SectionSession';
import { QuestionLayout } from '../../../components/QuestionLayout';
import { listPassageContexts } from '../passageContexts';

interface QuestionProps {
  session: SectionSession;
  questionIndex: number;
}

/** Subscribes to the draft by itself, so that an answer re-renders neither stem nor passage. */
function DraftChoices({ session, questionIndex }: QuestionProps) {
  const { haptics } = useServices();
  const draft = useStore(session, state => state.drafts[questionIndex]);

  // A press that ends after a second touch has pressed Next must not change the new question.
  const isCurrent = () => session.getState().questionIndex === questionIndex;
  const selectChoice = useStableCallback((choiceIndex: number) => {
    if (isCurrent()) {
      haptics.triggerHaptic('selection');
      session.selectChoice(choiceIndex);
    }
  });
  const toggleElimination = useStableCallback((choiceIndex: number) => {
    if (isCurrent()) {
      session.toggleElimination(choiceIndex);
    }
  });

  return (
    <ChoiceList
      question={session.exam.items[questionIndex].question}
      questionNumber={questionIndex + 1}
      chosenIndex={draft.chosenIndex}
      eliminatedIndexes={draft.eliminatedIndexes}
      onSelect={selectChoice}
      onToggleElimination={toggleElimination}
    />
  );
}

const ExamQuestion = memo(
  ({ session, questionIndex, numberRef }: QuestionProps & { numberRef: Ref<View> }) => (
    <QuestionPane>
      <QuestionPrompt
        question={session.exam.items[questionIndex].question}
        questionNumber={questionIndex + 1}
        numberRef={numberRef}
      />
      <DraftChoices session={session} questionIndex={questionIndex} />
    </QuestionPane>
  ),
);

export const QuestionArea = memo(({ session }: { session: SectionSession }) => {
  const currentIndex = useStore(session, state => state.questionIndex);
  const { items } = session.exam;
  const passageContexts = useMemo(() => listPassageContexts(items), [items]);
  return (
    <QuestionLayout
      items={items}
      passageContexts={passageContexts}
      currentIndex={currentIndex}
      renderQuestion={(questionIndex, numberRef) => (
        <ExamQuestion session={session} questionIndex={questionIndex} numberRef={numberRef} />
      )}
    />
  );
});
