import { useNavigation } from '@react-navigation/native';

import { HOUR_MS } from '../../constants/durations';
import { DraftForm } from '../../constants/enums';
import { useActionWithToast } from '../../hooks/useActionWithToast';
import { useAgent } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { useSyncNow } from '../../hooks/useSyncNow';
import { formatCount } from '../../utils/text';
import { Banner } from '../Banner';

const MAX_LISTED_AWBS = 3;

export function SessionBanner() {
  const { isExpiringSoon, remainingMs } = useSession();
  const { syncNow } = useSyncNow();

  if (!isExpiringSoon) {
    return null;
  }

  return (
    <Banner
      icon="time-outline"
      title={`Your sign-in ends within ${formatCount(Math.ceil(remainingMs / HOUR_MS), 'hour')}`}
      message="Connect to a network and sync to stay signed in."
      actions={[{ title: 'Stay signed in', onPress: syncNow }]}
    />
  );
}

export function DraftBanner({ draft }) {
  const navigation = useNavigation();
  const { form, taskIds, awb } = draft;
  const subject = taskIds.length > 1 ? formatCount(taskIds.length, 'parcel') : awb;

  function resumeCapture() {
    if (form === DraftForm.FAILURE) {
      navigation.navigate('Failure', { taskId: taskIds[0] });
    } else {
      navigation.navigate('PodCapture', { taskIds });
    }
  }

  return (
    <Banner
      tone="info"
      icon="create-outline"
      title={`Unfinished proof for ${subject}`}
      message="What you entered is still here."
      actions={[{ title: 'Resume', onPress: resumeCapture }]}
    />
  );
}

export function RejectedClaimsBanner({ rejectedClaims }) {
  const navigation = useNavigation();
  const agent = useAgent();
  const dismiss = useActionWithToast(() => agent.selfRunSheets.dismissRejectedClaims());
  const listedAwbs = rejectedClaims.slice(0, MAX_LISTED_AWBS).map((task) => task.awb);
  const unlistedCount = rejectedClaims.length - listedAwbs.length;

  return (
    <Banner
      tone="error"
      title={`Self-DRS: ${formatCount(rejectedClaims.length, 'AWB')} not accepted`}
      message={listedAwbs.join(', ') + (unlistedCount > 0 ? ` and ${unlistedCount} more` : '')}
      actions={[
        { title: 'See why', onPress: () => navigation.navigate('SyncQueue') },
        { title: 'Dismiss', onPress: dismiss.run },
      ]}
    />
  );
}
