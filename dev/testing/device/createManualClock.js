import { setImmediate as waitForEventLoop } from 'node:timers/promises';

/** A clock that moves only through its controls. `wallClock.nowMs` is shared across restarts. */
export function createManualClock(wallClock) {
  const timers = new Set();
  // Timers count elapsed time, so a change of the wall clock does not move them.
  let elapsedMs = 0;

  function moveTo(targetMs) {
    wallClock.nowMs += targetMs - elapsedMs;
    elapsedMs = targetMs;
  }

  const findDueTimer = (targetMs) =>
    [...timers].filter((timer) => timer.dueMs <= targetMs).sort((a, b) => a.dueMs - b.dueMs)[0];

  return {
    clock: {
      now: () => wallClock.nowMs,
      schedule(callback, delayMs) {
        const timer = { callback, dueMs: elapsedMs + Math.max(delayMs, 0) };
        timers.add(timer);
        return () => void timers.delete(timer);
      },
    },
    controls: {
      /** Runs the due callbacks in order. Like a real timer, it does not await their I/O. */
      async advanceClock(durationMs) {
        const targetMs = elapsedMs + durationMs;
        await waitForEventLoop();
        for (let timer = findDueTimer(targetMs); timer; timer = findDueTimer(targetMs)) {
          timers.delete(timer);
          moveTo(timer.dueMs);
          timer.callback();
          await waitForEventLoop();
        }
        moveTo(targetMs);
      },
      setClock(nowMs) {
        wallClock.nowMs = nowMs;
      },
    },
    dispose: () => timers.clear(),
  };
}
