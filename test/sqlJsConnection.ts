import type { Database as SqlJsDatabase } from 'sql.js';
import type { DatabaseConnection, SqlStatement, SqlValue } from '../src/services/database/types';

/** Binds as Android does: typed values for INSERT, UPDATE and DELETE, and strings otherwise. */
function convertParameters(sql: string, parameters: SqlValue[]): (string | number | null)[] {
  const values = parameters.map(value => (typeof value === 'boolean' ? Number(value) : value));
  return /^\s*(INSERT|UPDATE|DELETE)\b/i.test(sql)
    ? values
    : values.map(value => String(value ?? ''));
}

/** Runs the app's SQL on sql.js. `onCommit` runs after each batch, before the batch resolves. */
export function createSqlJsConnection(
  database: SqlJsDatabase,
  onCommit?: (statements: SqlStatement[]) => Promise<void>,
): DatabaseConnection {
  return {
    async query<Row>(sql: string, parameters: SqlValue[] = []) {
      const [result] = database.exec(sql, convertParameters(sql, parameters));
      const rows = result?.values ?? [];
      return rows.map(
        values =>
          Object.fromEntries(values.map((value, index) => [result.columns[index], value])) as Row,
      );
    },

    async executeBatch(statements) {
      database.run('BEGIN');
      try {
        statements.forEach(({ sql, parameters }) =>
          database.run(sql, convertParameters(sql, parameters)),
        );
        database.run('COMMIT');
      } catch (error) {
        database.run('ROLLBACK');
        throw error;
      }
      await onCommit?.(statements);
    },
  };
}
