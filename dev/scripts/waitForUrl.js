const { setTimeout: delay } = require('node:timers/promises');

const POLL_INTERVAL_MS = 200;

/** Resolves when `url` answers with a 2xx status. Rejects when `signal` aborts first. */
async function waitForUrl(url, signal) {
  for (;;) {
    const response = await fetch(url, { signal }).catch(() => null);
    await response?.body?.cancel();
    if (response?.ok) return;
    await delay(POLL_INTERVAL_MS, undefined, { signal });
  }
}

module.exports = { waitForUrl };
