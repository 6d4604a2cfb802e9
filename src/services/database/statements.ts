import { splitIntoChunks } from '../../utils/collections';
import type { SqlStatement, SqlValue } from './types';

/** SQLite 3.9 allows 999 parameters. The margin leaves room for those outside a list. */
export const MAX_LIST_PARAMETER_COUNT = 900;

export function createStatement(sql: string, ...parameters: SqlValue[]): SqlStatement {
  return { sql, parameters };
}

/** Returns `(?, ?, ...)` with one placeholder for each of `values`. */
export function formatPlaceholders(values: readonly unknown[]): string {
  return `(${values.map(() => '?').join(', ')})`;
}

/** Appends `values` as a list to `sql`, which ends in `IN`, in as many statements as they need. */
export function createListStatements(
  sql: string,
  parameters: SqlValue[],
  values: SqlValue[],
): SqlStatement[] {
  return splitIntoChunks(values, MAX_LIST_PARAMETER_COUNT).map(chunk =>
    createStatement(`${sql} ${formatPlaceholders(chunk)}`, ...parameters, ...chunk),
  );
}
