import { Mutex } from 'async-mutex';

import { Permission, SessionStatus } from '../../constants/enums';
import { isRecentFix, MAX_FIX_AGE_MS, selectBestFix } from '../../domain/geo';
import { findTrackingProblem } from '../../domain/trackingProblem';
import { logError } from '../../utils/logError';
import { createLocationSourceSwitch, LocationSource } from './locationSources';

const DUTY_FLAG = 'isOnDuty';
const INTRODUCTION_FLAG = 'hasSeenIntroduction';

/** Keeps location tracking in step with the session, the duty switch and the permissions. */
export function createTrackingService({ device, store, sessionStore }) {
  const { clock, flags, location } = device;
  const mutex = new Mutex();
  const switchLocationSource = createLocationSourceSwitch(device, handleWatcherFix);
  let lastFixAt = clock.now();
  let wasLocationEnabled = true;

  async function loadFlags() {
    store.setState({
      isOnDuty: (await flags.getItem(DUTY_FLAG)) !== 'false',
      hasSeenIntroduction: (await flags.getItem(INTRODUCTION_FLAG)) === 'true',
    });
  }

  function selectSource(locationStatus) {
    const { isOnDuty, hasSeenIntroduction } = store.getState();
    const isAllowed = hasSeenIntroduction && locationStatus.permission === Permission.GRANTED;
    if (!sessionStore.getState().agent || !isOnDuty || !isAllowed) return LocationSource.NONE;
    if (locationStatus.hasBackgroundPermission) return LocationSource.SERVICE;
    return device.appState.isActive() ? LocationSource.WATCHER : LocationSource.NONE;
  }

  async function shouldReceiveBackgroundFixes() {
    return selectSource(await location.getStatus()) === LocationSource.SERVICE;
  }

  async function publishStatus(locationStatus) {
    const now = clock.now();
    const { isOnDuty, position } = store.getState();
    const lastPingFix = await sessionStore.getState().agent?.pings.getLastPingFix();
    store.setState({
      ...(await device.battery.read()),
      lastPingAt: lastPingFix?.timestamp ?? null,
      position: isRecentFix(position, now)
        ? position
        : await location.getLastKnownFix(MAX_FIX_AGE_MS),
      problem: isOnDuty ? findTrackingProblem(locationStatus, now - lastFixAt) : null,
    });
  }

  /** Starts, restarts or stops tracking. It leaves a running service alone while the session is unknown. */
  function refresh() {
    return mutex.runExclusive(async () => {
      const { status } = sessionStore.getState();
      if (status !== SessionStatus.SIGNED_IN && status !== SessionStatus.SIGNED_OUT) return;

      const locationStatus = await location.getStatus();
      const source = selectSource(locationStatus);
      await switchLocationSource(source);
      if (source === LocationSource.NONE || !wasLocationEnabled) lastFixAt = clock.now();
      wasLocationEnabled = locationStatus.isEnabled;
      await publishStatus(locationStatus);
    });
  }

  /** Updates Home's indicators. The quick settings switch location without pausing the app. */
  async function pollStatus() {
    const locationStatus = await location.getStatus();
    if (locationStatus.isEnabled === wasLocationEnabled) await publishStatus(locationStatus);
    else await refresh();
  }

  /** Resolves with the number of pings that `fixes` added to the queue. */
  async function recordFixes(fixes) {
    const { agent } = sessionStore.getState();
    if (!agent || !store.getState().isOnDuty) return 0;

    const pingCount = await agent.pings.recordFixes(fixes);
    const position = selectBestFix(fixes, clock.now());
    if (position) {
      lastFixAt = clock.now();
      store.setState({ position });
    }
    if (pingCount > 0) await publishStatus(await location.getStatus());
    return pingCount;
  }

  async function handleWatcherFix(fix) {
    const pingCount = await recordFixes([fix]).catch(logError);
    if (pingCount > 0) await sessionStore.getState().agent?.sync.requestSync();
  }

  async function setOnDuty(isOnDuty) {
    await flags.setItem(DUTY_FLAG, String(isOnDuty));
    store.setState({ isOnDuty });
    lastFixAt = clock.now();
    await refresh();
  }

  async function completeIntroduction() {
    await flags.setItem(INTRODUCTION_FLAG, 'true');
    store.setState({ hasSeenIntroduction: true });
    lastFixAt = clock.now();
    await refresh();
  }

  /** Duty starts at every sign-in, so a session's end resets the switch. */
  async function handleSessionChange() {
    lastFixAt = clock.now();
    await refresh();
    if (!sessionStore.getState().agent && !store.getState().isOnDuty) await setOnDuty(true);
  }

  return {
    loadFlags,
    refresh,
    pollStatus,
    shouldReceiveBackgroundFixes,
    recordFixes,
    setOnDuty,
    completeIntroduction,
    handleSessionChange,
  };
}
