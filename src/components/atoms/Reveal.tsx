import { useEffect, type ReactNode } from 'react';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { durationsMs, spacing } from '../../theme';

/** Fades and slides its children in when it mounts. With reduced motion it only fades. */
export function Reveal({ children }: { children: ReactNode }) {
  const reducesMotion = useReducedMotion();
  const progress = useSharedValue(0);
  const distance = reducesMotion ? 0 : spacing.md;

  useEffect(() => {
    const duration = reducesMotion ? durationsMs.fade : durationsMs.sheet;
    progress.set(withTiming(1, { duration, reduceMotion: ReduceMotion.Never }));
  }, [progress, reducesMotion]);

  const style = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * distance }],
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
