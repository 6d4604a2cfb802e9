import type { TextStyle } from 'react-native';
import { fonts, TONES, type Colors } from '../../theme';
import type { Span } from './parseMarkdown';
import { getLineHeight, type TextOptions } from './textOptions';

const EMPHASIS_FONTS = { italic: fonts.serifItalic, bold: fonts.serifBold };

export function getParagraphStyle(options: TextOptions, colors: Colors): TextStyle {
  return {
    fontFamily: options.isBold ? fonts.serifBold : fonts.serif,
    fontSize: options.fontSize,
    lineHeight: getLineHeight(options.fontSize),
    color: colors[options.color],
    ...(options.isStruck && { textDecorationLine: 'line-through' }),
  };
}

/** Returns what `span` adds to its paragraph's style, or null if it adds nothing. */
export function getSpanStyle(
  { emphasis, anchorId }: Span,
  { anchors, isBold, isStruck }: TextOptions,
  colors: Colors,
): TextStyle | null {
  const isAnchor = anchorId !== null;
  const style: TextStyle = {
    ...(emphasis !== 'none' && !isBold && { fontFamily: EMPHASIS_FONTS[emphasis] }),
    ...(isAnchor && anchors.underlinesAll && !isStruck && { textDecorationLine: 'underline' }),
    ...(isAnchor && anchorId === anchors.activeAnchorId && { backgroundColor: colors.highlight }),
  };
  return Object.keys(style).length > 0 ? style : null;
}

/** Returns the style of the question number at the start of an anchor. */
export function getMarkerStyle(
  { anchorId }: Span,
  options: TextOptions,
  colors: Colors,
): TextStyle {
  const { fill, content } =
    TONES[anchorId === options.anchors.activeAnchorId ? 'selected' : 'neutral'];
  return {
    fontFamily: fonts.bold,
    fontSize: options.fontSize * 0.8,
    color: colors[content],
    backgroundColor: colors[fill],
  };
}
