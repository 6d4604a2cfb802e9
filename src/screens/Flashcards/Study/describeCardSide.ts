import { getMarkdownSpeech } from '../../../components/content/speech';
import type { DisplayCard } from '../../../types/cards';

/** Returns what a screen reader says for the visible side of `card`. */
export function describeCardSide(card: DisplayCard, isFlipped: boolean): string {
  const { text, figure, assets, imageUri, audioUri } = isFlipped ? card.back : card.front;
  const figureText =
    figure?.kind === 'table'
      ? figure.rows
          .map(row => row.map(cell => getMarkdownSpeech(cell, assets)).join(', '))
          .join('; ')
      : figure?.description;
  const parts = [text, figureText, imageUri && 'Photo', audioUri && 'Audio clip'];
  return `${isFlipped ? 'Back' : 'Front'}: ${parts.filter(Boolean).join('. ')}`;
}
