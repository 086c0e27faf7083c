import { useEffect, useRef, useState } from 'react';

import { AcquisitionState } from '../constants/enums';
import { logError } from '../utils/logError';
import { useDevice, useServices } from './useServices';

const BLOCKED_STATES = [AcquisitionState.PERMISSION_DENIED, AcquisitionState.LOCATION_OFF];

/** Acquires a fix from the moment that a form opens, so that Save rarely waits for it. */
export function useLocationFix() {
  const { appState, links, location } = useDevice();
  const services = useServices();
  const acquisitionRef = useRef(null);
  const [status, setStatus] = useState({ state: AcquisitionState.SEARCHING, fix: null });
  const isBlocked = BLOCKED_STATES.includes(status.state);

  useEffect(() => {
    const acquisition = services.startLocationAcquisition(setStatus);
    acquisitionRef.current = acquisition;
    return () => acquisition.stop();
  }, [services]);

  useEffect(() => {
    if (!isBlocked) return undefined;
    // The system's prompts and Settings both pause the app, so every remedy ends here.
    return appState.subscribe((isActive) => isActive && acquisitionRef.current.restart());
  }, [appState, isBlocked]);

  return {
    ...status,
    waitForFix: () => acquisitionRef.current.waitForFix(),
    requestPermission: () => location.requestPermission().catch(logError),
    requestEnable: () => location.requestEnable().catch(logError),
    openSettings: () => links.openSettings().catch(logError),
  };
}
