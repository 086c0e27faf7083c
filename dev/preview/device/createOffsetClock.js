import { clock as systemClock } from '../../../src/device/clock';

/** The real clock plus `clockOffsetMs`. Skipped time brings the pending timers forward. */
export function createOffsetClock(store) {
  const timers = new Set();
  const now = () => systemClock.now() + store.getState().clockOffsetMs;

  function startTimer(timer) {
    timer.cancel?.();
    timer.cancel = systemClock.schedule(() => {
      timers.delete(timer);
      timer.callback();
    }, timer.dueMs - now());
  }

  return {
    clock: {
      now,
      schedule(callback, delayMs) {
        const timer = { callback, dueMs: now() + delayMs };
        timers.add(timer);
        startTimer(timer);
        return () => {
          timers.delete(timer);
          timer.cancel();
        };
      },
    },
    skipTime(durationMs) {
      store.setState({ clockOffsetMs: store.getState().clockOffsetMs + durationMs });
      timers.forEach(startTimer);
    },
  };
}
