import { memo, useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { AppText } from '../../../../components/atoms/AppText';
import { Row } from '../../../../components/atoms/Flex';
import { Icon } from '../../../../components/atoms/Icon';
import { useStore } from '../../../../hooks/useStore';
import { useDisplayCard } from '../../../../modules/decks/deckQueries';
import { createStylesHook, durationsMs, radii, spacing, useBreakpoint } from '../../../../theme';
import type { DisplaySide } from '../../../../types/cards';
import { CardSideContent } from '../../components/CardSideContent';
import { describeCardSide } from '../describeCardSide';
import { FlipStore } from '../FlipStore';

interface FlipCardProps {
  cardId: string;
  isTop: boolean;
  flipStore: FlipStore;
  onFlip: () => void;
}

interface CardFaceProps {
  side?: DisplaySide;
  isBack: boolean;
  /** 0 while the front faces the student, and 1 while the back does. */
  flipProgress: SharedValue<number>;
}

const CardFace = memo(({ side, isBack, flipProgress }: CardFaceProps) => {
  const styles = useStyles();
  const reducesMotion = useReducedMotion();
  const { isShort } = useBreakpoint();
  const flipStyle = useAnimatedStyle(() => {
    const halfTurns = flipProgress.get() - Number(isBack);
    const isFacing = Math.abs(halfTurns) < 0.5;
    return {
      zIndex: Number(isFacing),
      opacity: reducesMotion ? 1 - Math.abs(halfTurns) : Number(isFacing),
      transform: [{ perspective: 1200 }, { rotateY: `${reducesMotion ? 0 : halfTurns * 180}deg` }],
    };
  });
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.face, flipStyle]}>
      <AppText variant="label" color="textSecondary" isCentered>
        {isBack ? 'Answer' : 'Question'}
      </AppText>
      <ScrollView persistentScrollbar contentContainerStyle={styles.content}>
        {side && <CardSideContent side={side} />}
      </ScrollView>
      {!isShort && (
        <Row gap="xs" justify="center">
          <Icon name="flip" size={16} color="textSecondary" />
          <AppText variant="label" color="textSecondary">
            Tap to flip
          </AppText>
        </Row>
      )}
    </Animated.View>
  );
});

/** A card deep in the stack, of which only the edge is visible. */
export function BlankCard() {
  const styles = useStyles();
  return <View style={[styles.card, styles.face]} />;
}

/** Both faces of a card. A screen reader gets one button that names only the visible side. */
export function FlipCard({ cardId, isTop, flipStore, onFlip }: FlipCardProps) {
  const styles = useStyles();
  const reducesMotion = useReducedMotion();
  const { data: card } = useDisplayCard(cardId);
  const isFlipped = useStore(flipStore, state => isTop && state.isFlipped);
  const flipProgress = useSharedValue(0);

  useEffect(() => {
    // A graded card leaves the stack with the side that it was showing.
    if (isTop) {
      const duration = reducesMotion ? durationsMs.fade : durationsMs.flip;
      flipProgress.set(
        withTiming(Number(isFlipped), { duration, reduceMotion: ReduceMotion.Never }),
      );
    }
  }, [flipProgress, isFlipped, isTop, reducesMotion]);

  return (
    <View
      accessible
      role="button"
      aria-label={card ? describeCardSide(card, isFlipped) : 'Loading'}
      accessibilityHint="Flips the card"
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={onFlip}
      style={styles.card}
    >
      <CardFace side={card?.front} isBack={false} flipProgress={flipProgress} />
      <CardFace side={card?.back} isBack flipProgress={flipProgress} />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  card: { flex: 1, zIndex: 0 },
  face: {
    gap: spacing.xs,
    paddingVertical: spacing.lg,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 6px 16px -6px ${colors.shadow}`,
  },
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.lg },
}));
