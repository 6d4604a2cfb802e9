import { randomBytes } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import { Client, type QueryResultRow } from 'pg';

const SERVER_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/postgres';
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

export const MAINTENANCE_DATABASE = 'postgres';

export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(SERVER_URL);
  url.pathname = databaseName;
  return url.href;
}

export async function connectToDatabase(databaseName: string): Promise<Client> {
  const client = new Client(getDatabaseUrl(databaseName));
  try {
    await client.connect();
  } catch (cause) {
    throw new Error(`Cannot connect to database ${databaseName} on the server of DATABASE_URL`, {
      cause,
    });
  }
  return client;
}

export async function queryDatabase<Row extends QueryResultRow>(
  databaseName: string,
  sql: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = await connectToDatabase(databaseName);
  try {
    return (await client.query<Row>(sql, values)).rows;
  } finally {
    await client.end();
  }
}

/** Clones `templateName` and returns the random name of the clone. */
export async function createDatabase(templateName = 'template0'): Promise<string> {
  const databaseName = `aim36_temporary_${randomBytes(6).toString('hex')}`;
  await queryDatabase(
    MAINTENANCE_DATABASE,
    `CREATE DATABASE ${databaseName} TEMPLATE ${templateName} ENCODING 'UTF8'`,
  );
  return databaseName;
}

function getMigrationOptions(databaseName: string) {
  return {
    databaseUrl: getDatabaseUrl(databaseName),
    dir: MIGRATIONS_DIRECTORY,
    migrationsTable: 'pgmigrations',
    log: () => {},
  };
}

export async function migrateDatabase(databaseName: string): Promise<void> {
  await runner({ ...getMigrationOptions(databaseName), direction: 'up' });
}

/** Reverts the migration whose file name starts with `timestamp`, and all later ones. */
export async function revertMigrationsFrom(databaseName: string, timestamp: number): Promise<void> {
  await runner({
    ...getMigrationOptions(databaseName),
    direction: 'down',
    timestamp: true,
    count: timestamp,
  });
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await queryDatabase(MAINTENANCE_DATABASE, `DROP DATABASE ${databaseName} WITH (FORCE)`);
}
