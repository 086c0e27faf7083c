import { expect, test } from './pages/fixtures';

test.use({ hasOwnHub: false });

const createSupervisor = (hub) => hub.createAgent({ name: 'Kavya Iyer', role: 'supervisor' });

test('refuses a wrong password', async ({ backoffice, page, hub }) => {
  await backoffice.goTo('/');
  await backoffice.submitCredentials({ ...hub.supervisor, password: 'wrong-password' });

  await expect(page.getByRole('alert')).toHaveText('The employee ID, e-mail or password is wrong.');
});

test('refuses an agent and keeps no session', async ({ backoffice, page, agent }) => {
  await backoffice.goTo('/');
  await backoffice.submitCredentials(agent);
  await expect(page.getByRole('alert')).toContainText('The back office is for supervisors.');

  await page.reload();

  await expect(backoffice.getButton('Sign in')).toBeVisible();
});

test('stays signed out after a reload', async ({ backoffice, page }) => {
  await backoffice.open();
  await backoffice.chooseAccountAction('Sign out');
  await expect(backoffice.getButton('Sign in')).toBeVisible();

  await page.reload();

  await expect(backoffice.getButton('Sign in')).toBeVisible();
});

test('returns to the page and its filters after the session expires', async ({
  backoffice,
  page,
  hub,
}) => {
  backoffice.supervisor = await createSupervisor(hub);
  await backoffice.open('/shipments?search=orion');
  const password = 'a-replacement-password';

  await hub.api.patch(`/supervisor/users/${backoffice.supervisor.id}`, { password });
  await expect(page.getByRole('alert')).toContainText('Your session has ended.');
  await backoffice.submitCredentials({ ...backoffice.supervisor, password });

  await expect(page.getByLabel('AWB, name, phone or address')).toHaveValue('orion');
});

test('keeps the session after a password change', async ({ backoffice, page, hub }) => {
  backoffice.supervisor = await createSupervisor(hub);
  await backoffice.open();

  await backoffice.chooseAccountAction('Change password');
  await backoffice.submitDialog('Change password', {
    'Current password': backoffice.supervisor.password,
    'New password': 'a-replacement-password',
  });
  await expect(page.getByText('Password changed.')).toBeVisible();
  await backoffice.openSection('Agents');

  await expect(backoffice.getRow(backoffice.supervisor.employeeId)).toBeVisible();
  await backoffice.waitUntilLive();
});

test('names a wrong current password under its field', async ({ backoffice }) => {
  await backoffice.open();

  await backoffice.chooseAccountAction('Change password');
  await backoffice.submitDialog('Change password', {
    'Current password': 'wrong-password',
    'New password': 'a-replacement-password',
  });

  await expect(backoffice.dialog).toContainText('This is not your current password.');
});
