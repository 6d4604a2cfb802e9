import { memo, useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Badge } from '../../../../components/atoms/Badge';
import { createStylesHook, durationsMs, radii, spacing } from '../../../../theme';
import type { ReviewResult } from '../../../../types/records';

interface SwipeCardProps {
  width: number;
  isTop: boolean;
  /** The card's grade, which sends it off the matching side. */
  result?: ReviewResult;
  onFlip: () => void;
  onGrade: (result: ReviewResult) => void;
  children: ReactNode;
}

const COMMIT_WIDTH_FRACTION = 0.3;
const MAX_TILT_DEGREES = 8;
const MAX_TAP_DISTANCE = 10;
const TIMING = { duration: durationsMs.sheet };

interface SwipeHintProps {
  translateX: SharedValue<number>;
  distance: number;
  result: ReviewResult;
}

const SwipeHint = memo(({ translateX, distance, result }: SwipeHintProps) => {
  const styles = useStyles();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(translateX.get() / distance, [0.1, 0.8], [0, 1], 'clamp'),
  }));
  return (
    <Animated.View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.hint, styles[result], fadeStyle]}
    >
      {result === 'knew' ? (
        <Badge label="Knew it" icon="check" tone="accent" />
      ) : (
        <Badge label="Still learning" icon="retry" tone="warning" />
      )}
    </Animated.View>
  );
});

/** Flips on a tap, and grades on a horizontal swipe. */
export function SwipeCard({ width, isTop, result, onFlip, onGrade, children }: SwipeCardProps) {
  const styles = useStyles();
  const translateX = useSharedValue(0);
  const commitDistance = width * COMMIT_WIDTH_FRACTION;

  useEffect(() => {
    const exitDirection = result === 'knew' ? 1 : -1;
    translateX.set(withTiming(result ? exitDirection * width : 0, TIMING));
  }, [result, translateX, width]);

  const panGesture = usePanGesture({
    enabled: isTop,
    activeOffsetX: [-MAX_TAP_DISTANCE, MAX_TAP_DISTANCE],
    onUpdate: event => {
      'worklet';
      translateX.set(event.translationX);
    },
    onDeactivate: event => {
      'worklet';
      const isCommitted = !event.canceled && Math.abs(event.translationX) >= commitDistance;
      // A saved grade sets `result` before the delay ends. If saving fails, the card returns.
      translateX.set(withDelay(isCommitted ? durationsMs.flip : 0, withTiming(0, TIMING)));
      if (isCommitted) {
        scheduleOnRN(onGrade, event.translationX > 0 ? 'knew' : 'learning');
      }
    },
  });
  // A `Pressable` here would also fire at the end of a swipe.
  const tapGesture = useTapGesture({
    enabled: isTop,
    maxDistance: MAX_TAP_DISTANCE,
    runOnJS: true,
    onActivate: () => onFlip(),
  });
  const gesture = useCompetingGestures(panGesture, tapGesture);

  const dragStyle = useAnimatedStyle(() => {
    const tilt = interpolate(
      translateX.get() / commitDistance,
      [-1, 1],
      [-MAX_TILT_DEGREES, MAX_TILT_DEGREES],
      'clamp',
    );
    return { transform: [{ translateX: translateX.get() }, { rotate: `${tilt}deg` }] };
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View aria-hidden={!isTop} style={[styles.card, dragStyle]}>
        {children}
        <SwipeHint translateX={translateX} distance={commitDistance} result="knew" />
        <SwipeHint translateX={translateX} distance={-commitDistance} result="learning" />
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook(colors => ({
  card: { flex: 1 },
  hint: { padding: spacing.md, borderWidth: 2, borderRadius: radii.sheet, pointerEvents: 'none' },
  knew: { alignItems: 'flex-start', borderColor: colors.accent },
  learning: { alignItems: 'flex-end', borderColor: colors.warningFill },
}));
