import { showInfoToast } from '../utils/toast';
import { useAction } from './useAction';
import { useServices } from './useServices';
import { useTrackingStatus } from './useStatus';

export function useDuty() {
  const { tracking } = useServices();
  const { isOnDuty } = useTrackingStatus();
  const { run } = useAction(async () => {
    await tracking.setOnDuty(!isOnDuty);
    showInfoToast(isOnDuty ? 'Duty ended. Your location is no longer shared.' : 'Duty started');
  });

  return { isOnDuty, toggleDuty: run };
}
