import { configure, render, screen, userEvent } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import App from '../../App';
import { TYPE_PRESENTATION } from '../../src/constants/taskPresentation';
import { createSignedInEnvironment } from './agentActions';
import { createTestEnvironment } from './createTestEnvironment';

export const PHONE_WIDTH = 360;
export const TABLET_WIDTH = 1024;

// Screens wait for SQLite and for HTTP requests, which are slow while other suites run.
configure({ asyncUtilTimeout: 15 * 1000 });

// The services update their stores from I/O callbacks, which no act() can enclose. Tests await
// the result with findBy and waitFor instead.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

export function setWindowWidth(width) {
  const size = { width, height: 800, scale: 2, fontScale: 1 };
  Dimensions.set({ window: size, screen: size });
}

/** A string matches a whole accessible name, or the part of it before the first comma. */
function toNamePattern(name) {
  return name instanceof RegExp
    ? name
    : new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}(,|$)`);
}

export function findButton(name) {
  return screen.findByRole('button', { name: toNamePattern(name) });
}

export function queryButton(name) {
  return screen.queryByRole('button', { name: toNamePattern(name) });
}

export async function pressButton(name) {
  await userEvent.press(await findButton(name));
}

export async function pressTab(label) {
  await userEvent.press(await screen.findByRole('tab', { name: new RegExp(`^${label}`) }));
}

/** Goes from Home through the run sheet list to the detail of `task`. */
export async function openTask(task) {
  await pressButton(TYPE_PRESENTATION[task.type].pluralLabel);
  await pressTab('All');
  await pressButton(new RegExp(task.awb));
  await screen.findByText('Attempt history');
}

async function mountApp(environment) {
  render(<App device={environment.device} />);
  await screen.findAllByRole('heading');
  return Object.assign(environment, { user: userEvent.setup() });
}

/**
 * Renders the app on the real services, a test device and the fake server. Unless `isSignedIn` is
 * false it opens on Home with `tasks` downloaded. `prepare(environment)` runs before the render.
 */
export async function renderApp({
  isSignedIn = true,
  width = PHONE_WIDTH,
  prepare,
  ...options
} = {}) {
  setWindowWidth(width);
  const createEnvironment = isSignedIn ? createSignedInEnvironment : createTestEnvironment;
  const environment = await createEnvironment(options);
  await prepare?.(environment);
  return mountApp(environment);
}

/** Ends the process of a signed-in `environment`, and renders the app again on the same storage. */
export async function restartApp({ restartProcess }) {
  screen.unmount();
  const environment = restartProcess();
  environment.agent = await environment.services.session.restore();
  return mountApp(environment);
}
