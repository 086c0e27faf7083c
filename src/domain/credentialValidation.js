import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../constants/limits';

/** Returns a message for each invalid field. */
export function validateSignIn({ identifier, password }) {
  return {
    ...(identifier.trim() === '' && { identifier: 'Enter your employee ID or e-mail.' }),
    ...(password === '' && { password: 'Enter your password.' }),
  };
}

/** Returns a message for each invalid field. Lengths count code points, as on the server. */
export function validatePasswordChange({ currentPassword, newPassword, repeatedPassword }) {
  const errors = {};
  const newLength = [...newPassword].length;

  if (currentPassword === '') {
    errors.currentPassword = 'Enter your current password.';
  }
  if (newLength < MIN_PASSWORD_LENGTH || newLength > MAX_PASSWORD_LENGTH) {
    errors.newPassword = `Use ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters.`;
  } else if (repeatedPassword !== newPassword) {
    errors.repeatedPassword = 'The two new passwords are not the same.';
  }
  return errors;
}
