import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createEmail, createList, createUserRecord } from './support/factories.js';
import { setUpTestServer } from './support/test-server.js';
import { getRemainingDays } from './support/tokens.js';

const server = setUpTestServer({ MAIL_FROM: 'Aim36 <codes@example.com>' });

function verifyWrongCodes(email: string, correctCode: string, requestCount: number) {
  const wrongCode = correctCode === '000000' ? '000001' : '000000';
  return Promise.all(createList(requestCount, () => server.verifyCode(email, wrongCode)));
}

describe('POST /auth/request-code', () => {
  it('sends the code from MAIL_FROM in the subject, the text and the HTML', async () => {
    const email = createEmail();

    const code = await server.receiveCode(email);

    expect(server.inbox.getLatestMessage(email)).toMatchObject({
      from: { name: 'Aim36', address: 'codes@example.com' },
      subject: `${code} is your Aim36 sign-in code`,
      text: expect.stringContaining('expires in 10 minutes'),
      html: expect.stringContaining(`>${code}<`),
    });
  });

  it('responds identically for an email with and without an account', async () => {
    const device = await server.signIn();

    await server.requestCode(device.email).expect(200, { resendAfterSec: 30 });
    await server.requestCode(createEmail()).expect(200, { resendAfterSec: 30 });
  });

  it('does not store the code in plain text', async () => {
    const email = createEmail();
    const code = await server.receiveCode(email);

    const [row] = await server.query('SELECT code_hash FROM sign_in_codes WHERE email = $1', [
      email,
    ]);

    expect(row.code_hash.includes(code)).toBe(false);
  });

  it.each([
    ['without a domain', 'student'],
    ['with a second recipient', 'a@example.com,b@example.com'],
    ['with a line break', 'a@example.com\r\nBcc: b@example.com'],
    ['with a NUL character', 'a\0@example.com'],
    ['of 255 characters', `${'a'.repeat(243)}@example.com`],
  ])('rejects an email %s', async (_description, email) => {
    const { body } = await server.requestCode(email).expect(400);

    expect(body).toMatchObject({
      code: 'invalid_request',
      message: expect.stringMatching(/^email: /),
    });
  });
});

describe('POST /auth/verify', () => {
  it('issues a token for 90 days', async () => {
    const device = await server.signIn();

    expect(getRemainingDays(device.token)).toBe(90);
  });

  it('returns a null user for a new account', async () => {
    const email = createEmail();

    const { body } = await server.verifyCode(email, await server.receiveCode(email));

    expect(body).toEqual({
      token: expect.any(String),
      accountId: expect.any(String),
      isPreviousAccountDeleted: false,
      user: null,
    });
  });

  it('returns the stored user record of an existing account', async () => {
    const device = await server.signIn();
    const user = createUserRecord();
    await device.syncChanges({ user });

    const { body } = await server.verifyCode(device.email, await server.receiveCode(device.email));

    expect(body.user).toEqual(user);
  });

  it('maps emails that differ in case and surrounding whitespace to one account', async () => {
    const device = await server.signIn('student@example.com');
    await server.requestCode(' Student@Example.com ').expect(200);
    const code = server.inbox.getLatestCode('student@example.com');

    const { body } = await server.verifyCode(' Student@Example.com ', code);

    expect(body.accountId).toBe(device.accountId);
  });

  it('accepts a code after 9 minutes', async () => {
    const email = createEmail();
    const code = await server.receiveCode(email);
    await server.backdateCodes(email, '9 minutes');

    await server.verifyCode(email, code).expect(200);
  });

  it('reports a code as expired after 10 minutes', async () => {
    const email = createEmail();
    const code = await server.receiveCode(email);
    await server.backdateCodes(email, '10 minutes');

    const { body } = await server.verifyCode(email, code).expect(401);

    expect(body.code).toBe('expired_code');
  });

  it('reports a code as expired for an email that requested none', async () => {
    const code = await server.receiveCode(createEmail());

    const { body } = await server.verifyCode(createEmail(), code).expect(401);

    expect(body.code).toBe('expired_code');
  });

  it('accepts a code once among 8 concurrent requests', async () => {
    const email = createEmail();
    const code = await server.receiveCode(email);

    const responses = await Promise.all(createList(8, () => server.verifyCode(email, code)));

    expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
    expect(responses.filter(({ body }) => body.code === 'expired_code')).toHaveLength(7);
  });

  it('accepts the correct code after 4 failures', async () => {
    const email = createEmail();
    const code = await server.receiveCode(email);
    await verifyWrongCodes(email, code, 4);

    await server.verifyCode(email, code).expect(200);
  });

  it('reports the correct code as expired after 5 failures', async () => {
    const email = createEmail();
    const code = await server.receiveCode(email);
    await verifyWrongCodes(email, code, 5);

    const { body } = await server.verifyCode(email, code).expect(401);

    expect(body.code).toBe('expired_code');
  });

  it('compares only 5 of 12 concurrent wrong codes', async () => {
    const email = createEmail();

    const responses = await verifyWrongCodes(email, await server.receiveCode(email), 12);

    expect(responses.filter(({ body }) => body.code === 'invalid_code')).toHaveLength(5);
  });

  it('rejects a superseded code after the newer code is used', async () => {
    const email = createEmail();
    const supersededCode = await server.receiveCode(email);
    await server.backdateCodes(email, '30 seconds');
    await server.signIn(email);

    await server.verifyCode(email, supersededCode).expect(401);
  });

  it('names the field of a malformed code', async () => {
    await server
      .verifyCode(createEmail(), '12345')
      .expect(400, { statusCode: 400, code: 'invalid_request', message: 'code: must be 6 digits' });
  });
});

describe('a code that the SMTP server has not acknowledged', () => {
  /** Requests a code and returns it while its request is still open. */
  function receiveUnacknowledgedCode(email: string): Promise<string> {
    server.inbox.clearMessages();
    const resumeAcknowledgements = server.inbox.pauseAcknowledgements();
    const pendingStatus = server.requestCode(email).then(({ status }) => status);
    onTestFinished(async () => {
      resumeAcknowledgements();
      await pendingStatus;
    });
    return vi.waitFor(() => server.inbox.getLatestCode(email), { timeout: 10_000 });
  }

  it('cannot be verified', async () => {
    const email = createEmail();
    const code = await receiveUnacknowledgedCode(email);

    await server.verifyCode(email, code).expect(401);
  });

  it('does not supersede the previous code', async () => {
    const email = createEmail();
    const previousCode = await server.receiveCode(email);
    await server.backdateCodes(email, '30 seconds');
    await receiveUnacknowledgedCode(email);

    await server.verifyCode(email, previousCode).expect(200);
  });
});

describe('a server with another JWT_SECRET', () => {
  const otherServer = setUpTestServer({ JWT_SECRET: 'b'.repeat(32) });

  it('does not match a code to the hash that the first server stored', async () => {
    const email = createEmail();
    const code = await server.receiveCode(email);
    const [row] = await server.query('SELECT code_hash FROM sign_in_codes WHERE email = $1', [
      email,
    ]);
    await otherServer.receiveCode(email);
    await otherServer.query('UPDATE sign_in_codes SET code_hash = $1', [row.code_hash]);

    const { body } = await otherServer.verifyCode(email, code).expect(401);

    expect(body.code).toBe('invalid_code');
  });
});
