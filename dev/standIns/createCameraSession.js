import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

const canOpenCamera = (state) => state.isCameraAvailable && state.cameraPermission === 'GRANTED';

/** Returns a hook that opens the one simulated camera and returns whether it is running. */
export function createCameraSession(store) {
  let isOpen = false;

  return function useCameraSession({ isActive, onReady, onUnavailable }) {
    const isAvailable = useStore(store, canOpenCamera);
    const reportReady = useEffectEvent(() => onReady?.({ hasTorch: true }));
    const reportUnavailable = useEffectEvent(() => onUnavailable?.());

    useEffect(() => {
      if (!isActive) return undefined;
      if (!isAvailable) {
        reportUnavailable();
        return undefined;
      }
      if (isOpen) throw new Error('Two cameras have isActive=true; the phone can open only one');
      isOpen = true;
      reportReady();
      return () => {
        isOpen = false;
      };
    }, [isActive, isAvailable]);

    return isActive && isAvailable;
  };
}
