import { expect, test } from '../support/fixtures';
import { deliverNextStop, getSyncBadge, reconnect, startDayOffline } from './pages/workdaySteps';

test('an inactive account is refused', async ({ app, hub, agent }) => {
  await hub.setUserActive(agent, false);
  await app.open();

  await app.submitCredentials(agent);

  await expect(app.getText('Not authorised for field use')).toBeVisible();
});

test('sign-out is blocked until the queue is sent', async ({ app, hub, agent }) => {
  await startDayOffline({ app, hub, agent }, [{}]);
  await deliverNextStop(app);

  await app.getButton('Sign out').click();
  await expect(app.getText('Send your work first')).toBeVisible();
  await app.getButton('Stay signed in').click();
  await reconnect(app);
  await app.getButton('Sign out').click();

  await expect(app.getButton('Sign in')).toBeVisible();
});

test('proof outlives a deactivation and is sent after the next sign-in', async ({
  app,
  hub,
  agent,
}) => {
  const [task] = await startDayOffline({ app, hub, agent }, [{}]);
  await deliverNextStop(app);
  await expect(getSyncBadge(app, '1 pending')).toBeVisible();

  await hub.setUserActive(agent, false);
  await app.setOnline(true);
  await expect(app.getText('You were signed out')).toBeVisible();
  await hub.setUserActive(agent, true);
  await app.signIn(agent);

  expect((await hub.getTask(task)).status).toBe('DONE');
});

test('a changed password is the one that signs in', async ({ app, agent }) => {
  const password = 'a new long password';
  await app.signIn(agent);

  await app.getButton('Change password').click();
  await app.getField('Current password').fill(agent.password);
  await app.getField('New password').fill(password);
  await app.getField('New password again').fill(password);
  await app.getButton('Save password').click();
  await app.getButton('Sign out').click();
  await app.submitCredentials({ ...agent, password });

  await expect(getSyncBadge(app, 'Synced')).toBeVisible();
});
