import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  addFailurePhoto,
  chooseOption,
  openCaptureForm,
  waitForRecords,
} from '../../dev/testing/captureActions';
import { openTask, pressButton, restartApp } from '../../dev/testing/renderApp';
import { addDays } from '../domain/dates';

const REASON = 'Consignee not available';

const openFailure = (taskFields = {}, prepare) => openCaptureForm(taskFields, 'Failed', prepare);

async function openValidFailure() {
  const environment = await openFailure();
  await chooseOption('Reason', REASON);
  await addFailurePhoto();
  return environment;
}

async function saveFailure(server) {
  await pressButton('Save failed attempt');
  const [attempt] = await waitForRecords(server.state.attempts, 1);
  return attempt;
}

test('acceptance check 4: a failure needs a photo, and then turns FAILED with GPS', async () => {
  const { server, agent, task } = await openFailure();
  await chooseOption('Reason', REASON);

  await pressButton('Save failed attempt');
  expect(screen.getByText('Add at least one photo.')).toBeOnTheScreen();
  expect(await agent.queries.getAttemptHistory(task.id)).toEqual([]);
  await addFailurePhoto();
  const attempt = await saveFailure(server);

  expect(await agent.queries.getTasks([task.id])).toMatchObject([{ status: 'FAILED' }]);
  expect(attempt).toMatchObject({ lat: expect.any(Number), lng: expect.any(Number), accuracyM: 8 });
});

test('a failure needs a reason', async () => {
  await openFailure();

  await pressButton('Save failed attempt');

  expect(screen.getByText('Choose a reason.')).toBeOnTheScreen();
});

test('a pickup is worded as one, and offers only pickup reasons', async () => {
  await openFailure({ type: 'REVERSE_PICKUP' });
  const getReasons = () => screen.getByLabelText('Reason').props.items.map((item) => item.label);
  await waitFor(() => expect(getReasons().length).toBeGreaterThan(1));

  expect(screen.getByRole('heading', { name: 'Pickup failed' })).toBeOnTheScreen();
  expect(getReasons()).not.toContain(REASON);
});

test('three photos are the limit, and each is compressed', async () => {
  const { server } = await openValidFailure();
  await addFailurePhoto();
  await addFailurePhoto();

  expect(screen.queryByRole('button', { name: 'Add photo' })).toBeNull();
  await saveFailure(server);

  const photos = await waitForRecords(server.state.media, 3);
  expect(Math.max(...photos.map((photo) => photo.bytes))).toBeLessThanOrEqual(300_000);
});

test('a removed photo is neither sent nor kept on the phone', async () => {
  const { server, device } = await openValidFailure();
  await addFailurePhoto();

  await pressButton('Remove photo 1');
  const attempt = await saveFailure(server);

  expect(attempt.photoMediaIds).toHaveLength(1);
  expect(device.controls.listFiles()).toEqual([expect.stringContaining(attempt.photoMediaIds[0])]);
});

test('a remark of 201 characters is counted and blocks the save', async () => {
  await openValidFailure();

  fireEvent.changeText(screen.getByLabelText('Remark (optional)'), '🔒'.repeat(201));
  await pressButton('Save failed attempt');

  expect(screen.getByText('201/200')).toBeOnTheScreen();
  expect(screen.getByText('Keep the remark within 200 characters.')).toBeOnTheScreen();
});

test.each([
  ['Tomorrow', 1],
  ['Pick a date', 5],
])('"%s" sets the reattempt date', async (optionName, dayCount) => {
  const { server, device, agent } = await openValidFailure();
  const expectedDate = addDays((await agent.queries.getWorkday()).today, dayCount);
  device.controls.setNextDate(expectedDate);

  fireEvent.press(screen.getByRole('radio', { name: optionName }));
  await waitFor(() => expect(screen.getByRole('radio', { name: 'None' })).not.toBeChecked());

  expect((await saveFailure(server)).reattemptDate).toBe(expectedDate);
});

test('denied camera permission is explained, with a link to the settings', async () => {
  const { device } = await openFailure({}, (environment) =>
    environment.device.controls.setCameraPermission('DENIED'),
  );

  await pressButton('Open settings');

  expect(screen.getByText('A failed attempt needs at least one photo as proof.')).toBeOnTheScreen();
  expect(device.controls.getState().openedSettingsCount).toBe(1);
});

test('the reason and the photo survive a restart', async () => {
  const environment = await openValidFailure();
  const draftKey = { form: 'FAILURE', taskIds: [environment.task.id] };
  await waitFor(async () =>
    expect((await environment.agent.drafts.get(draftKey)).photos).toHaveLength(1),
  );

  const { server } = await restartApp(environment);
  await openTask(environment.task);
  await pressButton('Failed');

  expect((await saveFailure(server)).reasonCode).toBe('CONSIGNEE_UNAVAILABLE');
  expect(await waitForRecords(server.state.media, 1)).toMatchObject([{ kind: 'FAIL_PHOTO' }]);
});
