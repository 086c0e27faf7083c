import fc from 'fast-check';

import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/constants/durations';
import { NETWORK_FAULTS } from './SimulatedNetwork';

const STEP_COUNT = 200;

/** The agents with these indices use the phone with that index: the first two share one. */
export const PHONE_INDEX_BY_AGENT = [0, 0, 1];

// A selector picks an element of a list that is known only when its step runs.
const selector = fc.nat(999);
const selectors = (maxLength) => fc.array(selector, { minLength: 1, maxLength, size: 'max' });
const amountMinor = fc.oneof(fc.constant(0), fc.integer({ min: 1, max: 999_999 }));
const weighted = (weight, arbitrary) => ({ weight, arbitrary });
const action = (weight, name, parameters) =>
  weighted(weight, fc.record({ name: fc.constant(name), ...parameters }));

const capture = { selector, amountMinor, isLeftAsDraft: fc.constantFrom(false, false, true) };
const newTask = fc.record({
  type: fc.constantFrom('DELIVERY', 'DELIVERY', 'DELIVERY', 'FORWARD_PICKUP', 'REVERSE_PICKUP'),
  amountMinor,
});
const newTasks = fc.array(newTask, { minLength: 4, maxLength: 7 });
const clockOffsetMs = fc.constantFrom(
  ...[20 * MINUTE_MS, 20 * HOUR_MS, 4 * DAY_MS, 9 * DAY_MS, 3650 * DAY_MS].flatMap((offsetMs) => [
    offsetMs,
    -offsetMs,
    0,
  ]),
);

const anyAction = fc.oneof(
  action(14, 'completeTask', { ...capture, hasDocument: fc.boolean() }),
  action(9, 'failTask', { ...capture, photoCount: fc.integer({ min: 1, max: 3 }) }),
  action(4, 'deliverInBulk', { ...capture, taskCount: fc.integer({ min: 2, max: 6 }) }),
  action(7, 'resumeDraft'),
  action(1, 'discardDraft'),
  action(7, 'submitSelfRunSheet', { selectors: selectors(4) }),
  action(6, 'retryTask', { selector }),
  action(2, 'signOut'),
  action(6, 'syncNow'),
  action(2, 'retryAll'),
  action(9, 'setOnline', { isOnline: fc.boolean() }),
  action(4, 'advanceClock', { durationMs: fc.constantFrom(10 * SECOND_MS, 40 * SECOND_MS) }),
  action(3, 'jumpClock', { clockOffsetMs }),
  action(2, 'emitFix', { selector }),
  action(3, 'assignNewTasks', { newTasks }),
  action(1, 'createUnassignedTasks', { newTasks }),
  action(5, 'reassignTasks', { selectors: selectors(3) }),
  action(2, 'unassignTasks', { selectors: selectors(2) }),
  action(2, 'editTask', { selector, amountMinor }),
  action(2, 'closeRunSheet', { selector }),
  action(1, 'revokeTokens'),
);

/** The fault of each following request, or null. A 401 is rare, because it ends the session. */
const networkFaults = fc.array(
  fc.oneof(
    weighted(60, fc.constant(null)),
    weighted(139, fc.constantFrom(...NETWORK_FAULTS.filter((name) => name !== 'UNAUTHORIZED'))),
    weighted(1, fc.constant('UNAUTHORIZED')),
  ),
  { minLength: 4, maxLength: 16, size: 'max' },
);

/** Occurs before the call with `callIndex` on `adapterName`, such as the 14th SQL statement. */
const deviceFault = fc.oneof(
  ...Object.entries({ database: [8, 70], files: [3, 4], http: [2, 4], secureStore: [1, 1] }).map(
    ([adapterName, [weight, maxCallIndex]]) =>
      weighted(
        weight,
        fc.record({
          kind: fc.constantFrom('PROCESS_DEATH', 'PROCESS_DEATH', 'POWER_LOSS', 'DISK_FULL'),
          adapterName: fc.constant(adapterName),
          callIndex: fc.nat(maxCallIndex),
        }),
      ),
  ),
);

const step = fc.record({
  agentIndex: fc.nat(PHONE_INDEX_BY_AGENT.length - 1),
  action: anyAction,
  networkFaults,
  deviceFault: fc.option(deviceFault, { freq: 3 }),
  // Otherwise the next step overlaps the sync that this one starts.
  waitsForSync: fc.boolean(),
});

export const scenarios = fc.record({
  initialTasks: fc.tuple(...PHONE_INDEX_BY_AGENT.map(() => newTasks)),
  steps: fc.array(step, { minLength: STEP_COUNT, maxLength: STEP_COUNT }),
});

/** Returns the element of `items` that `selectorValue` picks, or undefined when there is none. */
export function selectItem(items, selectorValue) {
  return items[selectorValue % items.length];
}

/** Orders by AWB, so that a selector's choice does not depend on random ids. */
export function sortByAwb(items) {
  return items.toSorted((first, second) => first.awb.localeCompare(second.awb));
}
