import { expect, it } from 'vitest';
import { migrateDatabase, revertMigrationsFrom } from './support/database.js';
import { createFullChangeSet } from './support/factories.js';
import { setUpTestServer } from './support/test-server.js';

const CREATE_SCHEMA_TIMESTAMP = 1799400000000;
const ADD_RECORD_JSON_TIMESTAMP = 1799416000000;

const server = setUpTestServer();

it('fills record_json for the existing rows of every entity', async () => {
  const [phone, tablet] = await server.signInOnTwoDevices();
  const changes = createFullChangeSet();
  await phone.syncChanges(changes);
  await revertMigrationsFrom(server.databaseName, ADD_RECORD_JSON_TIMESTAMP);

  await migrateDatabase(server.databaseName);

  expect((await tablet.syncChanges()).changes).toEqual(changes);
});

it('recreates an empty schema after reverting all migrations', async () => {
  await server.signIn();
  await revertMigrationsFrom(server.databaseName, CREATE_SCHEMA_TIMESTAMP);

  await migrateDatabase(server.databaseName);

  expect(await server.query('SELECT id FROM accounts')).toEqual([]);
});
