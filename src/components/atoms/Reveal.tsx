import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';
import { useTransitionProgress } from '../../hooks/useTransitionProgress';
import { durationsMs, spacing } from '../../theme';

interface RevealProps {
  /** By default the children are revealed when they mount. */
  isRevealed?: boolean;
  children: ReactNode;
}

/** Fades and slides its children in. With reduced motion it only fades. */
export function Reveal({ isRevealed = true, children }: RevealProps) {
  const distance = useReducedMotion() ? 0 : spacing.md;
  const progress = useTransitionProgress(isRevealed, durationsMs.sheet);
  const style = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * distance }],
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
