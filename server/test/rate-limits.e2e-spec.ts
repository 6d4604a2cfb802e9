import { describe, expect, it } from 'vitest';
import { SignInCodeService } from '../src/auth/sign-in-code.service.js';
import { createEmail, createList } from './support/factories.js';
import { setUpTestServer } from './support/test-server.js';

describe('limits per email', () => {
  const server = setUpTestServer();

  /** Returns an email with `codeCount` codes, `interval` apart and ending `interval` ago. */
  async function createEmailWithCodes(codeCount: number, interval: string): Promise<string> {
    const email = createEmail();
    for (let index = 0; index < codeCount; index++) {
      await server.requestCode(email).expect(200);
      await server.backdateCodes(email, interval);
    }
    return email;
  }

  async function requestRefusedCode(email: string) {
    server.inbox.refusedRecipients.add(email);
    const response = await server.requestCode(email).expect(503);
    server.inbox.refusedRecipients.delete(email);
    return response;
  }

  it('refuses a second code within 30 seconds', async () => {
    const email = await createEmailWithCodes(1, '0 seconds');

    const { body } = await server.requestCode(email).expect(429);

    expect(body.code).toBe('rate_limited');
  });

  it('refuses a sixth code until the first is an hour old', async () => {
    const email = await createEmailWithCodes(5, '2 minutes');

    const { headers } = await server.requestCode(email).expect(429);

    expect(Math.round(Number(headers['retry-after']) / 60)).toBe(50);
  });

  it('refuses an eleventh code until the first is a day old', async () => {
    const email = await createEmailWithCodes(10, '1 hour');

    const { headers } = await server.requestCode(email).expect(429);

    expect(Math.round(Number(headers['retry-after']) / 3600)).toBe(14);
  });

  it('reports the hourly limit in resendAfterSec with the fifth code', async () => {
    const email = await createEmailWithCodes(4, '10 minutes');

    const { body } = await server.requestCode(email).expect(200);

    expect(Math.round(body.resendAfterSec / 60)).toBe(20);
  });

  it('sends one code for 8 concurrent requests', async () => {
    const email = createEmail();

    const responses = await Promise.all(createList(8, () => server.requestCode(email)));

    expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
  });

  it('reports a failed send as mail_unavailable', async () => {
    const { body } = await requestRefusedCode(createEmail());

    expect(body.code).toBe('mail_unavailable');
  });

  it('does not count a failed send', async () => {
    const email = createEmail();
    await requestRefusedCode(email);

    await server.requestCode(email).expect(200);
  });

  it('keeps the previous code valid after a failed send', async () => {
    const email = await createEmailWithCodes(1, '30 seconds');
    await requestRefusedCode(email);

    await server.verifyCode(email, server.inbox.getLatestCode(email)).expect(200);
  });

  it('purges only the codes that are older than a day', async () => {
    const email = await createEmailWithCodes(3, '10 hours');

    await server.app.get(SignInCodeService).purgeOldCodes();

    const rows = await server.query('SELECT 1 FROM sign_in_codes WHERE email = $1', [email]);
    expect(rows).toHaveLength(2);
  });
});

describe('limit per IP address behind one proxy', () => {
  const server = setUpTestServer({ CODES_PER_IP_PER_HOUR: '1', TRUSTED_PROXY_HOPS: '1' });
  const requestCodeFrom = (forwardedFor: string) =>
    server.requestCode(createEmail()).set('X-Forwarded-For', forwardedFor);

  it('counts the codes of different emails together', async () => {
    await requestCodeFrom('192.0.2.1').expect(200);

    await requestCodeFrom('192.0.2.1').expect(429);
  });

  it('counts each forwarded address separately', async () => {
    await requestCodeFrom('192.0.2.2').expect(200);

    await requestCodeFrom('192.0.2.3').expect(200);
  });

  it('ignores addresses that the client prepends', async () => {
    await requestCodeFrom('192.0.2.4').expect(200);

    await requestCodeFrom('192.0.2.5, 192.0.2.4').expect(429);
  });
});

describe('limit per IP address without a proxy', () => {
  const server = setUpTestServer({ CODES_PER_IP_PER_HOUR: '1' });

  it('ignores X-Forwarded-For', async () => {
    await server.requestCode(createEmail()).expect(200);

    await server.requestCode(createEmail()).set('X-Forwarded-For', '192.0.2.1').expect(429);
  });
});
