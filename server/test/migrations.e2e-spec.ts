import { expect, inject, it, onTestFinished } from 'vitest';
import {
  createDatabase,
  dropDatabase,
  migrateDatabase,
  queryDatabase,
} from './support/database.js';

it('applies the migrations again after reverting all of them', async () => {
  const databaseName = await createDatabase(inject('templateDatabaseName'));
  onTestFinished(() => dropDatabase(databaseName));

  await migrateDatabase(databaseName, 'down');
  await migrateDatabase(databaseName, 'up');

  expect(await queryDatabase(databaseName, 'SELECT epoch FROM database_epoch')).toHaveLength(1);
});
