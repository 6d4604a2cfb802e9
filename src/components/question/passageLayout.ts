import type { Passage } from '../../types/content';
import { sumBy } from '../../utils/collections';
import { getBlockSpans, type Block, type Span } from '../content/parseMarkdown';
import { DEFAULT_TEXT_OPTIONS, type TextOptions } from '../content/textOptions';

/** Returns the paragraph number of each block, and undefined for other kinds of block. */
export function numberParagraphs(blocks: Block[]): (number | undefined)[] {
  const paragraphs = blocks.filter(block => block.kind === 'paragraph');
  return blocks.map(block =>
    block.kind === 'paragraph' ? paragraphs.indexOf(block) + 1 : undefined,
  );
}

function countCharacters(spans: Span[]): number {
  return sumBy(spans, span => (span.kind === 'text' ? span.text.length : 1));
}

/** Returns the block that holds the anchor, and the fraction of its text before the anchor. */
export function locateAnchor(blocks: Block[], anchorId: string | null) {
  const isAnchor = (span: Span) => anchorId !== null && span.anchorId === anchorId;
  const blockIndex = blocks.findIndex(block => getBlockSpans(block).some(isAnchor));
  if (blockIndex < 0) {
    return null;
  }
  const spans = getBlockSpans(blocks[blockIndex]);
  return {
    blockIndex,
    fraction: countCharacters(spans.slice(0, spans.findIndex(isAnchor))) / countCharacters(spans),
  };
}

export function getPassageTextOptions(
  passage: Passage,
  activeAnchorId: string | null,
  questionNumbers: Record<string, number>,
  fontScale = 1,
): TextOptions {
  const isEnglish = passage.subject === 'english';
  return {
    ...DEFAULT_TEXT_OPTIONS,
    assets: passage.assets,
    fontSize: Math.round(DEFAULT_TEXT_OPTIONS.fontSize * fontScale),
    anchors: {
      activeAnchorId,
      underlinesAll: isEnglish,
      questionNumbers: isEnglish ? questionNumbers : {},
    },
  };
}
