// `npm run dev` starts the whole system. `npm run dev:fake` starts the preview on the fake server.
const fs = require('node:fs');
const { concurrently } = require('concurrently');
const demoHub = require('../demo/hub.json');
const { startFakeServer } = require('../fakeServer');
const { FAKE_MODE_PROCESSES, REAL_MODE_PROCESSES } = require('./devProcesses');
const { STATE_DIRECTORY, addresses, isLoopback, serverVariables } = require('./devSettings');
const prerequisites = require('./prerequisites');
const { ROOT_DIRECTORY } = require('./environment');
const { waitForUrl } = require('./waitForUrl');

const KILL_TIMEOUT_MS = 10 * 1000;

function describeLogin({ employeeId, name, role, active }) {
  const hasTasks = demoHub.tasks.some((task) => task.agent === employeeId);
  const notes = [role];
  if (!active) notes.push('inactive');
  else if (role === 'agent' && !hasTasks) notes.push('no run sheet');
  return [employeeId, `${name} (${notes.join(', ')})`];
}

function printSummary(addressRows) {
  const formatRow = ([label, value]) => `  ${label.padEnd(15)}${value}`;
  const lines = [
    '\nDoorstamp is ready. Ctrl-C stops everything.\n',
    ...addressRows.map(formatRow),
    `\nTest logins, all with the password ${demoHub.password}\n`,
    ...demoHub.users.map(describeLogin).map(formatRow),
  ];
  console.log(`${lines.join('\n')}\n`);
}

/** Runs `processes` until one of them exits or a signal arrives. */
async function runProcesses(processes, extraAddressRows) {
  const { result } = concurrently(processes, {
    cwd: ROOT_DIRECTORY,
    killOthersOn: ['success', 'failure'],
    killTimeout: KILL_TIMEOUT_MS,
    prefixColors: ['auto'],
    padPrefix: true,
  });
  const shutdown = new AbortController();
  const exited = result.catch(() => (process.exitCode = 1)).finally(() => shutdown.abort());

  const servers = processes.filter(({ address }) => address);
  try {
    await Promise.all(servers.map(({ readyUrl }) => waitForUrl(readyUrl, shutdown.signal)));
    printSummary([
      ...servers.map(({ title, address }) => [title, address.url]),
      ...extraAddressRows,
    ]);
  } catch (error) {
    if (!shutdown.signal.aborted) throw error;
  }
  await exited;
}

async function runWithFakeServer() {
  const { api, preview } = addresses;
  for (const address of [api, preview]) await prerequisites.checkPort(address);
  const server = await startFakeServer(api);
  await runProcesses(FAKE_MODE_PROCESSES, [['Fake API', api.url]]);
  await server.close();
}

async function runWithRealServer() {
  prerequisites.checkServerPackages();
  for (const address of Object.values(addresses)) await prerequisites.checkPort(address);
  prerequisites.checkRedis(serverVariables);
  for (const directory of [STATE_DIRECTORY, serverVariables.MEDIA_DIRECTORY]) {
    fs.mkdirSync(directory, { recursive: true });
  }
  console.log('Preparing the database and the demo hub…');
  prerequisites.prepareDatabase(serverVariables);

  const reverseCommands = [addresses.api, addresses.metro]
    .map(({ port }) => `adb reverse tcp:${port} tcp:${port}`)
    .join(' && ');
  await runProcesses(REAL_MODE_PROCESSES, isLoopback ? [['Phone on USB', reverseCommands]] : []);
}

const run = process.argv.includes('--fake') ? runWithFakeServer : runWithRealServer;

run().catch((error) => {
  console.error(error.stack);
  process.exit(1);
});
