import { useRef } from 'react';

import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { FormScreen } from '../components/FormScreen';
import { Header } from '../components/Header';
import { PasswordField } from '../components/PasswordField';
import { MIN_PASSWORD_LENGTH } from '../constants/limits';
import { validatePasswordChange } from '../domain/credentialValidation';
import { useServices } from '../hooks/useServices';
import { useSession } from '../hooks/useSession';
import { useSyncStatus } from '../hooks/useStatus';
import { useValidatedForm } from '../hooks/useValidatedForm';
import { showSuccessToast } from '../utils/toast';

export function ChangePasswordScreen({ navigation }) {
  const { session } = useServices();
  const { user } = useSession();
  const { isOnline } = useSyncStatus();
  const newPasswordRef = useRef(null);
  const repeatedPasswordRef = useRef(null);
  const { screenRef, getFieldProps, submit, submitErrorMessage, isSubmitting } = useValidatedForm({
    initialValues: { currentPassword: '', newPassword: '', repeatedPassword: '' },
    validate: validatePasswordChange,
    async onSubmit({ currentPassword, newPassword }) {
      await session.changePassword({ currentPassword, newPassword });
      showSuccessToast('Password changed', 'You are signed out on other devices.');
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  });

  const actions = (
    <>
      {submitErrorMessage && <Banner tone="error" title={submitErrorMessage} />}
      <Button title="Save password" isLoading={isSubmitting} onPress={submit} />
    </>
  );

  return (
    <FormScreen
      ref={screenRef}
      header={<Header title="Change password" subtitle={user.employeeId} />}
      actions={actions}
    >
      {!isOnline && (
        <Banner
          icon="cloud-offline-outline"
          title="You are offline"
          message="Connect to a network to change your password."
        />
      )}
      <PasswordField
        label="Current password"
        autoComplete="current-password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => newPasswordRef.current.focus()}
        {...getFieldProps('currentPassword')}
      />
      <PasswordField
        ref={newPasswordRef}
        label="New password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
        autoComplete="new-password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => repeatedPasswordRef.current.focus()}
        {...getFieldProps('newPassword')}
      />
      <PasswordField
        ref={repeatedPasswordRef}
        label="New password again"
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={submit}
        {...getFieldProps('repeatedPassword')}
      />
    </FormScreen>
  );
}
