import axios, { type AxiosError, type AxiosRequestConfig } from 'axios';
import { ApiError } from './ApiError';
import type { components } from './schema';
import type { ApiClient, ApiErrorCode } from './types';

const REQUEST_TIMEOUT_MS = 15_000;

/** A media download has a binary body, so only its status identifies the error. */
const DOWNLOAD_ERROR_CODES: Partial<Record<number, ApiErrorCode>> = {
  401: 'unauthorized',
  404: 'not_found',
  410: 'account_deleted',
};

function throwApiError({
  response,
}: AxiosError<Partial<components['schemas']['ErrorResponse']>>): never {
  const code =
    response?.config.responseType === 'arraybuffer'
      ? DOWNLOAD_ERROR_CODES[response.status]
      : response?.data?.code;
  throw new ApiError(code ?? 'unreachable', Number(response?.headers['retry-after']) || null);
}

export function createApiClient(baseURL: string, timeoutMs = REQUEST_TIMEOUT_MS): ApiClient {
  // By default, axios resolves with a body that is not JSON, such as a proxy's page, as a string.
  const httpClient = axios.create({
    baseURL,
    responseType: 'json',
    transitional: { silentJSONParsing: false },
  });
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
