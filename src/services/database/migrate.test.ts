import { FakeDevice } from '../../../test/fakes/FakeDevice';
import { migrateDatabase, MIGRATIONS } from './migrate';
import { createStatement } from './statements';
import type { DatabaseConnection } from './types';

let connection: DatabaseConnection;

beforeEach(async () => {
  connection = await new FakeDevice().services.openDatabaseConnection();
});

it('keeps the rows of an earlier schema version', async () => {
  await migrateDatabase(connection, MIGRATIONS.slice(0, 1));
  await connection.executeBatch([
    createStatement(`INSERT INTO drill_sessions VALUES ('user', 'id', 'commas', '2027', NULL)`),
  ]);

  await migrateDatabase(connection);

  expect(await connection.query('SELECT concept_id FROM drill_sessions')).toEqual([
    { concept_id: 'commas' },
  ]);
});

it('rolls a failed migration back whole', async () => {
  await expect(
    migrateDatabase(connection, [
      ['CREATE TABLE first (id)'],
      ['CREATE TABLE second (id)', 'INVALID'],
    ]),
  ).rejects.toThrow('syntax error');

  expect(await connection.query('SELECT name FROM sqlite_master')).toEqual([{ name: 'first' }]);
});

it('refuses a database from a newer release', async () => {
  await migrateDatabase(connection, [[], []]);

  await expect(migrateDatabase(connection, [[]])).rejects.toThrow(
    'user_version must be at most 1, got 2',
  );
});
