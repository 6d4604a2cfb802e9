import { getMany, set, setMany } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm.wasm?url';
import type { DatabaseConnection, SqlStatement } from '../../src/services/database/types';
import { sumBy } from '../../src/utils/collections';
import { createSqlJsConnection } from '../../test/sqlJsConnection';

const SNAPSHOT_KEY = 'database-snapshot';
const JOURNAL_KEY = 'database-journal';
/** Exporting the whole database is slow, so small batches go to a journal until it holds this many. */
const MAX_JOURNAL_VALUE_COUNT = 2000;

/** Opens sql.js on the snapshot and journal in IndexedDB, so that data survives a reload. */
export async function openDatabaseConnection(): Promise<DatabaseConnection> {
  const [sqlJs, [snapshot, storedJournal = []]] = await Promise.all([
    initSqlJs({ locateFile: () => wasmUrl }),
    getMany([SNAPSHOT_KEY, JOURNAL_KEY]),
  ]);
  const database = new sqlJs.Database(snapshot);
  let journal: SqlStatement[] = storedJournal;
  await createSqlJsConnection(database).executeBatch(journal);
  // Benchmarks report the time after this separately: a phone does not load its whole database.
  performance.mark('database-open');

  return createSqlJsConnection(database, statements => {
    journal = [...journal, ...statements];
    if (sumBy(journal, statement => statement.parameters.length + 1) <= MAX_JOURNAL_VALUE_COUNT) {
      return set(JOURNAL_KEY, journal);
    }
    journal = [];
    return setMany([
      [SNAPSHOT_KEY, database.export()],
      [JOURNAL_KEY, journal],
    ]);
  });
}
