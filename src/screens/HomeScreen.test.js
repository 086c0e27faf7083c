import { act, screen, waitFor } from '@testing-library/react-native';

import { findButton, pressButton, queryButton, renderApp } from '../../dev/testing/renderApp';
import { deliverFirstTaskOffline, goOffline, rejectFirstTask } from '../../dev/testing/screenSetup';

describe('the overview', () => {
  test('counts assigned, done, failed and pending shipments', async () => {
    await renderApp({
      tasks: [{}, {}, {}, { type: 'FORWARD_PICKUP' }],
      async prepare(environment) {
        await environment.deliver(environment.tasks[0]);
        await environment.recordFailure(environment.tasks[1]);
      },
    });

    expect(await findButton('Deliveries, 1 left, 2 of 3 finished')).toBeOnTheScreen();
    for (const label of ['Assigned: 4', 'Done: 1', 'Failed: 1', 'Pending: 2']) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  test('shows the last ping time and the battery level', async () => {
    const { services, agent, device } = await renderApp();
    const fix = { lat: 12.97, lng: 77.64, accuracyM: 8, timestamp: device.clock.now() };

    await act(() => services.background.handleLocationFixes([{ ...fix, isMock: false }]));

    const pingLabel = `Location last shared at ${agent.formatters.formatTime(fix.timestamp)}`;
    expect(await screen.findByLabelText(pingLabel)).toBeOnTheScreen();
    expect(screen.getByLabelText('Battery 76%')).toBeOnTheScreen();
  });

  test('offers the day summary when no stop is left', async () => {
    await renderApp({ tasks: [{}], prepare: deliverFirstTaskOffline });

    await pressButton('All stops finished');

    expect(await screen.findByText('Cash to hand over')).toBeOnTheScreen();
  });

  test('offers a self-DRS when nothing is assigned', async () => {
    await renderApp();

    expect(await screen.findByText('No assigned shipments')).toBeOnTheScreen();
    expect(queryButton('New self-DRS')).toBeOnTheScreen();
  });

  test('does not claim that there is no work when the download failed', async () => {
    await renderApp({
      tasks: [{}],
      isSignedIn: false,
      async prepare({ server, signIn }) {
        server.failNext({ path: '/runsheets', status: 500, count: 100 });
        await signIn();
      },
    });

    expect(await screen.findByText('Run sheet not downloaded')).toBeOnTheScreen();
    expect(screen.queryByText('No assigned shipments')).toBeNull();
  });

  test('announces a withdrawn shipment', async () => {
    const { server, tasks } = await renderApp({ tasks: [{}, {}] });
    server.withdrawTask(tasks[0].id);

    await pressButton('Sync now');

    expect(await screen.findByText('1 shipment withdrawn')).toBeOnTheScreen();
  });

  test('stops tracking when duty is switched off', async () => {
    const { device, user } = await renderApp();

    await user.press(await screen.findByRole('switch', { name: 'On duty', checked: true }));

    await waitFor(() => expect(device.controls.getState().isBackgroundTracking).toBe(false));
    expect(screen.getByRole('switch', { name: 'On duty' })).not.toBeChecked();
  });
});

test.each([
  ['Synced', undefined],
  ['Offline', goOffline],
  ['1 pending', deliverFirstTaskOffline],
  ['1 not sent', rejectFirstTask],
  ['Not synced', ({ server }) => server.failNext({ status: 500, count: 100 })],
])('the sync badge reads "%s"', async (text, prepare) => {
  await renderApp({ tasks: [{}], prepare });

  expect(await findButton(`Sync queue, ${text}`)).toBeOnTheScreen();
});

describe('sign-out', () => {
  test('returns to the sign-in screen when everything is sent', async () => {
    await renderApp({ tasks: [{}] });

    await pressButton('Sign out');

    expect(await findButton('Sign in')).toBeOnTheScreen();
  });

  test('is blocked while an item waits', async () => {
    await renderApp({ tasks: [{}], prepare: deliverFirstTaskOffline });

    await pressButton('Sign out');

    expect(screen.getByText('Send your work first')).toBeOnTheScreen();
    expect(queryButton('Sign out anyway')).toBeNull();
  });

  test.each([
    ['Sign out with unsent work?', rejectFirstTask],
    ['Sign out while offline?', goOffline],
  ])('asks "%s" and then proceeds', async (question, prepare) => {
    await renderApp({ tasks: [{}], prepare });

    await pressButton('Sign out');
    await screen.findByText(question);
    await pressButton('Sign out anyway');

    expect(await findButton('Sign in')).toBeOnTheScreen();
  });
});
