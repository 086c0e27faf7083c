import axios from 'axios';

import { useSessionStore } from '../stores/session';
import { ApiError } from './errors';

const REQUEST_TIMEOUT_MS = 30 * 1000;

const http = axios.create({ timeout: REQUEST_TIMEOUT_MS, paramsSerializer: { indexes: null } });

/** With `responseType: 'blob'`, axios delivers the JSON error body as a Blob too. */
async function readErrorBody(response) {
  const body = response?.data;
  const isJsonBlob = body instanceof Blob && body.type === 'application/json';
  return isJsonBlob ? JSON.parse(await body.text()) : body;
}

/** Resolves with the response body and rejects with an `ApiError`. A 401 expires the session. */
export async function sendRequest(config) {
  const session = useSessionStore();
  const { token } = session;
  try {
    const headers = token ? { Authorization: `Bearer ${token}` } : {};
    return (await http.request({ ...config, headers })).data;
  } catch (error) {
    if (!axios.isAxiosError(error) || axios.isCancel(error)) throw error;
    const status = error.response?.status;
    if (status === 401 && token) session.expireSession(token);
    throw new ApiError(status, await readErrorBody(error.response));
  }
}
