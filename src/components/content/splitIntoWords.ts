import type { Span } from './parseMarkdown';

/** Splits `spans` into lines at hard breaks, and each line into words that must stay together. */
export function splitIntoWords(spans: Span[]): Span[][][] {
  const lines: Span[][][] = [[[]]];
  for (const span of spans) {
    const pieces =
      span.kind === 'text'
        ? span.text
            .split(/([ \n])/)
            .filter(Boolean)
            .map(text => ({ ...span, text }))
        : [span];
    for (const piece of pieces) {
      const words = lines[lines.length - 1];
      const text = piece.kind === 'text' ? piece.text : null;
      if (text === '\n') {
        lines.push([[]]);
      } else if (text === ' ') {
        words.push([]);
      } else {
        words[words.length - 1].push(piece);
      }
    }
  }
  return lines;
}
