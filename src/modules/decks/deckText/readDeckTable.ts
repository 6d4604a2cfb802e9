import { parsePreamble } from './anki';
import {
  detectSeparator,
  isStandardSeparator,
  MAX_HEADER_ROW_COUNT,
  parseRows,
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

/** Returns the number of leading rows that are a header or title lines above it. */
function countHeaderRows(rows: DelimitedRow[], hasHeader: boolean | undefined): number {
  const headerIndex = rows
    .slice(0, MAX_HEADER_ROW_COUNT)
    .findIndex(({ cells }) => cells[0] && cells[1]);
  const isKnownHeader = KNOWN_HEADERS.includes(
    rows[headerIndex]?.cells.slice(0, 2).join('|').toLowerCase(),
  );
  return (hasHeader ?? isKnownHeader) ? Math.max(headerIndex, 0) + 1 : 0;
}

/** Reads `text` as rows of trimmed cells, without its preamble, header and metadata columns. */
export function readDeckTable(text: string, options: DeckTextOptions = {}) {
  assertImportSize(text.length);
  assertUtf8Text(text);
  const preamble = parsePreamble(text.replace(/^\uFEFF/, '').replace(/\r\n?/g, '\n'));
  const rowSeparator = options.rowSeparator || '\n';
  const separator =
    options.separator || preamble.separator || detectSeparator(preamble.body, rowSeparator);
  // Custom separators come from Quizlet, which never quotes.
  const allowsQuoting =
    rowSeparator === '\n' && (isStandardSeparator(separator) || separator === preamble.separator);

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
  const headerRowCount = countHeaderRows(allRows, options.hasHeader);
  const rows = allRows.slice(headerRowCount);
  assertImportRowCount(rows.length);

  return {
    rows,
    separator,
    hasHeader: headerRowCount > 0,
    hasHtml: preamble.hasHtml,
    hasExtraColumns: rows.some(row => row.cells.slice(2).some(Boolean)),
    /** Comments that have two sides, and so may have been meant as cards. */
    ambiguousComments: preamble.comments.filter(comment => comment.text.includes(separator)),
  };
}
