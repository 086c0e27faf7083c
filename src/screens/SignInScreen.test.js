import { act, fireEvent, screen } from '@testing-library/react-native';

import { AGENT_ID, SUPERVISOR_ID, TEST_PASSWORD } from '../../dev/testing/createTestEnvironment';
import { findButton, pressButton, renderApp, restartApp } from '../../dev/testing/renderApp';
import { goOffline } from '../../dev/testing/screenSetup';
import { HOUR_MS } from '../constants/durations';

async function submitCredentials(identifier, password = TEST_PASSWORD) {
  fireEvent.changeText(screen.getByLabelText('Employee ID or e-mail'), identifier);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await pressButton('Sign in');
}

test('acceptance check 1: an inactive account is refused and no data loads', async () => {
  const { server, device } = await renderApp({ tasks: [{}], isSignedIn: false });
  const requestedUrls = [];
  device.controls.interceptRequests((config, send) => {
    requestedUrls.push(config.url);
    return send(config);
  });
  server.setUserActive(AGENT_ID, false);

  await submitCredentials(AGENT_ID);

  expect(await screen.findByText('Not authorised for field use')).toBeOnTheScreen();
  expect(requestedUrls).toEqual(['/auth/login']);
  expect(device.controls.getState().secureItems).toEqual({});
});

test('refuses a supervisor', async () => {
  await renderApp({ isSignedIn: false });

  await submitCredentials(SUPERVISOR_ID);

  expect(await screen.findByText('Not authorised for field use')).toBeOnTheScreen();
});

test('opens Home for an agent who has seen the introduction', async () => {
  await renderApp({ tasks: [{}], isSignedIn: false });

  await submitCredentials(` ${AGENT_ID.toLowerCase()} `);

  expect(await findButton('Next stop')).toBeOnTheScreen();
});

test('names each empty field', async () => {
  await renderApp({ isSignedIn: false });

  await pressButton('Sign in');

  expect(screen.getByText('Enter your employee ID or e-mail.')).toBeOnTheScreen();
  expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
});

test('keeps the identifier after a wrong password', async () => {
  await renderApp({ isSignedIn: false });

  await submitCredentials(AGENT_ID, 'wrong-password');

  expect(await screen.findByText(/password is wrong/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Employee ID or e-mail')).toHaveDisplayValue(AGENT_ID);
});

test('tells a rate-limited agent to wait', async () => {
  const { server } = await renderApp({ isSignedIn: false });
  server.failNext({ status: 429, body: { code: 'TOO_MANY_ATTEMPTS', detail: 'Rate limited' } });

  await submitCredentials(AGENT_ID);

  expect(await screen.findByText(/Too many tries/)).toBeOnTheScreen();
});

test('says that signing in needs a network', async () => {
  await renderApp({ isSignedIn: false, prepare: goOffline });

  expect(await screen.findByText('Connect to a network to sign in.')).toBeOnTheScreen();
});

test('reveals the password on request', async () => {
  await renderApp({ isSignedIn: false });

  await pressButton('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('returns from an open screen after a 401, with the employee ID filled in', async () => {
  const { server, agent } = await renderApp({ tasks: [{}] });
  await pressButton('Next stop');

  await act(async () => {
    server.setUserActive(AGENT_ID, false);
    await agent.sync.syncNow();
  });

  expect(await screen.findByText('You were signed out')).toBeOnTheScreen();
  expect(screen.getByLabelText('Employee ID or e-mail')).toHaveDisplayValue(AGENT_ID);
});

test('explains a session that ended after 72 hours offline', async () => {
  const environment = await renderApp({ prepare: goOffline });
  const { device } = environment;
  device.controls.setClock(device.clock.now() + 73 * HOUR_MS);

  await restartApp(environment);

  expect(screen.getByText('Your sign-in ended after 72 hours offline')).toBeOnTheScreen();
});
