import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { openCaptureForm } from '../../dev/testing/captureActions';
import { findButton, pressButton, renderApp, restartApp } from '../../dev/testing/renderApp';
import { goOffline } from '../../dev/testing/screenSetup';
import { HOUR_MS, MINUTE_MS } from '../constants/durations';

function renderWithLocationStatus(locationStatus) {
  return renderApp({ prepare: ({ device }) => device.controls.setLocationStatus(locationStatus) });
}

test.each([
  ['Location is not allowed', 'Allow location', { permission: 'UNDETERMINED' }],
  ['Location is switched off', 'Turn on location', { isEnabled: false }],
])('"%s" disappears after "%s"', async (title, remedy, locationStatus) => {
  await renderWithLocationStatus(locationStatus);
  await screen.findByText(title);

  await pressButton(remedy);

  await waitFor(() => expect(screen.queryByText(title)).toBeNull());
});

test.each([
  ['Location is not allowed', 'Allow location', { permission: 'DENIED' }],
  ['Location is only approximate', 'Open settings', { isPrecise: false }],
  [/only while the app is open/, 'Open settings', { hasBackgroundPermission: false }],
])('"%s" leads to the settings', async (title, remedy, locationStatus) => {
  const { device } = await renderWithLocationStatus(locationStatus);
  await screen.findByText(title);

  await pressButton(remedy);

  await waitFor(() => expect(device.controls.getState().openedSettingsCount).toBe(1));
});

test('reports a long time without a fix', async () => {
  const { device } = await renderApp();
  await findButton('Sync queue, Synced');

  await act(() => device.controls.advanceClock(11 * MINUTE_MS));

  expect(await screen.findByText('No recent location')).toBeOnTheScreen();
});

test('warns before the session ends', async () => {
  await renderApp({
    prepare({ device }) {
      goOffline({ device });
      device.controls.setClock(device.clock.now() + 67 * HOUR_MS);
    },
  });

  expect(await screen.findByText('Your sign-in ends within 5 hours')).toBeOnTheScreen();
});

test.each([
  ['Deliver', 'Received by', 'COMPLETION'],
  ['Failed', 'Remark (optional)', 'FAILURE'],
])('resumes a "%s" form after a restart', async (buttonName, fieldLabel, form) => {
  const environment = await openCaptureForm({}, buttonName);
  const { agent, task } = environment;
  fireEvent.changeText(screen.getByLabelText(fieldLabel), 'Asha');
  await waitFor(async () =>
    expect(await agent.drafts.get({ form, taskIds: [task.id] })).not.toBeNull(),
  );
  await restartApp(environment);

  await pressButton('Resume');

  expect(await screen.findByLabelText(fieldLabel)).toHaveDisplayValue('Asha');
});

describe('an AWB that the server rejected after an offline self-DRS', () => {
  const AWB = 'DS77770001';

  async function submitFinishedAwb({ server, device, submitSelfRunSheet }) {
    const [task] = server.createTasks([{ awb: AWB }]);
    server.state.tasks.get(task.id).status = 'DONE';
    device.controls.setOnline(false);
    await submitSelfRunSheet([AWB]);
    device.controls.setOnline(true);
  }

  test('is explained in the sync queue', async () => {
    await renderApp({ prepare: submitFinishedAwb });

    await pressButton('See why');

    expect(await screen.findByText('This shipment was already finished.')).toBeOnTheScreen();
  });

  test('stays on Home until it is dismissed', async () => {
    await renderApp({ prepare: submitFinishedAwb });
    await screen.findByText(AWB);

    await pressButton('Dismiss');

    await waitFor(() => expect(screen.queryByText(AWB)).toBeNull());
  });
});
