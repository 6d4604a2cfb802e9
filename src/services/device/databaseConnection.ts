import SQLite from 'react-native-sqlite-storage';
import type { DatabaseConnection, SqlValue } from '../database/types';

type ErrorCallback = (error: { message?: string } | string) => void;

/** The callback API. The published types omit `sqlBatch` and misstate `executeSql`'s callback. */
interface NativeDatabase {
  executeSql<Row>(
    sql: string,
    parameters: SqlValue[],
    onSuccess: (result: { rows: { raw(): Row[] } }) => void,
    onError: ErrorCallback,
  ): void;
  sqlBatch(statements: [string, SqlValue[]][], onSuccess: () => void, onError: ErrorCallback): void;
}

/** The library reports failures as plain objects or strings. */
function createErrorCallback(reject: (error: Error) => void): ErrorCallback {
  return error => reject(new Error(`SQLite: ${typeof error === 'string' ? error : error.message}`));
}

function wrapDatabase(database: NativeDatabase): DatabaseConnection {
  return {
    query: <Row>(sql: string, parameters: SqlValue[] = []) =>
      new Promise<Row[]>((resolve, reject) => {
        database.executeSql<Row>(
          sql,
          parameters,
          result => resolve(result.rows.raw()),
          createErrorCallback(reject),
        );
      }),
    executeBatch: statements =>
      new Promise((resolve, reject) => {
        database.sqlBatch(
          statements.map(({ sql, parameters }) => [sql, parameters]),
          resolve,
          createErrorCallback(reject),
        );
      }),
  };
}

/** Uses callbacks, because in promise mode `openDatabase` resolves even when opening fails. */
export async function openDatabaseConnection(): Promise<DatabaseConnection> {
  const database = await new Promise<object>((resolve, reject) => {
    SQLite.openDatabase(
      { name: 'aim36.db', location: 'default' },
      resolve,
      createErrorCallback(reject),
    );
  });
  return wrapDatabase(database as NativeDatabase);
}
