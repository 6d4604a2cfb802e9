import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createCard, createEmail } from './support/factories.js';
import { setUpTestServer } from './support/test-server.js';

// pino writes through process.stdout instead of its file descriptor when `write` is replaced.
const writeSpy = vi.spyOn(process.stdout, 'write').mockReturnValue(true);
const server = setUpTestServer({ LOG_LEVEL: 'trace' });

beforeEach(() => {
  writeSpy.mockClear();
});

/** Returns the log output of the current test once it contains `expectedText`. */
function waitForLog(expectedText: string): Promise<string> {
  return vi.waitFor(() => {
    const log = writeSpy.mock.calls.map(([chunk]) => String(chunk)).join('');
    expect(log).toContain(expectedText);
    return log;
  });
}

describe('logs', () => {
  it('records a request as JSON without its query string', async () => {
    await server.http.get('/health?email=student@example.com');

    const entry = JSON.parse(await waitForLog('/health'));

    expect(entry.req).toEqual({ id: expect.anything(), method: 'GET', path: '/health' });
  });

  it('omits the email, IP address, code, token and card text', async () => {
    const device = await server.signIn();
    await device.syncChanges({ cards: [createCard({ frontText: 'private text' })] });

    const log = await waitForLog('/sync');

    expect(log).not.toContain(device.email);
    expect(log).not.toContain('127.0.0.1');
    expect(log).not.toMatch(new RegExp(`\\b${server.inbox.getLatestCode(device.email)}\\b`));
    expect(log).not.toContain(device.token);
    expect(log).not.toContain('private text');
  });

  it('omits the recipient that an SMTP error quotes', async () => {
    const email = createEmail();
    server.inbox.refusedRecipients.add(email);

    await server.requestCode(email).expect(503);

    expect(await waitForLog('EENVELOPE')).not.toContain(email);
  });

  it('omits the row that a PostgreSQL error quotes', async () => {
    const device = await server.signIn();
    await server.query(`ALTER TABLE cards ADD CHECK (front_text <> 'violating text')`);

    await device.postSync({ cards: [createCard({ frontText: 'violating text' })] }).expect(500);

    expect(await waitForLog('"code":"23514"')).not.toContain('violating text');
  });
});
