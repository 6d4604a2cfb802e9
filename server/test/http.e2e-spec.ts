import { describe, expect, it } from 'vitest';
import { setUpTestServer } from './support/test-server.js';

const PREVIEW_ORIGIN = 'https://preview.example.com';

describe('default configuration', () => {
  const server = setUpTestServer();

  it.each([
    ['an unknown route', '/unknown', 404, 'not_found'],
    ['a malformed URL', '/media/%E0', 400, 'invalid_request'],
  ])('returns an ErrorResponse for %s', async (_description, path, statusCode, code) => {
    const { body } = await server.http.get(path).expect(statusCode);

    expect(body).toEqual({ statusCode, code, message: expect.any(String) });
  });

  it('allows no origin', async () => {
    const { headers } = await server.http.get('/health').set('Origin', PREVIEW_ORIGIN);

    expect(headers).not.toHaveProperty('access-control-allow-origin');
  });
});

describe('CORS_ORIGINS', () => {
  const server = setUpTestServer({ CORS_ORIGINS: PREVIEW_ORIGIN });

  it('exposes Retry-After to a listed origin', async () => {
    await server.http
      .get('/health')
      .set('Origin', PREVIEW_ORIGIN)
      .expect('Access-Control-Allow-Origin', PREVIEW_ORIGIN)
      .expect('Access-Control-Expose-Headers', 'Retry-After');
  });

  it('allows the preflight request of DELETE /account', async () => {
    await server.http
      .options('/account')
      .set('Origin', PREVIEW_ORIGIN)
      .set('Access-Control-Request-Method', 'DELETE')
      .expect(204)
      .expect('Access-Control-Allow-Methods', 'GET, POST, DELETE');
  });

  it('does not allow an unlisted origin', async () => {
    const { headers } = await server.http.get('/health').set('Origin', 'https://other.example.com');

    expect(headers).not.toHaveProperty('access-control-allow-origin');
  });
});
