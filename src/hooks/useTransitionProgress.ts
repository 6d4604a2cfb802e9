import { useEffect } from 'react';
import {
  ReduceMotion,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { durationsMs } from '../theme';

/**
 * Returns a value that starts at 0, animates to 1 while `isActive`, and animates back otherwise.
 * With reduced motion it takes the duration of a fade instead of `durationMs`.
 */
export function useTransitionProgress(isActive: boolean, durationMs: number): SharedValue<number> {
  const duration = useReducedMotion() ? durationsMs.fade : durationMs;
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(Number(isActive), { duration, reduceMotion: ReduceMotion.Never }));
  }, [duration, isActive, progress]);
  return progress;
}
