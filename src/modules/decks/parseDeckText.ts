import { MAX_CARD_TEXT_LENGTH } from '../../config/limits';
import { convertHtmlToText, expandCloze } from './deckText/anki';
import { readDeckTable, type DeckTextOptions } from './deckText/readDeckTable';
import { removeFormulaEscape } from './formatDeckCsv';
import { sanitizeText } from './sanitizeText';

export interface ImportedCard {
  frontText: string;
  backText: string;
}

export interface SkippedRow {
  lineNumber: number;
  /** Written for the student. */
  skipReason: string;
}

interface ParsedDeck {
  cards: ImportedCard[];
  skippedRows: SkippedRow[];
  hasHeader: boolean;
  hasExtraColumns: boolean;
}

function getSideSkipReason(sideLabel: string, text: string): string | undefined {
  if (text === '') {
    return `The ${sideLabel} is empty`;
  }
  return text.length > MAX_CARD_TEXT_LENGTH
    ? `The ${sideLabel} is over ${MAX_CARD_TEXT_LENGTH} characters`
    : undefined;
}

/**
 * Parses CSV, TSV, a Quizlet export or Anki's "Notes in Plain Text". Throws a `DeckImportError`
 * for input that is not UTF-8 text or exceeds a limit.
 */
export function parseDeckText(text: string, options?: DeckTextOptions): ParsedDeck {
  const table = readDeckTable(text, options);
  const cards: ImportedCard[] = [];
  const skippedRows = [...table.skippedRows];
  const lineNumbersByCard = new Map<string, number>();

  function readSide(cell = ''): string {
    const sideText = table.hasHtml ? convertHtmlToText(cell).replaceAll('\u00A0', ' ') : cell;
    return removeFormulaEscape(sanitizeText(sideText));
  }

  for (const { lineNumber, cells } of table.rows) {
    const [frontText, backText] = [readSide(cells[0]), readSide(cells[1])];
    // Anki writes no header row, so braces below one, as in an exported deck, are plain text.
    const card = table.hasHeader ? { frontText, backText } : expandCloze(frontText, backText);
    const cardKey = JSON.stringify(card);
    const firstLineNumber = lineNumbersByCard.get(cardKey);
    const skipReason =
      getSideSkipReason('front', card.frontText) ??
      getSideSkipReason('back', card.backText) ??
      (firstLineNumber && `It repeats line ${firstLineNumber}`);
    if (skipReason) {
      skippedRows.push({ lineNumber, skipReason });
    } else {
      lineNumbersByCard.set(cardKey, lineNumber);
      cards.push(card);
    }
  }
  return { cards, skippedRows, hasHeader: table.hasHeader, hasExtraColumns: table.hasExtraColumns };
}
