import { SECOND_MS } from '../constants/durations';
import { AcquisitionState, Permission } from '../constants/enums';
import { LocationPermissionError } from '../domain/errors';
import { isAccurateFix, MAX_FIX_AGE_MS, selectBestFix } from '../domain/geo';
import { logError } from '../utils/logError';

const FIX_TIMEOUT_MS = 15 * SECOND_MS;
const WATCH_INTERVAL_MS = SECOND_MS;

/**
 * Looks for the position of an attempt from the moment its form opens, so that Save rarely waits.
 * `onChange` receives `{state, fix, canRequestPermission}`.
 */
export function startLocationAcquisition({ clock, location }, onChange) {
  let search;

  function getState({ status, liveFix, hasTimedOut }, fix) {
    if (status.permission !== Permission.GRANTED) return AcquisitionState.PERMISSION_DENIED;
    if (isAccurateFix(liveFix)) return AcquisitionState.READY;
    if (!status.isEnabled) return AcquisitionState.LOCATION_OFF;
    if (!hasTimedOut) return AcquisitionState.SEARCHING;
    return fix ? AcquisitionState.INACCURATE : AcquisitionState.NO_FIX;
  }

  /** The cached fix can be from the previous stop, so it serves only when no live one arrives. */
  function getFix() {
    const now = clock.now();
    return selectBestFix([search.liveFix], now) ?? selectBestFix([search.cachedFix], now);
  }

  function update(updatedSearch, changes) {
    if (updatedSearch.isStopped) return;
    Object.assign(search, changes);
    const fix = getFix();
    const state = getState(search, fix);
    onChange({
      state,
      fix,
      canRequestPermission: search.status.permission === Permission.UNDETERMINED,
    });
    if (state !== AcquisitionState.SEARCHING) search.settle();
  }

  async function runSearch(newSearch) {
    const status = await location.getStatus();
    const isGranted = status.permission === Permission.GRANTED;
    const cachedFix = isGranted ? await location.getLastKnownFix(MAX_FIX_AGE_MS) : null;
    update(newSearch, { status, cachedFix });
    if (newSearch.isStopped || !isGranted) return;

    newSearch.cleanups.push(
      clock.schedule(() => update(newSearch, { hasTimedOut: true }), FIX_TIMEOUT_MS),
      location.watch({ intervalMs: WATCH_INTERVAL_MS }, (fix) =>
        update(newSearch, { liveFix: selectBestFix([fix, newSearch.liveFix], clock.now()) }),
      ),
    );
  }

  function stop() {
    search.isStopped = true;
    search.cleanups.splice(0).forEach((cleanUp) => cleanUp());
    search.settle();
  }

  function start() {
    const newSearch = { liveFix: search?.liveFix ?? null, cachedFix: null, cleanups: [] };
    newSearch.settlement = new Promise((resolve) => {
      newSearch.settle = resolve;
    });
    search = newSearch;
    runSearch(newSearch).catch((error) => {
      logError(error);
      newSearch.settle();
    });
  }

  async function waitForFix() {
    const awaitedSearch = search;
    await awaitedSearch.settlement;
    if (search !== awaitedSearch) return waitForFix();

    const { permission } = await location.getStatus();
    if (permission !== Permission.GRANTED) {
      throw new LocationPermissionError(`Location is not granted: permission=${permission}`);
    }
    return getFix();
  }

  start();
  return {
    waitForFix,
    stop,
    restart() {
      stop();
      start();
    },
  };
}
