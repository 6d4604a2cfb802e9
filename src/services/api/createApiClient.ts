import axios, { type AxiosError, type AxiosRequestConfig } from 'axios';
import { ApiError } from './ApiError';
import type { components } from './schema';
import type { ApiClient } from './types';

const REQUEST_TIMEOUT_MS = 15_000;

function throwApiError({
  response,
}: AxiosError<Partial<components['schemas']['ErrorResponse']>>): never {
  // A media download has a binary body, so only its status is readable.
  const fallbackCode = response?.status === 404 ? 'not_found' : 'unreachable';
  throw new ApiError(
    response?.data?.code ?? fallbackCode,
    Number(response?.headers['retry-after']) || null,
  );
}

export function createApiClient(baseURL: string, timeoutMs = REQUEST_TIMEOUT_MS): ApiClient {
  const httpClient = axios.create({ baseURL });
  httpClient.interceptors.response.use(undefined, throwApiError);

  /** Times out after `timeoutMs` without progress, so that a large body survives a slow link. */
  async function sendRequest<Data>(config: AxiosRequestConfig, token?: string): Promise<Data> {
    const controller = new AbortController();
    let timeout = setTimeout(() => controller.abort(), timeoutMs);

    function restartTimeout() {
      clearTimeout(timeout);
      if (!controller.signal.aborted) {
        timeout = setTimeout(() => controller.abort(), timeoutMs);
      }
    }

    try {
      const response = await httpClient.request<Data>({
        method: 'POST',
        ...config,
        headers: token ? { Authorization: `Bearer ${token}` } : {},
        signal: controller.signal,
        onUploadProgress: restartTimeout,
        onDownloadProgress: restartTimeout,
      });
      return response.data;
    } finally {
      // Progress events are throttled and can arrive late; aborting keeps them from a new timeout.
      controller.abort();
      clearTimeout(timeout);
    }
  }

  return {
    requestCode: email => sendRequest({ url: '/auth/request-code', data: { email } }),
    verifyCode: data => sendRequest({ url: '/auth/verify', data }),
    syncChanges: (token, data) => sendRequest({ url: '/sync', data }, token),
    uploadMedia: (token, data) => sendRequest({ url: '/media', data }, token),
    downloadMedia: (token, mediaId) =>
      sendRequest({ method: 'GET', url: `/media/${mediaId}`, responseType: 'arraybuffer' }, token),
    deleteAccount: token => sendRequest({ method: 'DELETE', url: '/account' }, token),
  };
}
