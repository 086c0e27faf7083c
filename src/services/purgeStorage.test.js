import { createSignedInEnvironment } from '../../dev/testing/agentActions';
import { DAY_MS } from '../constants/durations';

async function closeSheet(environment) {
  environment.listServerRecords('runSheets')[0].status = 'CLOSED';
  await environment.agent.sync.requestSync();
}

async function purgeAfterDays({ agent, device }, dayCount) {
  device.controls.setClock(device.clock.now() + dayCount * DAY_MS);
  await agent.purgeStorage();
}

test.each([
  ['keeps an uploaded signature for 7 days', 7, 1],
  ['removes an uploaded signature after 7 days', 8, 0],
])('%s', async (_name, dayCount, fileCount) => {
  const environment = await createSignedInEnvironment({ tasks: [{}] });
  await environment.deliver(environment.tasks[0]);

  await purgeAfterDays(environment, dayCount);

  expect(environment.device.controls.listFiles()).toHaveLength(fileCount);
});

test('removes a closed sheet with its tasks and attempts after 7 days', async () => {
  const environment = await createSignedInEnvironment({ tasks: [{}] });
  const [{ id: taskId }] = environment.tasks;
  await environment.deliver(environment.tasks[0]);
  await closeSheet(environment);

  await purgeAfterDays(environment, 8);

  expect(await environment.agent.queries.getTasks([taskId])).toEqual([]);
  expect(await environment.agent.queries.getAttemptHistory(taskId)).toEqual([]);
});

test.each(['/attempts', '/media'])(
  'keeps the proof of a closed sheet that %s rejected',
  async (path) => {
    const environment = await createSignedInEnvironment({ tasks: [{}] });
    environment.server.failNext({ path, status: 422 });
    await environment.deliver(environment.tasks[0]);
    await closeSheet(environment);

    await purgeAfterDays(environment, 30);

    expect(environment.device.controls.listFiles()).toHaveLength(1);
    expect(await environment.agent.queries.getAttemptHistory(environment.tasks[0].id)).toHaveLength(
      1,
    );
  },
);

test('keeps a closed sheet with a draft, and the photo of that draft', async () => {
  const environment = await createSignedInEnvironment({ tasks: [{}] });
  const [task] = environment.tasks;
  const photos = [await environment.storePhoto(task)];
  await environment.agent.drafts.save({ form: 'FAILURE', taskIds: [task.id] }, { photos });
  await closeSheet(environment);

  await purgeAfterDays(environment, 30);

  expect(await environment.agent.queries.getTasks([task.id])).toHaveLength(1);
  expect(environment.device.controls.listFiles()).toEqual([photos[0].path]);
});

test("downloads today's closed sheet again after a wrong clock has purged it", async () => {
  const environment = await createSignedInEnvironment({ tasks: [{}] });
  await environment.deliver(environment.tasks[0]);
  await closeSheet(environment);
  await purgeAfterDays(environment, 8);
  environment.device.controls.setClock(environment.device.clock.now() - 8 * DAY_MS);

  await environment.agent.sync.syncNow();

  expect(await environment.listTasks()).toMatchObject([{ status: 'DONE' }]);
});
