import { showInfoToast } from '../utils/toast';
import { useActionWithToast } from './useActionWithToast';
import { useServices } from './useServices';
import { useTrackingStatus } from './useStatus';

export function useDuty() {
  const { tracking } = useServices();
  const { isOnDuty } = useTrackingStatus();
  const { run } = useActionWithToast(async () => {
    await tracking.setOnDuty(!isOnDuty);
    showInfoToast(isOnDuty ? 'Duty ended. Your location is no longer shared.' : 'Duty started');
  });

  return { isOnDuty, toggleDuty: run };
}
