import { NativeModules } from 'react-native';
import initSqlJs, { type Database as SqlJsDatabase, type SqlValue } from 'sql.js';
import { createStatement } from '../database/statements';
import { openDatabaseConnection } from './databaseConnection';

interface NativeStatement {
  sql: string;
  params: SqlValue[];
}

type NativeCallback = (result: unknown) => void;

const openNativeDatabase = jest.fn<
  void,
  [options: object, onSuccess: NativeCallback, onError: NativeCallback]
>();
let sqlJsDatabase: SqlJsDatabase;

/** Returns Android's result for one statement, which omits `rows` when there are none. */
function executeNativeStatement({ sql, params }: NativeStatement) {
  try {
    const rows: object[] = [];
    sqlJsDatabase.each(
      sql,
      params,
      row => rows.push(row),
      () => {},
    );
    return { type: 'success', result: rows.length > 0 ? { rows } : {} };
  } catch (error) {
    return { type: 'error', result: { message: (error as Error).message } };
  }
}

NativeModules.SQLite = {
  open: openNativeDatabase,
  // Both platforms run every statement of a call, even after one has failed.
  backgroundExecuteSqlBatch(
    { executes }: { executes: NativeStatement[] },
    onSuccess: NativeCallback,
  ) {
    setImmediate(() => onSuccess(executes.map(executeNativeStatement)));
  },
};

beforeEach(async () => {
  sqlJsDatabase = new (await initSqlJs()).Database();
  sqlJsDatabase.run(`CREATE TABLE notes (text TEXT NOT NULL); INSERT INTO notes VALUES ('first')`);
  openNativeDatabase.mockImplementation((_options, onSuccess) => onSuccess('Database opened'));
});

afterEach(() => {
  jest.useRealTimers();
  sqlJsDatabase.close();
});

describe('openDatabaseConnection', () => {
  let openConnection: typeof openDatabaseConnection;

  // The library caches open databases, so each of these tests loads its own instance.
  beforeEach(() => {
    const { SQLite } = NativeModules;
    jest.isolateModules(() => {
      require('react-native').NativeModules.SQLite = SQLite;
      openConnection = require('./databaseConnection').openDatabaseConnection;
    });
  });

  function failNextOpen() {
    openNativeDatabase.mockImplementationOnce((_options, _onSuccess, onError) =>
      onError('Unable to open database'),
    );
  }

  it('opens the database in the directory that iOS does not back up', async () => {
    await openConnection();
    expect(openNativeDatabase.mock.lastCall?.[0]).toMatchObject({
      name: 'aim36.db',
      dblocation: 'nosync',
    });
  });

  it('rejects when the native module reports a failure', async () => {
    failNextOpen();
    await expect(openConnection()).rejects.toThrow('SQLite: Could not open database');
  });

  it('opens a usable connection on a retry after a failure', async () => {
    failNextOpen();
    await openConnection().catch(() => {});
    const connection = await openConnection();
    expect(await connection.query('SELECT text FROM notes')).toEqual([{ text: 'first' }]);
  });

  it('times out when the native module calls neither callback', async () => {
    jest.useFakeTimers();
    openNativeDatabase.mockImplementationOnce(() => {});
    const connection = openConnection();
    jest.advanceTimersByTime(10_000);
    await expect(connection).rejects.toThrow('SQLite: open timed out after 10000 ms');
  });
});

describe('query', () => {
  it('returns an empty array when no row matches', async () => {
    const connection = await openDatabaseConnection();
    expect(await connection.query('SELECT text FROM notes WHERE text = ?', ['other'])).toEqual([]);
  });

  it('binds numbered parameters in a WITH statement', async () => {
    const connection = await openDatabaseConnection();
    const sql = 'WITH parts(text) AS (SELECT ?2 || ?1 || ?2) SELECT text FROM parts';
    expect(await connection.query(sql, ['a', 'b'])).toEqual([{ text: 'bab' }]);
  });

  it('rejects with an Error that has the native message', async () => {
    const connection = await openDatabaseConnection();
    await expect(connection.query('SELECT * FROM missing')).rejects.toStrictEqual(
      new Error('SQLite: no such table: missing'),
    );
  });

  it('succeeds after an earlier query has failed', async () => {
    const connection = await openDatabaseConnection();
    await connection.query('SELECT * FROM missing').catch(() => {});
    expect(await connection.query('SELECT text FROM notes')).toEqual([{ text: 'first' }]);
  });
});

describe('executeBatch', () => {
  const createInsert = (text: string | null) =>
    createStatement('INSERT INTO notes VALUES (?)', text);

  it('commits the statements in order', async () => {
    const connection = await openDatabaseConnection();
    await connection.executeBatch([createStatement('DELETE FROM notes'), createInsert('second')]);
    expect(await connection.query('SELECT text FROM notes')).toEqual([{ text: 'second' }]);
  });

  it('sets a PRAGMA that a query then reads', async () => {
    const connection = await openDatabaseConnection();
    await connection.executeBatch([createStatement('PRAGMA user_version = 3')]);
    expect(await connection.query('PRAGMA user_version')).toEqual([{ user_version: 3 }]);
  });

  it('rolls back earlier statements when one fails', async () => {
    const connection = await openDatabaseConnection();
    await connection.executeBatch([createInsert('second'), createInsert(null)]).catch(() => {});
    expect(await connection.query('SELECT text FROM notes')).toEqual([{ text: 'first' }]);
  });

  it('hides its intermediate state from a concurrent query', async () => {
    const connection = await openDatabaseConnection();
    const [, rows] = await Promise.all([
      connection.executeBatch([createStatement('DELETE FROM notes'), createInsert('second')]),
      connection.query('SELECT text FROM notes'),
    ]);
    expect(rows).toEqual([{ text: 'second' }]);
  });

  describe('on a full disk', () => {
    const statements = [createInsert('x'.repeat(100_000)), createStatement('DELETE FROM notes')];

    beforeEach(() => {
      sqlJsDatabase.run('PRAGMA max_page_count = 2');
    });

    it('commits none of the statements after the failed one', async () => {
      const connection = await openDatabaseConnection();
      await connection.executeBatch(statements).catch(() => {});
      expect(await connection.query('SELECT text FROM notes')).toEqual([{ text: 'first' }]);
    });

    it('rejects with the error of the statement, not that of the redundant ROLLBACK', async () => {
      const connection = await openDatabaseConnection();
      await expect(connection.executeBatch(statements)).rejects.toThrow(
        'SQLite: database or disk is full',
      );
    });
  });
});
