import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { Permission } from '../constants/enums';
import { logError } from '../utils/logError';
import { useIsAppActive } from './useIsAppActive';
import { useDevice } from './useServices';

const STOPPED_SESSION = { isReady: false, isUnavailable: false, hasTorch: false, isTorchOn: false };

/** Returns the Permission, or null until it is known. A return from Settings reads it again. */
export function useCameraPermission({ shouldRequest }) {
  const { camera } = useDevice();
  const isAppActive = useIsAppActive();
  const [permission, setPermission] = useState(null);
  // The prompt pauses the app, so a request on every activation would never end.
  const hasRequestedRef = useRef(!shouldRequest);

  useEffect(() => {
    async function readPermission() {
      const currentPermission = await camera.getPermission();
      if (currentPermission !== Permission.UNDETERMINED || hasRequestedRef.current) {
        return currentPermission;
      }
      hasRequestedRef.current = true;
      return camera.requestPermission();
    }
    if (isAppActive) readPermission().then(setPermission, logError);
  }, [camera, isAppActive]);

  return permission;
}

function getProblem(permission, session) {
  if (permission && permission !== Permission.GRANTED) return 'PERMISSION_DENIED';
  return session.isUnavailable ? 'UNAVAILABLE' : null;
}

/** Owns the permission, the activity and the torch of one BarcodeScanner or PhotoCamera. */
export function useCamera() {
  const permission = useCameraPermission({ shouldRequest: true });
  const isFocused = useIsFocused();
  const isActive = useIsAppActive() && isFocused;
  const [session, setSession] = useState(STOPPED_SESSION);
  // The camera switches its torch off when it stops, and reports onReady again when it resumes.
  if (!isActive && session !== STOPPED_SESSION) setSession(STOPPED_SESSION);

  const problem = getProblem(permission, session);
  const torchAction = {
    icon: session.isTorchOn ? 'flashlight' : 'flashlight-outline',
    label: session.isTorchOn ? 'Turn torch off' : 'Turn torch on',
    onPress: () => setSession({ ...session, isTorchOn: !session.isTorchOn }),
  };

  return {
    problem,
    isReady: session.isReady,
    // Screens lower in the stack stay mounted, and the phone opens one camera at a time.
    shouldMount: isFocused && permission === Permission.GRANTED && !problem,
    torchAction: session.hasTorch ? torchAction : undefined,
    restart: () => setSession(STOPPED_SESSION),
    cameraProps: {
      isActive,
      isTorchOn: session.isTorchOn,
      onReady: ({ hasTorch }) => setSession({ ...STOPPED_SESSION, isReady: true, hasTorch }),
      onUnavailable: () => setSession({ ...STOPPED_SESSION, isUnavailable: true }),
    },
  };
}
