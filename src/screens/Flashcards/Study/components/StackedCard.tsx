import { memo, useDeferredValue } from 'react';
import type { ReviewResult } from '../../../../types/records';
import { FlipStore } from '../FlipStore';
import { BlankCard, FlipCard } from './FlipCard';
import { SwipeCard } from './SwipeCard';

interface CardProps {
  cardId: string;
  width: number;
  result?: ReviewResult;
  flipStore: FlipStore;
  onFlip: () => void;
  onGrade: (result: ReviewResult) => void;
}

const FullCard = memo(({ cardId, flipStore, ...swipeProps }: CardProps & { isTop: boolean }) => (
  <SwipeCard {...swipeProps}>
    <FlipCard
      cardId={cardId}
      isTop={swipeProps.isTop}
      flipStore={flipStore}
      onFlip={swipeProps.onFlip}
    />
  </SwipeCard>
));

/** `depth` is 0 for the top card, positive behind it, and -1 for the card that just left. */
export function StackedCard({ depth, ...cardProps }: CardProps & { depth: number }) {
  // The second card is covered, so it fills in after the top card has been drawn.
  const isPreloaded = useDeferredValue(depth <= 1, false);
  return depth <= 0 || isPreloaded ? (
    <FullCard {...cardProps} isTop={depth === 0} />
  ) : (
    <BlankCard />
  );
}
