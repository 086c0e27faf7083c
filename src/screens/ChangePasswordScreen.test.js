import { fireEvent, screen } from '@testing-library/react-native';

import { TEST_PASSWORD } from '../../dev/testing/createTestEnvironment';
import { findButton, pressButton, renderApp } from '../../dev/testing/renderApp';

const NEW_PASSWORD = 'a new password';

async function submitPasswords({
  currentPassword = TEST_PASSWORD,
  newPassword = NEW_PASSWORD,
  repeatedPassword = newPassword,
}) {
  await renderApp();
  await pressButton('Change password');
  fireEvent.changeText(screen.getByLabelText('Current password'), currentPassword);
  fireEvent.changeText(screen.getByLabelText('New password'), newPassword);
  fireEvent.changeText(screen.getByLabelText('New password again'), repeatedPassword);
  await pressButton('Save password');
}

test('changes the password and stays signed in', async () => {
  await submitPasswords({});

  expect(await screen.findByText('Password changed')).toBeOnTheScreen();
  expect(await findButton('Sync queue, Synced')).toBeOnTheScreen();
});

test.each([
  ['Enter your current password.', { currentPassword: '' }],
  ['That is not your current password.', { currentPassword: 'wrong-password' }],
  ['Use 8 to 128 characters.', { newPassword: '1234567' }],
  ['Use 8 to 128 characters.', { newPassword: 'x'.repeat(129) }],
  ['The two new passwords are not the same.', { repeatedPassword: 'another password' }],
])('refuses with "%s" (case %#)', async (message, passwords) => {
  await submitPasswords(passwords);

  expect(await screen.findByText(message)).toBeOnTheScreen();
});
