import { create as createAxios, isAxiosError, isCancel } from 'axios';

import { SECOND_MS } from '../constants/durations';
import { ErrorKind } from '../constants/enums';
import { ApiError } from '../domain/errors';

const DEFAULT_TIMEOUT_MS = 15 * SECOND_MS;
const RETRYABLE_CLIENT_STATUSES = [408, 429];

function getResponseErrorKind({ status, data }) {
  if (status >= 500 || RETRYABLE_CLIENT_STATUSES.includes(status)) return ErrorKind.SERVER_ERROR;
  // Without this API's error body, the answer came from a proxy or a captive portal.
  if (status < 400 || typeof data?.code !== 'string' || typeof data?.detail !== 'string') {
    return ErrorKind.UNEXPECTED_RESPONSE;
  }
  return status === 401 ? ErrorKind.UNAUTHORIZED : ErrorKind.REJECTED;
}

/**
 * Returns a function that sends one request and resolves with a response that passes `isExpected`.
 * Anything else throws an ApiError; an aborted request throws axios's cancellation.
 */
export function createHttpClient({ http, clock }) {
  // No default Content-Type: with a JSON one, axios would send FormData as text.
  const axiosInstance = createAxios({
    baseURL: http.baseUrl,
    adapter: http.adapter,
    validateStatus: null,
  });

  async function getResponse(config) {
    const startedAt = clock.now();
    try {
      return await axiosInstance.request(config);
    } catch (error) {
      if (isCancel(error) || !isAxiosError(error)) throw error;
      // Android reports an expired timeout as a network error.
      const hasTimedOut = clock.now() - startedAt >= config.timeout;
      throw new ApiError(hasTimedOut ? ErrorKind.TIMEOUT : ErrorKind.NO_RESPONSE);
    }
  }

  return async function sendRequest({ token, headers, isExpected, ...config }) {
    const response = await getResponse({
      timeout: DEFAULT_TIMEOUT_MS,
      ...config,
      headers: token ? { ...headers, Authorization: `Bearer ${token}` } : headers,
    });
    if (isExpected(response.data ?? {}, response.status)) return response;

    const { status, data } = response;
    const detail = typeof data?.detail === 'string' ? data.detail : null;
    throw new ApiError(getResponseErrorKind(response), { status, code: data?.code, detail });
  };
}
