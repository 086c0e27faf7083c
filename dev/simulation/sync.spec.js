import { mock } from 'node:test';

import fc from 'fast-check';

import { expect, test } from '../../e2e/support/fixtures';
import { Recorder } from './Recorder';
import { isDiskFullError, runScenario } from './runScenario';
import { scenarios } from './scenarios';

const MIN_FAULT_COUNT = Number(process.env.SIMULATION_FAULT_COUNT || 300);
const FIRST_SEED = Number(process.env.SIMULATION_SEED || 1);
const CONCURRENT_SCENARIO_COUNT = 4;
const TIMEOUT_PER_FAULT_MS = 1000;

/** Requests race, so a failure need not repeat and shrinking would mislead. The log explains it. */
async function checkSeed(hub, counts, seed) {
  const recorder = new Recorder(counts);
  const property = fc.asyncProperty(scenarios, (scenario) => runScenario(hub, recorder, scenario));
  const result = await fc.check(property, { seed, numRuns: 1, unbiased: true, endOnFailure: true });
  if (!result.failed) return;
  console.log(`${recorder.logLines.join('\n')}\nFailed with SIMULATION_SEED=${seed}`);
  throw result.errorInstance;
}

function printCounts(title, counts) {
  console.log(title);
  console.table(Object.fromEntries(Object.entries(counts).sort()));
}

test.afterEach(() => mock.restoreAll());

test('loses and duplicates nothing under random work and faults', async ({ hub }, testInfo) => {
  test.setTimeout(testInfo.timeout + MIN_FAULT_COUNT * TIMEOUT_PER_FAULT_MS);
  const counts = { faults: {}, work: {} };
  const countFaults = () => Object.values(counts.faults).reduce((total, count) => total + count, 0);
  // Background work reports its failures through logError, which calls console.warn.
  const warnings = mock.method(console, 'warn', () => {}).mock;
  let nextSeed = FIRST_SEED;

  async function checkSeeds() {
    while (countFaults() < MIN_FAULT_COUNT) {
      await checkSeed(hub, counts, nextSeed++);
      console.log(`${countFaults()} of ${MIN_FAULT_COUNT} faults`);
      const loggedErrors = warnings.calls.map((call) => call.arguments[0]);
      expect(loggedErrors.filter((error) => !isDiskFullError(error))).toEqual([]);
    }
  }
  await Promise.all(Array.from({ length: CONCURRENT_SCENARIO_COUNT }, checkSeeds));

  printCounts(
    `Injected ${countFaults()} faults, seeds ${FIRST_SEED} to ${nextSeed - 1}`,
    counts.faults,
  );
  printCounts('Checked work', counts.work);
});
