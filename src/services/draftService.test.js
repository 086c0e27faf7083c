import { createSignedInEnvironment } from '../../dev/testing/agentActions';

async function createDraftEnvironment() {
  const environment = await createSignedInEnvironment({ tasks: [{}] });
  const [task] = environment.tasks;
  return { environment, task, draft: { form: 'FAILURE', taskIds: [task.id] } };
}

test('restores a draft after the process ends', async () => {
  const { environment, draft } = await createDraftEnvironment();
  await environment.agent.drafts.save(draft, { remark: 'Door locked' });

  await environment.restartApp();

  expect(await environment.agent.drafts.get(draft)).toEqual({ remark: 'Door locked' });
});

test('deletes the draft with the save of its attempt', async () => {
  const { environment, task, draft } = await createDraftEnvironment();
  await environment.agent.drafts.save(draft, { remark: 'Door locked' });

  await environment.recordFailure(task);

  expect(await environment.agent.drafts.get(draft)).toBeNull();
});

test('ignores an autosave that arrives after the attempt', async () => {
  const { environment, task, draft } = await createDraftEnvironment();
  await environment.recordFailure(task);

  await environment.agent.drafts.save(draft, { remark: 'Door locked' });

  expect(await environment.agent.drafts.get(draft)).toBeNull();
});

test('removes the photos of a discarded draft', async () => {
  const { environment, task, draft } = await createDraftEnvironment();
  await environment.storePhoto(task);

  await environment.agent.drafts.discard(draft);

  expect(environment.device.controls.listFiles()).toEqual([]);
});

test('removes a photo that the saved attempt does not use', async () => {
  const { environment, task } = await createDraftEnvironment();
  const removedPhoto = await environment.storePhoto(task);

  await environment.recordFailure(task);

  expect(environment.device.controls.listFiles()).toEqual([
    expect.not.stringContaining(removedPhoto.id),
  ]);
});
