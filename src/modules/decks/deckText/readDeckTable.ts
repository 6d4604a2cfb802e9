import { parsePreamble } from './anki';
import {
  detectSeparator,
  MAX_HEADER_ROW_COUNT,
  parseRows,
  STANDARD_SEPARATORS,
  type DelimitedRow,
} from './delimitedRows';
import { assertImportRowCount, assertImportSize, assertUtf8Text } from './importLimits';

export interface DeckTextOptions {
  /** The text between the sides. By default it is detected. */
  separator?: string;
  /** The text between cards. By default it is a newline. */
  rowSeparator?: string;
  /** By default, only the well-known headers are recognized. */
  hasHeader?: boolean;
}

const KNOWN_HEADERS = ['front|back', 'term|definition', 'question|answer'];
const HEADER_SAMPLE_LENGTH = 1000;

function findKnownHeaderIndex(rows: DelimitedRow[]): number {
  return rows.slice(0, MAX_HEADER_ROW_COUNT).findIndex(({ cells }) =>
    KNOWN_HEADERS.includes(
      cells
        .slice(0, 2)
        .map(cell => cell.trim().toLowerCase())
        .join('|'),
    ),
  );
}

/** A well-known header settles the separator, whatever punctuation the cards below it have. */
function findHeaderSeparator(text: string): string | undefined {
  const sample = text.slice(0, HEADER_SAMPLE_LENGTH);
  return STANDARD_SEPARATORS.find(
    separator => findKnownHeaderIndex(parseRows(sample, { separator })) >= 0,
  );
}

/** Returns -1 if there is no header. */
function findHeaderIndex(rows: DelimitedRow[], hasHeader: boolean | undefined): number {
  if (hasHeader === false) {
    return -1;
  }
  const knownIndex = findKnownHeaderIndex(rows);
  if (knownIndex >= 0 || !hasHeader) {
    return knownIndex;
  }
  return Math.max(
    0,
    rows.slice(0, MAX_HEADER_ROW_COUNT).findIndex(({ cells }) => cells[1]),
  );
}

/** Reads `text` as rows of trimmed cells, without its preamble, header and metadata columns. */
export function readDeckTable(text: string, options: DeckTextOptions = {}) {
  assertImportSize(text.length);
  assertUtf8Text(text);
  const preamble = parsePreamble(text.replace(/^\uFEFF/, '').replace(/\r\n?/g, '\n'));
  const rowSeparator = options.rowSeparator || '\n';
  const separator =
    options.separator ||
    preamble.separator ||
    findHeaderSeparator(preamble.body) ||
    detectSeparator(preamble.body, rowSeparator);
  // Custom separators come from Quizlet, which never quotes.
  const allowsQuoting =
    rowSeparator === '\n' &&
    (STANDARD_SEPARATORS.includes(separator) || separator === preamble.separator);

  const allRows = parseRows(preamble.body, {
    separator,
    rowSeparator,
    allowsQuoting,
    firstLineNumber: preamble.bodyLineNumber,
  }).map(({ lineNumber, cells }) => ({
    lineNumber,
    cells: cells
      .filter((_, index) => !preamble.metadataColumnIndexes.includes(index))
      .map(cell => cell.trim()),
  }));
  const headerIndex = findHeaderIndex(allRows, options.hasHeader);
  const rows = allRows.slice(headerIndex + 1);
  assertImportRowCount(rows.length);

  return {
    rows,
    separator,
    hasHeader: headerIndex >= 0,
    hasHtml: preamble.hasHtml,
    hasExtraColumns: rows.some(row => row.cells.slice(2).some(Boolean)),
    // These lines have two sides, so they may have been meant as cards.
    skippedRows: [
      ...preamble.comments
        .filter(comment => comment.text.includes(separator))
        .map(({ lineNumber }) => ({
          lineNumber,
          skipReason: 'It starts with #, so it is a comment',
        })),
      ...allRows
        .filter(({ cells }, index) => index < headerIndex && cells[1])
        .map(({ lineNumber }) => ({ lineNumber, skipReason: 'It is above the header row' })),
    ],
  };
}
