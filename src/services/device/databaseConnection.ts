import SQLite from 'react-native-sqlite-storage';
import type { DatabaseConnection, SqlStatement, SqlValue } from '../database/types';

/** iOS calls neither callback when `sqlite3_open_v2` fails. */
const OPEN_TIMEOUT_MS = 10_000;

type ErrorCallback = (error: { message: string }) => void;

interface NativeTransaction {
  executeSql(
    sql: string,
    parameters: SqlValue[],
    onSuccess: () => void,
    onError: ErrorCallback,
  ): void;
}

/** The callback API. The published types misstate the callbacks of both `executeSql` methods. */
interface NativeDatabase {
  executeSql<Row>(
    sql: string,
    parameters: SqlValue[],
    onSuccess: (result: { rows: { raw(): Row[] } }) => void,
    onError: ErrorCallback,
  ): void;
  transaction(
    addStatements: (transaction: NativeTransaction) => void,
    onError: ErrorCallback,
    onSuccess: () => void,
  ): void;
}

/** The library reports SQL failures as plain objects. */
function createErrorCallback(reject: (error: Error) => void): ErrorCallback {
  return error => reject(new Error(`SQLite: ${error.message}`));
}

/**
 * Sends each statement after the previous one succeeds. `sqlBatch` continues after a failure, so
 * once a full disk has made SQLite roll back, it would commit the remaining statements one by one.
 */
function executeBatch(database: NativeDatabase, statements: SqlStatement[]): Promise<void> {
  return new Promise((resolve, reject) => {
    const onError = createErrorCallback(reject);

    function executeStatement(transaction: NativeTransaction, index: number) {
      if (index < statements.length) {
        const { sql, parameters } = statements[index];
        const onSuccess = () => executeStatement(transaction, index + 1);
        transaction.executeSql(sql, parameters, onSuccess, onError);
      }
    }

    database.transaction(transaction => executeStatement(transaction, 0), onError, resolve);
  });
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
    executeBatch: statements => executeBatch(database, statements),
  };
}

/** Uses callbacks, because in promise mode `openDatabase` resolves even when opening fails. */
export async function openDatabaseConnection(): Promise<DatabaseConnection> {
  let timeout: ReturnType<typeof setTimeout>;
  const database = await new Promise<object>((resolve, reject) => {
    timeout = setTimeout(
      () => reject(new Error(`SQLite: open timed out after ${OPEN_TIMEOUT_MS} ms`)),
      OPEN_TIMEOUT_MS,
    );
    SQLite.openDatabase(
      { name: 'aim36.db', location: 'default' },
      resolve,
      createErrorCallback(reject),
    );
  }).finally(() => clearTimeout(timeout));
  return wrapDatabase(database as NativeDatabase);
}
