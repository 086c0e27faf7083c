import { promiseTimeout } from '@vueuse/core';

/**
 * Returns a function that queues a value for `processBatch`. The first value is processed at once.
 * Values that arrive during that call, or within `intervalMs` after it, form the next batch.
 */
export function createBatcher(processBatch, intervalMs) {
  const pendingValues = [];
  let isProcessing = false;

  return async (value) => {
    pendingValues.push(value);
    if (isProcessing) return;
    isProcessing = true;
    while (pendingValues.length > 0) {
      await processBatch(pendingValues.splice(0));
      await promiseTimeout(intervalMs);
    }
    isProcessing = false;
  };
}
