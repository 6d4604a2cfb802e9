import { execSync } from 'node:child_process';
import { Client, escapeIdentifier } from 'pg';

const CONNECTION_TIMEOUT_MS = 3000;

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: `/${databaseName}` }).href;
}

/** Creates the database of `databaseUrl` if it is missing. `isRecreated` drops it first. */
export async function createDatabase(
  databaseUrl: string,
  { isRecreated = false } = {},
): Promise<void> {
  const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  const client = new Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    if (isRecreated) {
      await client.query(`DROP DATABASE IF EXISTS ${escapeIdentifier(databaseName)} WITH (FORCE)`);
    }
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [
      databaseName,
    ]);
    if (rowCount === 0) {
      await client.query(
        `CREATE DATABASE ${escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`,
      );
    }
  } finally {
    await client.end();
  }
}

export function migrateServerDatabase(environment: Record<string, string>): void {
  execSync('npm run --silent --prefix server migrate', {
    env: environment,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
