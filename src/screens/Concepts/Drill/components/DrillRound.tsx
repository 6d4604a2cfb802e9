import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { Button } from '../../../../components/atoms/Button';
import { IconButton } from '../../../../components/atoms/IconButton';
import { Sheet } from '../../../../components/organisms/Sheet';
import { ChoiceList } from '../../../../components/question/ChoiceList';
import { QuestionPrompt } from '../../../../components/question/QuestionPrompt';
import { ScreenFrame } from '../../../../components/templates/ScreenFrame';
import { useServices } from '../../../../context/ServicesContext';
import { useOverlay } from '../../../../hooks/useOverlay';
import { getConceptName } from '../../../../modules/content/contentPack';
import { useBreakpoint } from '../../../../theme';
import type { QuestionItem } from '../../../../types/content';
import { applyChoice, applyElimination, NO_SELECTION } from '../../../../utils/choiceSelection';
import { joinDetails } from '../../../../utils/format';
import { QuestionLayout } from '../../../components/QuestionLayout';
import { LessonBody } from '../../components/LessonBody';
import { useDrillRound } from '../hooks/useDrillRound';
import { DrillFeedback } from './DrillFeedback';
import { DrillSummary } from './DrillSummary';
import { NextButton } from './NextButton';

interface DrillRoundProps {
  title: string;
  conceptId: string | null;
  items: QuestionItem[];
  onRestart: () => void;
}

export function DrillRound({ title, conceptId, items, onRestart }: DrillRoundProps) {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { isNarrow } = useBreakpoint();
  const lessonSheet = useOverlay();
  const drill = useDrillRound(conceptId, items);
  const [selection, setSelection] = useState(NO_SELECTION);

  const item = items[drill.questionIndex];
  const { question } = item;
  const questionNumber = drill.questionIndex + 1;
  const response = drill.responses.at(drill.questionIndex);
  const correctCount = drill.responses.filter(({ isCorrect }) => isCorrect).length;
  const questionNumbers = useMemo(
    () => (question.anchorId ? { [question.anchorId]: questionNumber } : {}),
    [question, questionNumber],
  );

  // Going back from a drill with answers ends it, and shows the summary first.
  usePreventRemove(drill.responses.length > 0 && !drill.isEnded, drill.endDrill);

  if (drill.isEnded) {
    return (
      <DrillSummary
        title={title}
        conceptId={conceptId}
        responses={drill.responses}
        onRestart={onRestart}
      />
    );
  }

  function handleSelect(choiceIndex: number) {
    haptics.triggerHaptic('selection');
    setSelection(applyChoice(selection, choiceIndex));
  }

  function handleNext() {
    setSelection(NO_SELECTION);
    drill.advanceDrill();
  }

  const header = {
    title,
    subtitle: joinDetails(
      `${questionNumber} of ${items.length}`,
      drill.responses.length > 0 &&
        `${correctCount} right, ${drill.responses.length - correctCount} wrong`,
    ),
    backIcon: 'close' as const,
    backLabel: 'End drill',
    onBack: navigation.goBack,
    actions: isNarrow ? (
      <IconButton icon="lesson" label="Lesson" onPress={lessonSheet.onOpen} />
    ) : (
      <Button label="Lesson" tone="surface" isCompact onPress={lessonSheet.onOpen} />
    ),
  };
  const { chosenIndex } = selection;
  const footer = response ? (
    <NextButton onPress={handleNext} />
  ) : (
    <Button
      label="Check answer"
      disabled={chosenIndex === null}
      isLoading={drill.isSaving}
      onPress={() => chosenIndex !== null && drill.checkAnswer(chosenIndex)}
    />
  );

  return (
    <ScreenFrame header={header} footer={footer} width={item.passage ? 'full' : 'reading'}>
      <QuestionLayout
        item={item}
        questionNumbers={questionNumbers}
        scrollKey={response?.id ?? question.id}
      >
        {response ? (
          <DrillFeedback
            question={question}
            questionNumber={questionNumber}
            chosenIndex={response.chosenIndex}
          />
        ) : (
          <>
            <QuestionPrompt question={question} questionNumber={questionNumber} />
            <ChoiceList
              {...selection}
              question={question}
              questionNumber={questionNumber}
              onSelect={handleSelect}
              onToggleElimination={choiceIndex =>
                setSelection(applyElimination(selection, choiceIndex))
              }
            />
          </>
        )}
      </QuestionLayout>
      <Sheet {...lessonSheet} title={getConceptName(question.conceptId)}>
        {() => <LessonBody conceptId={question.conceptId} />}
      </Sheet>
    </ScreenFrame>
  );
}
