import { MAX_IMPORT_ROW_COUNT, MAX_IMPORT_SIZE_MB } from '../../../config/limits';
import { formatNumber } from '../../../utils/format';

/** The input as a whole cannot be imported. The message is written for the student. */
export class DeckImportError extends Error {}

export function assertImportSize(sizeBytes: number): void {
  if (sizeBytes > MAX_IMPORT_SIZE_MB * 1024 * 1024) {
    throw new DeckImportError(
      `This is larger than the ${MAX_IMPORT_SIZE_MB} MB limit. Split it into smaller files.`,
    );
  }
}

export function assertImportRowCount(rowCount: number): void {
  if (rowCount > MAX_IMPORT_ROW_COUNT) {
    throw new DeckImportError(
      `This has more than the limit of ${formatNumber(MAX_IMPORT_ROW_COUNT)} rows. Split it into smaller files.`,
    );
  }
}

/** Decoding other bytes as UTF-8 leaves NUL or replacement characters in `text`. */
export function assertUtf8Text(text: string): void {
  if (text.startsWith('PK\u0003\u0004')) {
    throw new DeckImportError(
      'This is a workbook or an Anki package, not text. Save it as “CSV UTF-8”, or export it from Anki as “Notes in Plain Text”.',
    );
  }
  if (text.includes('\u0000') || text.includes('\uFFFD')) {
    throw new DeckImportError('This file isn’t UTF-8 text. Save it again as “CSV UTF-8”.');
  }
}
