import { SECOND_MS } from '../constants/durations';
import { ErrorKind } from '../constants/enums';

const UPLOAD_TIMEOUT_MS = 60 * SECOND_MS;
// The agent is holding the next parcel; a slower answer counts as offline.
const LOOKUP_TIMEOUT_MS = 3 * SECOND_MS;

/**
 * The routes of one signed-in agent. `credentials` has `getToken()` and `onUnauthorized(token)`.
 * A write succeeds only when the response names the id that was sent.
 */
export function createAgentApi(sendRequest, credentials) {
  async function sendAuthorized(config) {
    const token = credentials.getToken();
    try {
      return await sendRequest({ ...config, token });
    } catch (error) {
      if (error.kind === ErrorKind.UNAUTHORIZED) await credentials.onUnauthorized(token);
      throw error;
    }
  }

  async function getBody(config) {
    const response = await sendAuthorized(config);
    return response.data;
  }

  return {
    /** Resolves with null when `etag` is still current. */
    async getRunSheets(etag, signal) {
      const response = await sendAuthorized({
        url: '/runsheets',
        headers: etag ? { 'If-None-Match': etag } : {},
        signal,
        isExpected: (body, status) => status === 304 || Array.isArray(body.runSheets),
      });
      if (response.status === 304) return null;
      return { runSheets: response.data.runSheets, etag: response.headers.etag ?? null };
    },

    getReasonCodes: (signal) =>
      getBody({ url: '/reason-codes', signal, isExpected: (body) => Array.isArray(body.items) }),

    lookUpAwb: (awb) =>
      getBody({
        url: '/tasks/lookup',
        params: { awb },
        timeout: LOOKUP_TIMEOUT_MS,
        isExpected: (body) => typeof body.claimStatus === 'string',
      }),

    /** A clash (409) is an acknowledgement too: the server has stored the attempt for review. */
    sendAttempt: (attempt, signal) =>
      getBody({
        method: 'POST',
        url: '/attempts',
        data: attempt,
        signal,
        isExpected: (body) => body.id === attempt.id && Array.isArray(body.reviewReasons),
      }),

    sendRunSheet: (runSheet, signal) =>
      getBody({
        method: 'POST',
        url: '/runsheets',
        data: runSheet,
        signal,
        isExpected: (body) =>
          body.id === runSheet.id && body.results?.length === runSheet.items.length,
      }),

    sendPings: (pings, signal) =>
      getBody({
        method: 'POST',
        url: '/pings',
        data: { pings },
        signal,
        isExpected: (body) => Array.isArray(body.pingIds),
      }),

    uploadMedia({ id, attemptId, kind, filePart }, signal) {
      const form = new FormData();
      form.append('id', id);
      form.append('attemptId', attemptId);
      form.append('kind', kind);
      form.append('file', filePart);
      return getBody({
        method: 'POST',
        url: '/media',
        data: form,
        timeout: UPLOAD_TIMEOUT_MS,
        signal,
        isExpected: (body) => body.id === id && typeof body.remoteKey === 'string',
      });
    },
  };
}
