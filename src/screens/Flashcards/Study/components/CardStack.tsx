import { useCallback, useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { interpolate, useSharedValue, withTiming } from 'react-native-reanimated';
import { Carousel, type CarouselItemAnimation } from 'react-native-reanimated-carousel';
import { useLayoutSize } from '../../../../hooks/useLayoutSize';
import type { StudyRound } from '../../../../modules/study/studyRound';
import { durationsMs, spacing } from '../../../../theme';
import type { ReviewResult } from '../../../../types/records';
import { createRange } from '../../../../utils/collections';
import { FlipStore } from '../FlipStore';
import { StackedCard } from './StackedCard';

interface CardStackProps {
  round: StudyRound;
  flipStore: FlipStore;
  onFlip: () => void;
  onGrade: (result: ReviewResult) => void;
}

const VISIBLE_CARD_COUNT = 3;
/** The carousel loops over fixed slots, so a longer queue neither slows nor resets it. */
const SLOTS = createRange(2 * VISIBLE_CARD_COUNT + 1);
const CARD_OFFSET_Y = 12;
const CARD_SCALE_STEP = 0.07;
const MAX_CARD_HEIGHT = 560;

/** The carousel only draws the stack. Its own scrolling is off, and it follows the round. */
export function CardStack({ round, ...cardProps }: CardStackProps) {
  const { width, height, onLayout } = useLayoutSize();
  const scrollOffset = useSharedValue(0);
  const topIndex = round.grades.length;
  const cardHeight = Math.min(height - (VISIBLE_CARD_COUNT - 1) * CARD_OFFSET_Y, MAX_CARD_HEIGHT);

  // `scrollTo` ignores a return to the card that is still leaving, as after a quick undo.
  const scrollToTopCard = useEffectEvent(() =>
    scrollOffset.set(withTiming(-topIndex * width, { duration: durationsMs.sheet })),
  );
  useEffect(() => scrollToTopCard(), [topIndex]);

  const positionCard = useCallback<CarouselItemAnimation>(
    relativeProgress => {
      'worklet';
      const depth = Math.max(0, relativeProgress);
      return {
        zIndex: Math.round(100 - relativeProgress * 10),
        opacity: interpolate(
          relativeProgress,
          [-1, -0.4, VISIBLE_CARD_COUNT - 1, VISIBLE_CARD_COUNT],
          [0, 1, 1, 0],
          'clamp',
        ),
        transform: [
          { translateY: depth * (CARD_OFFSET_Y + (cardHeight * CARD_SCALE_STEP) / 2) },
          { scale: 1 - depth * CARD_SCALE_STEP },
        ],
        pointerEvents: relativeProgress < -0.05 ? 'none' : 'auto',
      };
    },
    [cardHeight],
  );

  /** Draws the card that just left, the top card and those behind it, each in its own slot. */
  function renderSlot(slotIndex: number) {
    const queueIndexes = createRange(VISIBLE_CARD_COUNT + 1).map(offset => topIndex - 1 + offset);
    const index = queueIndexes.find(candidate => candidate % SLOTS.length === slotIndex) ?? -1;
    const cardId = round.queue[index];
    if (cardId === undefined) {
      return <View />;
    }
    return (
      <StackedCard
        key={`${index}/${cardId}`}
        {...cardProps}
        cardId={cardId}
        depth={index - topIndex}
        width={width}
        result={round.grades[index]?.review.result}
      />
    );
  }

  return (
    <View onLayout={onLayout} style={styles.area}>
      {width > 0 && (
        <Carousel
          scrollOffsetValue={scrollOffset}
          data={SLOTS}
          loop
          defaultIndex={topIndex % SLOTS.length}
          scrollEnabled={false}
          itemAnimation={positionCard}
          style={[styles.unclipped, { width, height: cardHeight }]}
          contentContainerStyle={styles.unclipped}
          renderItem={({ index }) => renderSlot(index)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    justifyContent: 'center',
    marginTop: spacing.sm,
    marginHorizontal: spacing.sm,
    paddingBottom: (VISIBLE_CARD_COUNT - 1) * CARD_OFFSET_Y,
  },
  unclipped: { overflow: 'visible' },
});
