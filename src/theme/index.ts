export type { ColorName, Colors } from './colors';
export { fonts, type FontName } from './fonts';
export { durationsMs, radii, sizes, spacing, type SpacingName } from './layout';
export { createStylesHook, ThemeContext, useColors, useIsDark } from './ThemeContext';
export { TONES, type Tone } from './tones';
export { contentTypography, MAX_BAR_FONT_SCALE, typography, type TextVariant } from './typography';
export { useBreakpoint } from './useBreakpoint';
