import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { setUpTestServer } from './support/test-server.js';
import { createToken, getRemainingDays } from './support/tokens.js';

const server = setUpTestServer();

describe('authentication', () => {
  it.each([
    ['post', '/sync'],
    ['post', '/media'],
    ['get', '/media/example.jpg'],
    ['delete', '/account'],
  ] as const)('requires a token for %s %s', async (method, path) => {
    const { body } = await server.http[method](path).expect(401);

    expect(body.code).toBe('unauthorized');
  });

  it('rejects a token that is signed with another secret', async () => {
    const device = await server.signIn();
    device.token = createToken(device.accountId, { secret: 'another secret' });

    await device.postSync().expect(401);
  });

  it('rejects an unsigned token', async () => {
    const device = await server.signIn();
    const header = Buffer.from('{"alg":"none","typ":"JWT"}').toString('base64url');
    const [, payload] = device.token.split('.');
    device.token = `${header}.${payload}.`;

    await device.postSync().expect(401);
  });

  it('rejects a token after 91 days', async () => {
    const device = await server.signIn();
    device.token = createToken(device.accountId, { ageDays: 91 });

    await device.postSync().expect(401);
  });

  it('reports an unknown account as unauthorized, not as deleted', async () => {
    const device = await server.signIn();
    device.token = createToken(randomUUID());

    const { body } = await device.postSync().expect(401);

    expect(body.code).toBe('unauthorized');
  });
});

describe('token renewal', () => {
  it('does not renew a new token', async () => {
    const device = await server.signIn();

    expect((await device.syncChanges()).token).toBeNull();
  });

  it('renews a token that is a day old for 90 days', async () => {
    const device = await server.signIn();
    device.token = createToken(device.accountId, { ageDays: 1 });

    const { body } = await device.postSync().expect(200);

    expect(getRemainingDays(body.token)).toBe(90);
  });
});
