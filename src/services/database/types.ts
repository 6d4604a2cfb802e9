export type SqlValue = string | number | boolean | null;
export type SqlRow = Record<string, SqlValue>;

export interface SqlStatement {
  sql: string;
  parameters: SqlValue[];
}

/**
 * A SQLite connection. SQL must stay within SQLite 3.9, which Android 7 ships. Android binds the
 * parameters of a query as strings, so compare them with a column or wrap them in `CAST`.
 */
export interface DatabaseConnection {
  query<Row = SqlRow>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  /** Runs `statements` in one transaction, which rolls back if any of them fails. */
  executeBatch(statements: SqlStatement[]): Promise<void>;
}
