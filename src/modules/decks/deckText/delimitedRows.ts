import Papa from 'papaparse';
import { removeDuplicates, sortBy } from '../../../utils/collections';
import { assertImportRowCount } from './importLimits';

export interface DelimitedRow {
  lineNumber: number;
  cells: string[];
}

/** A header row and the title lines above it, which do not count against the row limit. */
export const MAX_HEADER_ROW_COUNT = 5;

export const STANDARD_SEPARATORS = ['\t', ',', ';'];
const DETECTION_SAMPLE_LENGTH = 10_000;
const QUOTED_FIELD = '"[^"]*(?:""[^"]*)*"';
/** Stands in for a newline inside a row. `assertUtf8Text` guarantees that no text contains it. */
const NEWLINE_PLACEHOLDER = '\u0000';

function countNewlines(text: string): number {
  return text.split('\n').length - 1;
}

/** Quotes each field that merely starts with `"`, which a CSV parser would run into later rows. */
function escapeStrayQuotes(text: string, separator: string): string {
  const boundaries = `\\n${separator.replace(/\W/g, '\\$&')}`;
  // Tab-separated exports are often unquoted, so two quotes in different rows are not a pair.
  const notAcrossRows = separator === '\t' ? '(?!"(?=[^"]*\\t)[^"]*\\n)' : '';
  const pattern = new RegExp(
    `(^|[${boundaries}]) *(?:${notAcrossRows}(${QUOTED_FIELD}) *(?=[${boundaries}]|$)|("[^${boundaries}]*))`,
    'g',
  );
  return text.replace(
    pattern,
    (_match, boundary, quotedField, strayField) =>
      boundary + (quotedField ?? `"${strayField.replaceAll('"', '""')}"`),
  );
}

interface RowFormat {
  separator: string;
  rowSeparator?: string;
  allowsQuoting?: boolean;
  firstLineNumber?: number;
}

/** Returns the non-blank rows of `text`, each with the line on which it starts. */
export function parseRows(
  text: string,
  { separator, rowSeparator = '\n', allowsQuoting = true, firstLineNumber = 1 }: RowFormat,
): DelimitedRow[] {
  // papaparse splits rows only at newlines, so those inside a row become `NEWLINE_PLACEHOLDER`.
  const lines = text
    .split(rowSeparator)
    .map(row => row.replaceAll('\n', NEWLINE_PLACEHOLDER))
    .join('\n');
  const rows: DelimitedRow[] = [];
  let lineNumber = firstLineNumber;
  Papa.parse<string[]>(allowsQuoting ? escapeStrayQuotes(lines, separator) : lines, {
    delimiter: separator.replaceAll('\n', NEWLINE_PLACEHOLDER),
    newline: '\n',
    fastMode: !allowsQuoting,
    step: ({ data }) => {
      const cells = data.map(cell => cell.replaceAll(NEWLINE_PLACEHOLDER, '\n'));
      const rowText = cells.join(separator);
      if (cells.some(cell => cell.trim() !== '')) {
        const blankLineCount = countNewlines(rowText) - countNewlines(rowText.trimStart());
        rows.push({ lineNumber: lineNumber + blankLineCount, cells });
        assertImportRowCount(rows.length - MAX_HEADER_ROW_COUNT);
      }
      lineNumber += countNewlines(rowText + rowSeparator);
    },
  });
  return rows;
}

/** Picks the standard separator that splits the first rows of `text` most plausibly. */
export function detectSeparator(text: string, rowSeparator?: string): string {
  const sample = text.slice(0, DETECTION_SAMPLE_LENGTH);
  const [tab, ...others] = STANDARD_SEPARATORS.map(separator => {
    const rows = parseRows(sample, { separator, rowSeparator }).filter(row => row.cells.length > 1);
    return {
      separator,
      splitRowCount: rows.length,
      // Punctuation in a sentence is followed by a space; a separator usually is not.
      spacedRowCount: rows.filter(row => row.cells[1].startsWith(' ')).length,
      distinctWidthCount: removeDuplicates(rows.map(row => row.cells.length)).length,
      strayQuoteCount: rows.filter(row => row.cells.some(cell => /^"|"$/.test(cell))).length,
    };
  });
  const [best] = sortBy(
    others,
    candidate => -candidate.splitRowCount,
    candidate => candidate.strayQuoteCount,
    candidate => candidate.distinctWidthCount,
    candidate => candidate.spacedRowCount,
  );
  // Prose is full of commas but has no tabs.
  return tab.splitRowCount * 2 >= best.splitRowCount ? tab.separator : best.separator;
}
