import { fonts } from './fonts';

export const typography = {
  score: { fontSize: 48, lineHeight: 52, letterSpacing: -1.5, fontFamily: fonts.extraBold },
  display: { fontSize: 36, lineHeight: 40, letterSpacing: -1, fontFamily: fonts.extraBold },
  title1: { fontSize: 28, lineHeight: 34, letterSpacing: -0.6, fontFamily: fonts.extraBold },
  title2: { fontSize: 22, lineHeight: 28, letterSpacing: -0.3, fontFamily: fonts.bold },
  heading: { fontSize: 18, lineHeight: 24, letterSpacing: 0, fontFamily: fonts.bold },
  body: { fontSize: 16, lineHeight: 22, letterSpacing: 0, fontFamily: fonts.regular },
  label: { fontSize: 14, lineHeight: 18, letterSpacing: 0, fontFamily: fonts.regular },
  caption: { fontSize: 12, lineHeight: 16, letterSpacing: 0, fontFamily: fonts.medium },
};

export type TextVariant = keyof typeof typography;

/** Headers and footers do not scroll, so at full scale they would leave the content no room. */
export const MAX_BAR_FONT_SCALE = 1.4;

/** Passages, questions and explanations, which are set in the serif. */
export const contentTypography = {
  fontSize: 17,
  tableFontSize: 14,
  lineHeightRatio: 1.5,
  /** The distance from the middle of a line to its baseline, in em, from the font's metrics. */
  baselineOffsetEm: 0.35,
  wordSpacingEm: 0.24,
};
