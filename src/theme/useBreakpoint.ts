import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { clampNumber } from '../utils/numbers';
import { breakpoints, spacing } from './layout';
import { MAX_BAR_FONT_SCALE } from './typography';

/** Below this width, in multiples of the font scale, side-by-side controls no longer fit. */
const NARROW_WIDTH = 350;

/** Below this width, likewise, text needs a row to itself. Only large font scales reach it. */
const VERY_NARROW_WIDTH = 250;

const SMALLEST_PHONE_WIDTH = 320;

/** Below this height, likewise, a screen that does not scroll has no room for hints. */
const SHORT_HEIGHT = 600;

export function useBreakpoint() {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isMedium = width >= breakpoints.medium;
  return {
    isNarrow: width / fontScale < NARROW_WIDTH,
    isVeryNarrow: width / fontScale < VERY_NARROW_WIDTH,
    isShort: height / fontScale < SHORT_HEIGHT,
    isMedium,
    isWide: width >= breakpoints.wide,
    // A phone in landscape has no height for a passage above its question.
    isSideBySide: width >= breakpoints.wide || (isMedium && width > height),
    // The largest scale for a row of text that just fits the smallest phone at the default scale.
    maxRowFontScale: clampNumber(width / SMALLEST_PHONE_WIDTH, 1, MAX_BAR_FONT_SCALE),
    gutter: Math.max(isMedium ? spacing.xl : spacing.lg, insets.left, insets.right),
  };
}
