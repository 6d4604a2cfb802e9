import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';
import { useTransitionProgress } from '../../hooks/useTransitionProgress';
import { durationsMs, spacing } from '../../theme';

/** Fades and slides its children in when it mounts. With reduced motion it only fades. */
export function Reveal({ children }: { children: ReactNode }) {
  const distance = useReducedMotion() ? 0 : spacing.md;
  const progress = useTransitionProgress(true, durationsMs.sheet);
  const style = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * distance }],
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
