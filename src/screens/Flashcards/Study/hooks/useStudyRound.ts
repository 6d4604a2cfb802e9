import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useServices } from '../../../../context/ServicesContext';
import { useStableCallback } from '../../../../hooks/useStableCallback';
import { useUserScope } from '../../../../modules/account/UserContext';
import { useDisplayCard } from '../../../../modules/decks/deckQueries';
import { useSaveMutation } from '../../../../modules/runtime/useSaveMutation';
import {
  createCardReview,
  saveCardReview,
  undoCardReview,
} from '../../../../modules/study/reviewRepository';
import {
  createRound,
  getCurrentCardId,
  gradeCurrentCard,
  removeCurrentCard,
  shuffleRemainingCards,
  undoLastGrade,
  type StudyRound,
} from '../../../../modules/study/studyRound';
import type { CardReview, ReviewResult } from '../../../../types/records';
import { describeCardSide } from '../describeCardSide';
import { FlipStore } from '../FlipStore';

export function useStudyRound(cardIds: string[]) {
  const scope = useUserScope();
  const { haptics } = useServices();
  const [round, setRound] = useState(() => createRound(cardIds));
  const [flipStore] = useState(() => new FlipStore());
  const cardQuery = useDisplayCard(getCurrentCardId(round));
  const card = cardQuery.data;

  function showRound(nextRound: StudyRound) {
    setRound(nextRound);
    flipStore.resetCard();
  }

  // The stack advances only after the write, so what it shows is always what is stored.
  const grading = useSaveMutation((review: CardReview) => saveCardReview(scope, review), {
    onSuccess: (_, review) => {
      // A retried grade can follow a shuffle, which changes the top card.
      if (review.cardId === card?.originalCardId) {
        showRound(gradeCurrentCard(round, review));
      }
    },
  });
  const undoing = useSaveMutation((review: CardReview) => undoCardReview(scope, review), {
    onSuccess: (_, review) => {
      if (review === round.grades.at(-1)?.review) {
        showRound(undoLastGrade(round));
      }
    },
  });
  const isSaving = grading.isSaving || undoing.isSaving;

  if (card === null) {
    setRound(removeCurrentCard(round));
  }

  function gradeCard(result: ReviewResult) {
    if (card && !isSaving) {
      haptics.triggerHaptic('light');
      grading.saveChanges(createCardReview(card.originalCardId, result));
    }
  }

  function undoGrade() {
    const lastGrade = round.grades.at(-1);
    if (lastGrade && !isSaving) {
      undoing.saveChanges(lastGrade.review);
    }
  }

  function flipCard() {
    if (card) {
      flipStore.flipCard();
      const { isFlipped } = flipStore.getState();
      AccessibilityInfo.announceForAccessibility(describeCardSide(card, isFlipped));
    }
  }

  return {
    round,
    card,
    hasLoadError: cardQuery.isError,
    flipStore,
    onRetryLoad: cardQuery.refetch,
    onFlip: useStableCallback(flipCard),
    onGrade: useStableCallback(gradeCard),
    onUndo: useStableCallback(undoGrade),
    onShuffle: useStableCallback(() => showRound(shuffleRemainingCards(round))),
  };
}
