import { contentTypography, type ColorName } from '../../theme';
import type { ContentAssets } from '../../types/content';

export interface AnchorOptions {
  activeAnchorId: string | null;
  /** English underlines every anchor. Other subjects mark only the active one. */
  underlinesAll: boolean;
  questionNumbers: Record<string, number>;
}

/** How a piece of the pack's Markdown is drawn. */
export interface TextOptions {
  assets: ContentAssets;
  anchors: AnchorOptions;
  fontSize: number;
  color: ColorName;
  isBold: boolean;
  isCentered: boolean;
  isStruck: boolean;
}

export const DEFAULT_TEXT_OPTIONS: Omit<TextOptions, 'assets'> = {
  anchors: { activeAnchorId: null, underlinesAll: true, questionNumbers: {} },
  fontSize: contentTypography.fontSize,
  color: 'text',
  isBold: false,
  isCentered: false,
  isStruck: false,
};

export function getLineHeight(fontSize: number): number {
  return Math.round(fontSize * contentTypography.lineHeightRatio);
}
