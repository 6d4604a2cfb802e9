import Papa from 'papaparse';
import type { Card } from '../../types/records';

/** Text that already has apostrophes before a formula gets one more, so that import can undo it. */
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

/** Excel reads a CSV file as UTF-8 only if it starts with this. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Returns the text of `cards` as CSV in which nothing is a spreadsheet formula. */
export function formatDeckCsv(cards: Pick<Card, 'frontText' | 'backText'>[]): string {
  const data = cards.map(card => [card.frontText, card.backText]);
  return (
    BYTE_ORDER_MARK +
    Papa.unparse(
      { fields: ['Front', 'Back'], data },
      { quotes: true, escapeFormulae: FORMULA_PATTERN },
    )
  );
}

export function removeFormulaEscape(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}

export function getCsvFileName(deckName: string): string {
  return `${deckName.replace(/[\\/:*?"<>|%#.\s]+/g, ' ').trim() || 'Deck'}.csv`;
}
