import type supertest from 'supertest';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { connectToDatabase, MAINTENANCE_DATABASE, queryDatabase } from './support/database.js';
import { createDeck, createImageFile } from './support/factories.js';
import { setUpTestServer } from './support/test-server.js';

const POLL_OPTIONS = { timeout: 10_000 };
const BLOCKED_BACKENDS = `pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;

/** Sends `request` and returns while it waits for a row lock, which `releaseLock` releases. */
async function startBlockedRequest(databaseName: string, request: supertest.Test) {
  const client = await connectToDatabase(databaseName);
  onTestFinished(() => client.end());
  await client.query('BEGIN; SELECT 1 FROM accounts FOR UPDATE');
  const pendingStatus = request.then(({ status }) => status);
  await vi.waitUntil(async () => {
    const backends = await queryDatabase(databaseName, `SELECT 1 FROM ${BLOCKED_BACKENDS}`);
    return backends.length > 0;
  }, POLL_OPTIONS);
  return { pendingStatus, releaseLock: () => client.query('COMMIT') };
}

describe('a database outage', () => {
  const server = setUpTestServer();

  async function setConnectionsAllowed(isAllowed: boolean): Promise<void> {
    await queryDatabase(
      MAINTENANCE_DATABASE,
      `ALTER DATABASE ${server.databaseName} ALLOW_CONNECTIONS ${isAllowed}`,
    );
  }

  async function startOutage(): Promise<void> {
    onTestFinished(() => setConnectionsAllowed(true));
    await setConnectionsAllowed(false);
    await queryDatabase(
      MAINTENANCE_DATABASE,
      'SELECT pg_terminate_backend(pid, $2) FROM pg_stat_activity WHERE datname = $1',
      [server.databaseName, POLL_OPTIONS.timeout],
    );
  }

  it('fails the health check', async () => {
    await startOutage();

    await server.http.get('/health').expect(503);
  });

  it('fails a push with database_unavailable', async () => {
    const device = await server.signIn();
    await startOutage();

    const { body } = await device.postSync({ decks: [createDeck()] }).expect(503);

    expect(body.code).toBe('database_unavailable');
  });

  it('fails an open transaction with status 503', async () => {
    const device = await server.signIn();
    const upload = device.uploadMedia(createImageFile());
    const { pendingStatus } = await startBlockedRequest(server.databaseName, upload);

    await server.query(`SELECT pg_terminate_backend(pid) FROM ${BLOCKED_BACKENDS}`);

    expect(await pendingStatus).toBe(503);
  });

  it('ends without a restart of the server', async () => {
    await server.http.get('/health').expect(200);
    await startOutage();

    await setConnectionsAllowed(true);

    await server.http.get('/health').expect(200, { status: 'ok' });
  });
});

describe('shutdown', () => {
  const server = setUpTestServer();

  it('completes an open request after the listener has closed', async () => {
    const device = await server.signIn();
    const push = device.postSync({ decks: [createDeck()] });
    const { pendingStatus, releaseLock } = await startBlockedRequest(server.databaseName, push);

    const shutdown = server.app.close();
    await vi.waitUntil(() => !server.app.getHttpServer().listening, POLL_OPTIONS);
    await releaseLock();
    await shutdown;

    expect(await pendingStatus).toBe(200);
  });
});
