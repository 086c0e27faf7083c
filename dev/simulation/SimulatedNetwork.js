import { AxiosError } from 'axios';

import { nodeTransport } from '../testing/device/nodeTransport';

const EXPECTED_ERROR_STATUSES = [401, 409];

function throwNetworkError() {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

const FAULT_HANDLERS = {
  DROPPED_REQUEST: throwNetworkError,
  LOST_RESPONSE: ({ send }) => send().then(throwNetworkError),
  /** The phone gives up, and the request arrives during a later step. */
  LATE_REQUEST({ postpone }) {
    postpone();
    throwNetworkError();
  },
  SERVER_ERROR: () => ({ status: 500, data: { code: 'INTERNAL_ERROR', detail: 'Injected' } }),
  SERVER_ERROR_AFTER_COMMIT: ({ send }) =>
    send().then(() => ({ status: 502, data: 'Bad Gateway' })),
  CAPTIVE_PORTAL: () => ({ status: 200, data: '<html>Log in to continue</html>' }),
  UNAUTHORIZED: () => ({ status: 401, data: { code: 'UNAUTHENTICATED', detail: 'Injected' } }),
};

export const NETWORK_FAULTS = Object.keys(FAULT_HANDLERS);

/** The path between one phone and the real server. */
export class SimulatedNetwork {
  plannedFaults = [];
  /** The server's own error responses, apart from 401 and 409. A correct phone gets none. */
  refusals = [];
  #lateRequests = [];
  #activeRequests = new Set();

  constructor(recorder) {
    this.recorder = recorder;
  }

  async #sendToServer(config, send) {
    const request = send();
    this.#activeRequests.add(request);
    const response = await request.finally(() => this.#activeRequests.delete(request));
    if (response.status >= 400 && !EXPECTED_ERROR_STATUSES.includes(response.status)) {
      this.refusals.push(`${config.method} ${config.url}: ${response.status} ${response.data}`);
    }
    return response;
  }

  handleRequest(config, sendRequest) {
    const send = () => this.#sendToServer(config, sendRequest);
    // A failed sign-in stores nothing, and would only leave the following steps without an agent.
    const fault = config.url === '/auth/login' ? null : this.plannedFaults.shift();
    if (!fault) return send();

    this.recorder.recordFault(fault, `${config.method} ${config.url}`);
    const postpone = () => this.#lateRequests.push({ ...config, signal: undefined });
    return FAULT_HANDLERS[fault]({ send, postpone });
  }

  async deliverLateRequests() {
    for (const config of this.#lateRequests.splice(0).reverse()) {
      await this.#sendToServer(config, () => nodeTransport.sendRequest(config));
    }
  }

  /** Also waits for the requests of processes that have died. */
  async stopFaults() {
    this.plannedFaults = [];
    await this.deliverLateRequests();
    await Promise.allSettled(this.#activeRequests);
  }
}
