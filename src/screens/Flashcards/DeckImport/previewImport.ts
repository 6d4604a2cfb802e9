import { DeckImportError } from '../../../modules/decks/deckText/importLimits';
import type { DeckTextOptions } from '../../../modules/decks/deckText/readDeckTable';
import { parseDeckText } from '../../../modules/decks/parseDeckText';

/** Returns what importing `text` would produce, or the reason that it cannot be imported. */
export function previewImport(text: string, options: DeckTextOptions) {
  try {
    return { ...parseDeckText(text, options), errorMessage: null };
  } catch (error) {
    if (!(error instanceof DeckImportError)) {
      throw error;
    }
    return {
      cards: [],
      skippedRows: [],
      hasHeader: false,
      hasExtraColumns: false,
      errorMessage: error.message,
    };
  }
}
