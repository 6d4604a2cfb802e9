import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createEmail,
  createFullChangeSet,
  createImageFile,
  createList,
} from './support/factories.js';
import type { TestDevice } from './support/test-device.js';
import { setUpTestServer } from './support/test-server.js';
import { createToken } from './support/tokens.js';

const server = setUpTestServer();

beforeEach(async () => {
  await server.query('TRUNCATE accounts, deleted_accounts, sign_in_codes CASCADE');
});

/** Returns the rows of each non-empty table. Reading the catalog covers tables added later. */
async function dumpTables(): Promise<Record<string, unknown[]>> {
  const tables = await server.query<{ tablename: string }>(
    `SELECT tablename FROM pg_tables
     WHERE schemaname = 'public' AND tablename NOT IN ('pgmigrations', 'database_epoch')`,
  );
  const rowsByTable: Record<string, unknown[]> = {};
  for (const { tablename } of tables) {
    const rows = await server.query(`SELECT * FROM ${tablename}`);
    if (rows.length > 0) {
      rowsByTable[tablename] = rows;
    }
  }
  return rowsByTable;
}

async function createDeletedAccount(): Promise<TestDevice> {
  const device = await server.signIn();
  await device.deleteAccount().expect(204);
  return device;
}

describe('DELETE /account', () => {
  it('leaves nothing in the database except the account id', async () => {
    const device = await server.signIn();
    await device.syncChanges(createFullChangeSet());
    await device.uploadMedia(createImageFile()).expect(200);

    await device.deleteAccount().expect(204);

    expect(await dumpTables()).toEqual({ deleted_accounts: [{ id: device.accountId }] });
  });

  it('leaves no row of concurrent pushes and uploads', async () => {
    const device = await server.signIn();

    const responses = await Promise.all([
      ...createList(8, () => device.postSync(createFullChangeSet())),
      device.deleteAccount().expect(204),
      ...createList(8, () => device.uploadMedia(createImageFile())),
    ]);

    expect(responses.filter(response => response.serverError)).toEqual([]);
    expect(await dumpTables()).toEqual({ deleted_accounts: [{ id: device.accountId }] });
  });

  it('succeeds again for a deleted account', async () => {
    const device = await createDeletedAccount();

    await device.deleteAccount().expect(204);
  });

  it('accepts an expired token', async () => {
    const device = await server.signIn();
    device.token = createToken(device.accountId, { ageDays: 400 });

    await device.deleteAccount().expect(204);

    expect(await server.query('SELECT id FROM accounts')).toEqual([]);
  });

  it('rejects an expired token that is signed with another secret', async () => {
    const device = await server.signIn();
    device.token = createToken(device.accountId, { ageDays: 400, secret: 'another secret' });

    await device.deleteAccount().expect(401);
  });
});

describe('after deletion', () => {
  it.each([
    ['a pull', (device: TestDevice) => device.postSync()],
    ['a push', (device: TestDevice) => device.postSync(createFullChangeSet())],
    ['an upload', (device: TestDevice) => device.uploadMedia(createImageFile())],
    ['a download', (device: TestDevice) => device.downloadMedia(createImageFile().id)],
  ])('responds to %s with account_deleted', async (_description, sendRequest) => {
    const { body } = await sendRequest(await createDeletedAccount()).expect(410);

    expect(body.code).toBe('account_deleted');
  });

  it('gives the same email a new account id', async () => {
    const { email, accountId } = await createDeletedAccount();

    expect((await server.signIn(email)).accountId).not.toBe(accountId);
  });
});

describe('isPreviousAccountDeleted', () => {
  async function verifyWithPreviousAccount(email: string, accountId: string) {
    const code = await server.receiveCode(email);
    return (await server.verifyCode(email, code, accountId).expect(200)).body;
  }

  it('is true for a deleted account', async () => {
    const { email, accountId } = await createDeletedAccount();

    const body = await verifyWithPreviousAccount(email, accountId);

    expect(body.isPreviousAccountDeleted).toBe(true);
  });

  it('is false for an existing account', async () => {
    const { email, accountId } = await server.signIn();

    const body = await verifyWithPreviousAccount(email, accountId);

    expect(body.isPreviousAccountDeleted).toBe(false);
  });

  it('is false for an account that a reset database does not know', async () => {
    const body = await verifyWithPreviousAccount(createEmail(), randomUUID());

    expect(body.isPreviousAccountDeleted).toBe(false);
  });
});
