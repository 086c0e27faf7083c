import { createSignedInEnvironment } from '../../../dev/testing/agentActions';
import {
  AGENT_ID,
  createTestEnvironment,
  INACTIVE_AGENT_ID,
  OTHER_AGENT_ID,
  SUPERVISOR_ID,
  TEST_PASSWORD,
} from '../../../dev/testing/createTestEnvironment';
import { HOUR_MS } from '../../constants/durations';
import { NotAuthorisedError, SignOutBlockedError } from '../../domain/errors';

async function changeClockAndRestart(environment, changeMs) {
  environment.device.controls.setClock(environment.device.clock.now() + changeMs);
  await environment.restartApp();
}

function getSessionState({ services }) {
  return services.sessionStore.getState();
}

test.each([INACTIVE_AGENT_ID, SUPERVISOR_ID])('stores nothing for %s', async (identifier) => {
  const { device, signIn } = await createTestEnvironment();

  await expect(signIn(identifier)).rejects.toBeInstanceOf(NotAuthorisedError);

  expect(device.controls.getState().secureItems).toEqual({});
});

test('leaves the stored session alone when the keystore fails', async () => {
  const environment = await createSignedInEnvironment();
  const { device, services } = environment.restartProcess();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  jest.spyOn(device.secureStore, 'getItem').mockRejectedValueOnce(new Error('Keystore is busy'));
  await services.session.restore();
  const statusAfterFailure = getSessionState(environment).status;

  await services.session.restore();

  expect([statusAfterFailure, getSessionState(environment).status]).toEqual([
    'UNAVAILABLE',
    'SIGNED_IN',
  ]);
});

describe('offline', () => {
  async function createOfflineEnvironment() {
    const environment = await createSignedInEnvironment();
    environment.device.controls.setOnline(false);
    return environment;
  }

  test('warns before the session ends', async () => {
    const environment = await createOfflineEnvironment();

    await changeClockAndRestart(environment, 71 * HOUR_MS);

    expect(getSessionState(environment)).toMatchObject({
      remainingMs: HOUR_MS,
      isExpiringSoon: true,
    });
  });

  test('ends the session after 72 hours', async () => {
    const environment = await createOfflineEnvironment();

    await changeClockAndRestart(environment, 72 * HOUR_MS);

    expect(getSessionState(environment)).toMatchObject({
      status: 'SIGNED_OUT',
      endReason: 'EXPIRED',
    });
  });

  test('gains no time when the clock is set back', async () => {
    const environment = await createOfflineEnvironment();
    await changeClockAndRestart(environment, 70 * HOUR_MS);
    await changeClockAndRestart(environment, -70 * HOUR_MS);

    await changeClockAndRestart(environment, 2 * HOUR_MS);

    expect(getSessionState(environment).endReason).toBe('EXPIRED');
  });
});

test('counts the limit from the last sync', async () => {
  const environment = await createSignedInEnvironment();
  await changeClockAndRestart(environment, 70 * HOUR_MS);

  await environment.agent.sync.syncNow();

  expect(getSessionState(environment).remainingMs).toBe(72 * HOUR_MS);
});

test('survives a clock that is set forward while the server is reachable', async () => {
  const environment = await createSignedInEnvironment();
  environment.serverClockOffsetMs = -100 * HOUR_MS;

  await changeClockAndRestart(environment, 100 * HOUR_MS);

  expect(getSessionState(environment).status).toBe('SIGNED_IN');
});

describe('after a 401 with unsent work', () => {
  async function createUnauthorizedEnvironment() {
    const environment = await createSignedInEnvironment({ tasks: [{}] });
    environment.server.failNext({ path: '/attempts', status: 401 });
    await environment.deliver(environment.tasks[0]);
    return environment;
  }

  test('asks the agent to sign in', async () => {
    const environment = await createUnauthorizedEnvironment();

    expect(getSessionState(environment)).toMatchObject({
      status: 'SIGNED_OUT',
      endReason: 'UNAUTHORIZED',
      lastIdentifier: AGENT_ID,
    });
  });

  test("sends the work at its owner's next sign-in", async () => {
    const environment = await createUnauthorizedEnvironment();

    await environment.signIn();

    expect(environment.listServerRecords('media')).toHaveLength(1);
  });

  test('shows and sends none of it for a second agent', async () => {
    const environment = await createUnauthorizedEnvironment();

    const otherAgent = await environment.signIn(OTHER_AGENT_ID);

    expect((await otherAgent.queries.getWorkday()).tasks).toEqual([]);
    expect(environment.listServerRecords('attempts')).toEqual([]);
  });
});

test('blocks sign-out while an item is waiting', async () => {
  const environment = await createSignedInEnvironment({ tasks: [{}] });
  environment.device.controls.setOnline(false);
  await environment.deliver(environment.tasks[0]);

  await expect(environment.services.session.signOut()).rejects.toBeInstanceOf(SignOutBlockedError);
});

test('allows sign-out when only rejected items and pings remain', async () => {
  const environment = await createSignedInEnvironment({ tasks: [{}] });
  environment.server.failNext({ path: '/attempts', status: 422 });
  await environment.deliver(environment.tasks[0]);
  environment.device.controls.setOnline(false);
  await environment.device.controls.emitFix();

  await environment.services.session.signOut();

  expect(getSessionState(environment).status).toBe('SIGNED_OUT');
});

test('stays signed in when a sync meets the token that a password change revoked', async () => {
  const environment = await createSignedInEnvironment();
  environment.server.failNext({ path: '/runsheets', delayMs: 100 });

  await Promise.all([
    environment.agent.sync.requestSync(),
    environment.services.session.changePassword({
      currentPassword: TEST_PASSWORD,
      newPassword: 'another-password',
    }),
  ]);

  expect(getSessionState(environment).status).toBe('SIGNED_IN');
});
