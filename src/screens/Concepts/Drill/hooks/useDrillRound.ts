import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useServices } from '../../../../context/ServicesContext';
import { useUserScope } from '../../../../modules/account/UserContext';
import {
  createDrillSession,
  endDrillSession,
  saveDrillAnswer,
  type DrillAnswer,
} from '../../../../modules/concepts/drillRepository';
import { useSaveMutation } from '../../../../modules/runtime/useSaveMutation';
import type { QuestionItem } from '../../../../types/content';
import type { Response } from '../../../../types/records';
import { replaceItem } from '../../../../utils/collections';

export function useDrillRound(conceptId: string | null, items: QuestionItem[]) {
  const scope = useUserScope();
  const { haptics, reporter } = useServices();
  const [session] = useState(() => createDrillSession(conceptId));
  const [position, setPosition] = useState(() => ({ questionIndex: 0, openedAtMs: Date.now() }));
  const [responses, setResponses] = useState<Response[]>([]);
  const [isEnded, setIsEnded] = useState(false);
  const { questionIndex } = position;

  const { saveChanges } = useSaveMutation(
    (answer: DrillAnswer) => saveDrillAnswer(scope, session, answer),
    {
      onSuccess: response => {
        haptics.triggerHaptic(response.isCorrect ? 'success' : 'error');
        AccessibilityInfo.announceForAccessibility(response.isCorrect ? 'Correct' : 'Not quite');
        setResponses(previousResponses =>
          replaceItem(previousResponses, response.questionIndex, response),
        );
      },
    },
  );

  function checkAnswer(chosenIndex: number) {
    saveChanges({
      question: items[questionIndex].question,
      questionIndex,
      chosenIndex,
      timeSpentMs: Date.now() - position.openedAtMs,
    });
  }

  function endDrill() {
    setIsEnded(true);
    // The answers are already saved, so a missing end time costs the student nothing.
    endDrillSession(scope, session).catch(reporter.recordError);
  }

  function advanceDrill() {
    if (questionIndex === items.length - 1) {
      endDrill();
    } else {
      setPosition({ questionIndex: questionIndex + 1, openedAtMs: Date.now() });
    }
  }

  return { questionIndex, responses, isEnded, checkAnswer, advanceDrill, endDrill };
}
