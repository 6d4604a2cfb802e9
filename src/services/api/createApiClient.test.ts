import { once } from 'node:events';
import {
  createServer,
  type IncomingHttpHeaders,
  type Server,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { ApiError } from './ApiError';
import { createApiClient } from './createApiClient';
import type { ApiClient, SyncRequest } from './types';

let server: Server;
let baseUrl: string;
let apiClient: ApiClient;
let lastRequest: { route: string; headers: IncomingHttpHeaders; body: string };
let sendResponse: (response: ServerResponse) => unknown;

function setJsonResponse(status: number, body: object, headers = {}) {
  sendResponse = response =>
    response
      .writeHead(status, { 'Content-Type': 'application/json', ...headers })
      .end(JSON.stringify(body));
}

beforeEach(async () => {
  sendResponse = response => response.writeHead(204).end();
  server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    lastRequest = { route: `${method} ${url}`, headers, body: await readText(request) };
    sendResponse(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  apiClient = createApiClient(baseUrl);
});

afterEach(async () => {
  server.close().closeAllConnections();
  await once(server, 'close');
});

describe('requests', () => {
  it('posts a code request as JSON', async () => {
    await apiClient.requestCode('sam@example.com');
    expect(lastRequest).toMatchObject({
      route: 'POST /auth/request-code',
      headers: { 'content-type': 'application/json' },
      body: '{"email":"sam@example.com"}',
    });
  });

  it('posts a verification', async () => {
    await apiClient.verifyCode({
      email: 'sam@example.com',
      code: '012345',
      previousAccountId: null,
    });
    expect(lastRequest).toMatchObject({
      route: 'POST /auth/verify',
      body: '{"email":"sam@example.com","code":"012345","previousAccountId":null}',
    });
  });

  it('posts a sync request with the bearer token', async () => {
    await apiClient.syncChanges('abc', { cursor: null } as SyncRequest);
    expect(lastRequest).toMatchObject({
      route: 'POST /sync',
      headers: { authorization: 'Bearer abc' },
      body: '{"cursor":null}',
    });
  });

  it('uploads media as multipart form data with a boundary', async () => {
    const body = new FormData();
    body.append('file', 'photo');
    await apiClient.uploadMedia('abc', body);
    expect(lastRequest).toMatchObject({
      route: 'POST /media',
      headers: {
        authorization: 'Bearer abc',
        'content-type': expect.stringMatching(/^multipart\/form-data; boundary=/),
      },
      body: expect.stringContaining('name="file"\r\n\r\nphoto\r\n'),
    });
  });

  it('requests media by id', async () => {
    await apiClient.downloadMedia('abc', 'a.jpg');
    expect(lastRequest).toMatchObject({
      route: 'GET /media/a.jpg',
      headers: { authorization: 'Bearer abc' },
    });
  });

  it('deletes the account without a body', async () => {
    await apiClient.deleteAccount('abc');
    expect(lastRequest).toMatchObject({
      route: 'DELETE /account',
      headers: { authorization: 'Bearer abc' },
      body: '',
    });
  });

  it('does not reuse the token of an earlier request', async () => {
    await apiClient.deleteAccount('abc');
    await apiClient.requestCode('sam@example.com');
    expect(lastRequest.headers.authorization).toBeUndefined();
  });
});

describe('responses', () => {
  it('returns the parsed JSON body', async () => {
    setJsonResponse(200, { resendAfterSec: 30 });
    expect(await apiClient.requestCode('sam@example.com')).toEqual({ resendAfterSec: 30 });
  });

  it('returns the bytes of a download unchanged', async () => {
    sendResponse = response => response.end(Buffer.from([255, 216, 0, 128]));
    const bytes = await apiClient.downloadMedia('abc', 'a.jpg');
    expect([...new Uint8Array(bytes)]).toEqual([255, 216, 0, 128]);
  });
});

describe('errors', () => {
  it('rejects with an ApiError', async () => {
    setJsonResponse(500, { code: 'internal_error' });
    await expect(apiClient.deleteAccount('abc')).rejects.toBeInstanceOf(ApiError);
  });

  it('reads the code from the response body', async () => {
    setJsonResponse(503, { code: 'mail_unavailable' });
    await expect(apiClient.requestCode('sam@example.com')).rejects.toMatchObject({
      code: 'mail_unavailable',
      retryAfterSec: null,
    });
  });

  it('reads retryAfterSec from the Retry-After header', async () => {
    setJsonResponse(429, { code: 'rate_limited' }, { 'Retry-After': '25' });
    await expect(apiClient.requestCode('sam@example.com')).rejects.toMatchObject({
      retryAfterSec: 25,
    });
  });

  it.each([
    [401, 'unauthorized'],
    [404, 'not_found'],
    [410, 'account_deleted'],
    [502, 'unreachable'],
  ])('reports a download with status %s as %s', async (status, code) => {
    sendResponse = response => response.writeHead(status).end();
    await expect(apiClient.downloadMedia('abc', 'a.jpg')).rejects.toMatchObject({ code });
  });

  it.each([200, 401, 404, 502])(
    'reports an HTML page with status %s as unreachable',
    async status => {
      sendResponse = response => response.writeHead(status).end('<html></html>');
      await expect(apiClient.deleteAccount('abc')).rejects.toMatchObject({ code: 'unreachable' });
    },
  );

  it('reports a closed connection as unreachable', async () => {
    sendResponse = response => response.destroy();
    await expect(apiClient.deleteAccount('abc')).rejects.toMatchObject({ code: 'unreachable' });
  });
});

describe('timeout', () => {
  it('aborts a request that gets no response', async () => {
    sendResponse = () => {};
    await expect(createApiClient(baseUrl, 200).deleteAccount('abc')).rejects.toMatchObject({
      code: 'unreachable',
    });
  });

  it('aborts a download that stalls after its first chunk', async () => {
    sendResponse = response => response.write('x');
    await expect(createApiClient(baseUrl, 200).downloadMedia('abc', 'a.jpg')).rejects.toMatchObject(
      { code: 'unreachable' },
    );
  });

  it('completes a download that exceeds timeoutMs while it makes progress', async () => {
    sendResponse = async response => {
      for (let index = 0; index < 25; index += 1) {
        response.write('x');
        await waitForTimeout(100);
      }
      response.end();
    };
    const bytes = await createApiClient(baseUrl, 2000).downloadMedia('abc', 'a.jpg');
    expect(bytes.byteLength).toBe(25);
  });
});
