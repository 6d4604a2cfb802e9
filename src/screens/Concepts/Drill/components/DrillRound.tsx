import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { Button } from '../../../../components/atoms/Button';
import { IconButton } from '../../../../components/atoms/IconButton';
import { Sheet } from '../../../../components/organisms/Sheet';
import { ScreenFrame } from '../../../../components/templates/ScreenFrame';
import { useOverlay } from '../../../../hooks/useOverlay';
import { getConceptName } from '../../../../modules/content/contentPack';
import { useBreakpoint } from '../../../../theme';
import type { QuestionItem } from '../../../../types/content';
import { joinDetails } from '../../../../utils/format';
import { QuestionLayout, type PassageContext } from '../../../components/QuestionLayout';
import { LessonBody } from '../../components/LessonBody';
import { useDrillRound } from '../hooks/useDrillRound';
import { SelectionStore } from '../SelectionStore';
import { CheckButton } from './CheckButton';
import { DrillQuestion } from './DrillQuestion';
import { DrillSummary } from './DrillSummary';
import { NextButton } from './NextButton';

interface DrillRoundProps {
  title: string;
  conceptId: string | null;
  items: QuestionItem[];
  onRestart: () => void;
}

function getPassageContext({ question }: QuestionItem, questionIndex: number): PassageContext {
  return { questionNumbers: question.anchorId ? { [question.anchorId]: questionIndex + 1 } : {} };
}

export function DrillRound({ title, conceptId, items, onRestart }: DrillRoundProps) {
  const navigation = useNavigation();
  const { isNarrow } = useBreakpoint();
  const lessonSheet = useOverlay();
  const drill = useDrillRound(conceptId, items);
  const [selectionStore] = useState(() => new SelectionStore(items.length));

  const item = items[drill.questionIndex];
  const { question } = item;
  const questionNumber = drill.questionIndex + 1;
  const response = drill.responses.at(drill.questionIndex);
  const correctCount = drill.responses.filter(({ isCorrect }) => isCorrect).length;
  const passageContexts = useMemo(() => items.map(getPassageContext), [items]);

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
  const footer = response ? (
    <NextButton onPress={drill.advanceDrill} />
  ) : (
    <CheckButton
      selectionStore={selectionStore}
      questionIndex={drill.questionIndex}
      onCheck={drill.checkAnswer}
    />
  );

  return (
    <ScreenFrame header={header} footer={footer} width={item.passage ? 'full' : 'reading'}>
      <QuestionLayout
        items={items}
        passageContexts={passageContexts}
        currentIndex={drill.questionIndex}
        renderQuestion={(questionIndex, numberRef) => (
          <DrillQuestion
            question={items[questionIndex].question}
            questionIndex={questionIndex}
            selectionStore={selectionStore}
            numberRef={numberRef}
            response={drill.responses.at(questionIndex)}
          />
        )}
      />
      <Sheet {...lessonSheet} title={getConceptName(question.conceptId)}>
        {() => <LessonBody conceptId={question.conceptId} />}
      </Sheet>
    </ScreenFrame>
  );
}
