import { useDevice } from '../../hooks/useServices';
import { logError } from '../../utils/logError';
import { Banner } from '../Banner';

/** `problem` comes from useCamera. `message` says what the camera is for, or what to do instead. */
export function CameraProblem({ problem, message, onRetry }) {
  const { links } = useDevice();
  const isDenied = problem === 'PERMISSION_DENIED';
  const settingsAction = {
    title: 'Open settings',
    onPress: () => links.openSettings().catch(logError),
  };

  return (
    <Banner
      icon="camera-outline"
      title={isDenied ? 'Camera access is off' : 'The camera is not available'}
      message={message}
      actions={
        isDenied ? [settingsAction] : [{ title: 'Try again', onPress: onRetry }, settingsAction]
      }
    />
  );
}
