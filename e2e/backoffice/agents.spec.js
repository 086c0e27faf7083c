import { ApiClient } from '../support/ApiClient';
import { buildUser } from '../support/records';
import { expect, test } from './pages/fixtures';

test.use({ hasOwnHub: false });

const openAccount = (backoffice, user) => backoffice.open(`/agents?search=${user.employeeId}`);

async function createAccount(backoffice, { name, employeeId, password }) {
  await backoffice.getButton('New account').click();
  await backoffice.submitDialog('Create account', {
    Name: name,
    'Employee ID': employeeId,
    Password: password,
  });
}

test('creates an agent without an e-mail address who can sign in', async ({ backoffice, hub }) => {
  const user = buildUser();
  await openAccount(backoffice, user);

  await createAccount(backoffice, user);

  await expect(backoffice.getRow(user.employeeId)).toContainText('Active');
  expect((await ApiClient.signIn(hub.apiUrl, user)).token).toBeTruthy();
});

test('names a taken employee ID under its field', async ({ backoffice, agent }) => {
  await openAccount(backoffice, agent);

  await createAccount(backoffice, agent);

  await expect(backoffice.dialog).toContainText('Another account has this employee ID.');
});

test('edits an agent and returns the focus to the button', async ({ backoffice, agent }) => {
  await openAccount(backoffice, agent);

  await backoffice.getButton('Edit').press('Enter');
  await backoffice.submitDialog('Save', { Name: 'Ravi K. Gowda' });

  await expect(backoffice.getRow(agent.employeeId)).toContainText('Ravi K. Gowda');
  await expect(backoffice.getButton('Edit')).toBeFocused();
});

test('resets a password', async ({ backoffice, page, hub, agent }) => {
  const password = 'a-replacement-password';
  await openAccount(backoffice, agent);

  await backoffice.getButton('Reset password').click();
  await backoffice.submitDialog('Reset password', { 'New password': password });

  await expect(page.getByText('Password reset.')).toBeVisible();
  expect((await ApiClient.signIn(hub.apiUrl, { ...agent, password })).token).toBeTruthy();
});

test('warns before it deactivates an agent with an open sheet', async ({
  backoffice,
  hub,
  agent,
}) => {
  await hub.assignTasks(agent, [{}]);
  await openAccount(backoffice, agent);

  await backoffice.getButton('Deactivate').click();
  await expect(backoffice.dialog).toContainText('Ravi Kumar has 1 open run sheet.');
  await backoffice.submitDialog('Deactivate anyway');

  await expect(backoffice.getRow(agent.employeeId)).toContainText('Inactive');
});

test('reactivates an agent', async ({ backoffice, hub, agent }) => {
  await hub.setUserActive(agent, false);
  await openAccount(backoffice, agent);

  await backoffice.getButton('Reactivate').click();

  await expect(backoffice.getRow(agent.employeeId)).toContainText('Active');
});
