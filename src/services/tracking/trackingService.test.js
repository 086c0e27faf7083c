import { createSignedInEnvironment, waitUntil } from '../../../dev/testing/agentActions';
import { MINUTE_MS } from '../../constants/durations';

async function createEnvironmentWithStatus(locationStatus) {
  const environment = await createSignedInEnvironment();
  environment.device.controls.setLocationStatus(locationStatus);
  await environment.services.tracking.refresh();
  return environment;
}

test("runs the service at sign-in, with no notification beside the service's own", async () => {
  const { device } = await createSignedInEnvironment();

  expect(device.controls.getState()).toMatchObject({
    isBackgroundTracking: true,
    isTrackingNotificationShown: false,
  });
});

test('does not track before the agent has read what is collected', async () => {
  const { device } = await createSignedInEnvironment({ hasSeenIntroduction: false });

  expect(device.controls.getState().isBackgroundTracking).toBe(false);
});

test('stops the service and the sync task at sign-out', async () => {
  const { device, services } = await createSignedInEnvironment();

  await services.session.signOut();

  expect(device.controls.getState()).toMatchObject({
    isBackgroundTracking: false,
    isBackgroundSyncRegistered: false,
  });
});

test('leaves only the sync task off duty', async () => {
  const { device, services } = await createSignedInEnvironment();

  await services.tracking.setOnDuty(false);

  expect(device.controls.getState()).toMatchObject({
    isBackgroundTracking: false,
    isBackgroundSyncRegistered: true,
  });
});

test('stays off duty over a restart', async () => {
  const environment = await createSignedInEnvironment();
  await environment.services.tracking.setOnDuty(false);

  await environment.restartApp();

  expect(environment.device.controls.getState().isBackgroundTracking).toBe(false);
});

test('starts duty again at the next sign-in', async () => {
  const { device, services, signIn } = await createSignedInEnvironment();
  await services.tracking.setOnDuty(false);
  await services.session.signOut();

  await signIn();

  expect(device.controls.getState().isBackgroundTracking).toBe(true);
});

describe('with background location refused', () => {
  test('pings from the open app, under a notification of its own', async () => {
    const environment = await createEnvironmentWithStatus({ hasBackgroundPermission: false });

    await waitUntil(() => environment.listServerRecords('pings').length === 1);

    expect(environment.device.controls.getState()).toMatchObject({
      isBackgroundTracking: false,
      isTrackingNotificationShown: true,
    });
  });

  test('stops watching when the app leaves the foreground', async () => {
    const { device, services } = await createEnvironmentWithStatus({
      hasBackgroundPermission: false,
    });

    device.controls.setAppActive(false);
    await services.tracking.refresh();

    expect(device.controls.isWatchingLocation()).toBe(false);
    expect(device.controls.getState().isTrackingNotificationShown).toBe(false);
  });
});

test.each([
  ['PERMISSION_DENIED', { permission: 'DENIED' }],
  ['LOCATION_OFF', { isEnabled: false }],
  ['APPROXIMATE', { isPrecise: false }],
  ['BACKGROUND_REFUSED', { hasBackgroundPermission: false }],
])('reports the problem %s', async (problem, locationStatus) => {
  const { services } = await createEnvironmentWithStatus(locationStatus);

  expect(services.trackingStore.getState().problem).toBe(problem);
});

test('reports a stale position after 10 minutes without a fix', async () => {
  const { device, services } = await createSignedInEnvironment();
  device.controls.setClock(device.clock.now() + 11 * MINUTE_MS);

  await services.tracking.pollStatus();

  expect(services.trackingStore.getState().problem).toBe('STALE');
});
