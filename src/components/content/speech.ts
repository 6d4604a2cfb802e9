import type { ContentAssets } from '../../types/content';
import { getBlockSpans, parseMarkdown, type Span } from './parseMarkdown';

/** Returns what a screen reader says for `spans`. `getAnchorName` names the anchors to announce. */
export function getSpanSpeech(
  spans: Span[],
  assets: ContentAssets,
  getAnchorName: (anchorId: string) => string | null = () => null,
): string {
  const parts = spans.map((span, index) => {
    const anchorName = span.anchorId === null ? null : getAnchorName(span.anchorId);
    if (span.kind === 'anchorStart') {
      return anchorName ? `(${anchorName}) ` : '';
    }
    const speech = span.kind === 'text' ? span.text : assets.formulas[span.formulaIndex].speech;
    return anchorName && spans[index + 1]?.anchorId !== span.anchorId ? `${speech} (end)` : speech;
  });
  return parts.join('');
}

export function getMarkdownSpeech(markdown: string, assets: ContentAssets): string {
  return parseMarkdown(markdown)
    .map(block => getSpanSpeech(getBlockSpans(block), assets))
    .join(' ');
}
