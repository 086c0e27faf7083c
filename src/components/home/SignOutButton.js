import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useActionWithToast } from '../../hooks/useActionWithToast';
import { useServices } from '../../hooks/useServices';
import { useSyncStatus } from '../../hooks/useStatus';
import { formatCount } from '../../utils/text';
import { Dialog } from '../Dialog';
import { IconButton } from '../IconButton';

/** Returns what the agent must read before signing out, or null. */
function getSignOutWarning({ pendingCount, rejectedCount, isOnline }) {
  if (pendingCount > 0) {
    return {
      isBlocking: true,
      icon: 'cloud-upload-outline',
      title: 'Send your work first',
      message: `You can sign out once everything is sent. Still waiting: ${formatCount(pendingCount, 'item')}.`,
    };
  }
  if (rejectedCount > 0) {
    return {
      icon: 'alert-circle-outline',
      title: 'Sign out with unsent work?',
      message: `The server refused ${formatCount(rejectedCount, 'item')}. Nothing is deleted from this phone.`,
    };
  }
  if (!isOnline) {
    return {
      icon: 'cloud-offline-outline',
      title: 'Sign out while offline?',
      message: 'You need a network to sign in again.',
    };
  }
  return null;
}

export function SignOutButton() {
  const navigation = useNavigation();
  const { session } = useServices();
  const currentWarning = getSignOutWarning(useSyncStatus());
  const [shownWarning, setShownWarning] = useState(null);
  const signOut = useActionWithToast(() => session.signOut());
  const closeDialog = () => setShownWarning(null);
  const closeDialogBefore = (callback) => () => {
    closeDialog();
    callback();
  };

  const mainAction = shownWarning?.isBlocking
    ? {
        title: 'Open sync queue',
        onPress: closeDialogBefore(() => navigation.navigate('SyncQueue')),
      }
    : { title: 'Sign out anyway', variant: 'danger', onPress: closeDialogBefore(signOut.run) };

  return (
    <>
      <IconButton
        variant="header"
        icon="log-out-outline"
        label="Sign out"
        isLoading={signOut.isRunning}
        onPress={() => (currentWarning ? setShownWarning(currentWarning) : signOut.run())}
      />
      {shownWarning && (
        <Dialog
          {...shownWarning}
          actions={[mainAction, { title: 'Stay signed in', onPress: closeDialog }]}
          onDismiss={closeDialog}
        />
      )}
    </>
  );
}
