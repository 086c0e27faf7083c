import { createSignedInEnvironment } from '../../dev/testing/agentActions';
import { AGENT_ID } from '../../dev/testing/createTestEnvironment';
import { DAY_MS } from '../constants/durations';

/** A task `kmNorth` kilometres north of the agent. */
function buildStop(kmNorth) {
  return {
    awb: `STOP${kmNorth}`,
    address: `${kmNorth} Main Road`,
    lat: 12.97 + kmNorth / 111,
    lng: 77.64,
  };
}

async function createOrderedEnvironment() {
  const environment = await createSignedInEnvironment({ tasks: [5, 1, 3].map(buildStop) });
  await environment.device.controls.emitFix({ lat: 12.97, lng: 77.64 });
  await environment.agent.stops.optimizeOrder();
  return environment;
}

async function listAwbs(environment) {
  return (await environment.listTasks()).map(({ awb }) => awb);
}

test('keeps the order over a restart and a download', async () => {
  const environment = await createOrderedEnvironment();

  await environment.restartApp();
  await environment.agent.sync.syncNow();

  expect(await listAwbs(environment)).toEqual(['STOP1', 'STOP3', 'STOP5']);
});

test('inserts a new task into the order', async () => {
  const environment = await createOrderedEnvironment();
  environment.server.assignTasks({ employeeId: AGENT_ID, tasks: [buildStop(4)] });

  await environment.agent.sync.syncNow();

  expect(await listAwbs(environment)).toEqual(['STOP1', 'STOP3', 'STOP4', 'STOP5']);
});

test('makes any stop the next one', async () => {
  const environment = await createOrderedEnvironment();

  await environment.agent.stops.makeNext(environment.tasks[0].id);

  expect(await listAwbs(environment)).toEqual(['STOP5', 'STOP1', 'STOP3']);
});

test('keeps a parcel loaded over a download', async () => {
  const environment = await createSignedInEnvironment({ tasks: [{}] });
  await environment.agent.stops.setLoaded(environment.tasks[0].id, true);
  environment.server.assignTasks({ employeeId: AGENT_ID, tasks: [{}] });

  await environment.agent.sync.syncNow();

  expect(await environment.listTasks()).toMatchObject([{ isLoaded: true }, { isLoaded: false }]);
});

test('starts a new load check on the next day', async () => {
  const environment = await createSignedInEnvironment({ tasks: [{}] });
  const { stops } = environment.agent;
  await stops.setLoaded(environment.tasks[0].id, true);
  await stops.addUnexpectedAwb('DS48209911');

  environment.device.controls.setClock(environment.device.clock.now() + DAY_MS);

  expect(await environment.listTasks()).toMatchObject([{ isLoaded: false }]);
  expect(await stops.getUnexpectedAwbs()).toEqual([]);
});
