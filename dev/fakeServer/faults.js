const { setTimeout: delay } = require('node:timers/promises');

/**
 * @typedef {object} Fault
 * @property {string} [path] Request path to match. Any path by default.
 * @property {string} [method] Upper-case request method to match. Any method by default.
 * @property {number} [count] Number of requests to affect. 1 by default.
 * @property {number} [delayMs] Delay before the request is handled.
 * @property {number} [status] Response status; the request is not handled. The exception is 409
 *   on /attempts, which stores the attempt as a conflict.
 * @property {object | string} [body] Response body for `status`. An API error by default.
 * @property {boolean} [dropResponse] Handles the request, then closes the connection unanswered.
 */

function createFaultInjector() {
  let faults = [];

  function consumeFault({ path, method }) {
    const fault = faults.find(
      (candidate) =>
        candidate.count > 0 &&
        (candidate.path ?? path) === path &&
        (candidate.method ?? method) === method,
    );
    if (fault) fault.count -= 1;
    return fault;
  }

  async function injectFault(request, response, next) {
    const { delayMs, status, body, dropResponse } = consumeFault(request) ?? {};
    if (delayMs) await delay(delayMs, undefined, { ref: false });
    if (dropResponse) response.end = () => request.socket.destroy();
    request.hasForcedConflict = status === 409 && request.path === '/attempts';
    if (!status || request.hasForcedConflict) {
      next();
      return;
    }
    response.status(status).send(body ?? { code: 'INJECTED_FAULT', detail: `status=${status}` });
  }

  return {
    injectFault,
    /** @param {Fault} fault */
    failNext(fault) {
      faults.push({ count: 1, ...fault });
    },
    clearFaults() {
      faults = [];
    },
  };
}

module.exports = { createFaultInjector };
