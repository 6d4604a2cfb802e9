import { useCallback, useMemo } from 'react';
import { ChoiceList } from '../../../../components/question/ChoiceList';
import { QuestionPrompt } from '../../../../components/question/QuestionPrompt';
import { useServices } from '../../../../context/ServicesContext';
import { useStore } from '../../../../hooks/useStore';
import { SectionSession } from '../../../../modules/exam/SectionSession';
import { QuestionLayout } from '../../../components/QuestionLayout';
import { getPassageContext } from '../../passageContext';

/** Subscribes to the draft by itself, so that an answer re-renders neither stem nor passage. */
function DraftChoices({
  session,
  questionIndex,
}: {
  session: SectionSession;
  questionIndex: number;
}) {
  const { haptics } = useServices();
  const draft = useStore(session, state => state.drafts[questionIndex]);

  const selectChoice = useCallback(
    (choiceIndex: number) => {
      haptics.triggerHaptic('selection');
      session.selectChoice(choiceIndex);
    },
    [haptics, session],
  );
  const toggleElimination = useCallback(
    (choiceIndex: number) => session.toggleElimination(choiceIndex),
    [session],
  );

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

export function QuestionArea({ session }: { session: SectionSession }) {
  const questionIndex = useStore(session, state => state.questionIndex);
  const { items } = session.exam;
  const item = items[questionIndex];
  const { id, passageId } = item.question;
  const passageContext = useMemo(() => getPassageContext(items, passageId), [items, passageId]);
  return (
    <QuestionLayout item={item} scrollKey={id} {...passageContext}>
      <QuestionPrompt question={item.question} questionNumber={questionIndex + 1} />
      <DraftChoices session={session} questionIndex={questionIndex} />
    </QuestionLayout>
  );
}
