import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { breakpoints, spacing } from './layout';

/** Below this width, in multiples of the font scale, side-by-side controls no longer fit. */
const NARROW_WIDTH = 350;

/** Below this height, likewise, a screen that does not scroll has no room for hints. */
const SHORT_HEIGHT = 600;

export function useBreakpoint() {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isMedium = width >= breakpoints.medium;
  return {
    isNarrow: width / fontScale < NARROW_WIDTH,
    isShort: height / fontScale < SHORT_HEIGHT,
    isMedium,
    isWide: width >= breakpoints.wide,
    // A phone in landscape has no height for a passage above its question.
    isSideBySide: width >= breakpoints.wide || (isMedium && width > height),
    gutter: Math.max(isMedium ? spacing.xl : spacing.lg, insets.left, insets.right),
  };
}
