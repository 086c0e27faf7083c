import { screen } from '@testing-library/react-native';

import { findButton, pressButton, renderApp, restartApp } from '../../dev/testing/renderApp';

function renderFirstRun(promptAnswer) {
  return renderApp({
    hasSeenIntroduction: false,
    prepare({ device: { controls } }) {
      controls.setLocationStatus({ permission: 'UNDETERMINED', hasBackgroundPermission: false });
      controls.setCameraPermission('UNDETERMINED');
      controls.setNotificationPermission('UNDETERMINED');
      controls.setPromptAnswer(promptAnswer);
    },
  });
}

test('asks for one permission per press', async () => {
  const { device } = await renderFirstRun('GRANTED');

  await pressButton('Allow location');
  await findButton('Allow background location');

  expect(device.controls.getState()).toMatchObject({
    locationStatus: { permission: 'GRANTED', hasBackgroundPermission: false },
    notificationPermission: 'UNDETERMINED',
    cameraPermission: 'UNDETERMINED',
    isBackgroundTracking: false,
  });
});

test('is not shown again after the last step, and tracking runs', async () => {
  const environment = await renderFirstRun('GRANTED');
  for (const name of ['location', 'background location', 'notifications', 'camera']) {
    await pressButton(`Allow ${name}`);
  }
  await findButton('Scan');

  const { device } = await restartApp(environment);

  expect(await findButton('Scan')).toBeOnTheScreen();
  expect(device.controls.getState().isBackgroundTracking).toBe(true);
});

test('omits background location once location is refused', async () => {
  await renderFirstRun('DENIED');

  await pressButton('Allow location');

  expect(await findButton('Allow notifications')).toBeOnTheScreen();
});

test('leads to Home with a remedy when every step is declined', async () => {
  await renderFirstRun('GRANTED');

  for (const name of ['location', 'notifications', 'camera']) {
    await findButton(`Allow ${name}`);
    await pressButton('Not now');
  }

  expect(await screen.findByText('Location is not allowed')).toBeOnTheScreen();
});
