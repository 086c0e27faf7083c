import { createEmitter } from './createEmitter.js';
import { DEFAULT_POSITION } from './deviceState.js';

export function createLocationStandIn({ store, clock, showPrompt }) {
  const watchers = createEmitter();
  let handleBackgroundFixes = null;

  const getStatus = () => store.getState().locationStatus;
  const isGranted = () => getStatus().permission === 'GRANTED';
  const canLocate = () => isGranted() && getStatus().isEnabled;
  const setLocationStatus = (changes) =>
    store.setState({ locationStatus: { ...getStatus(), ...changes } });

  function recordFix(overrides) {
    const { position } = store.getState();
    const fix = { ...DEFAULT_POSITION, ...position, timestamp: clock.now(), ...overrides };
    store.setState({ lastKnownFix: fix });
    return fix;
  }

  const location = {
    getStatus: async () => ({
      ...getStatus(),
      isPrecise: isGranted() && getStatus().isPrecise,
      hasBackgroundPermission: isGranted() && getStatus().hasBackgroundPermission,
    }),
    async requestPermission() {
      if (getStatus().permission === 'UNDETERMINED') {
        await showPrompt((permission) => setLocationStatus({ permission }));
      } else if (isGranted() && !getStatus().isPrecise) {
        await showPrompt((answer) => setLocationStatus({ isPrecise: answer === 'GRANTED' }));
      }
    },
    async requestBackgroundPermission() {
      if (!isGranted() || getStatus().hasBackgroundPermission) return;
      await showPrompt((answer) =>
        setLocationStatus({ hasBackgroundPermission: answer === 'GRANTED' }),
      );
    },
    async requestEnable() {
      if (getStatus().isEnabled) return;
      await showPrompt((answer) => setLocationStatus({ isEnabled: answer === 'GRANTED' }));
    },
    async getLastKnownFix(maxAgeMs) {
      const fix = store.getState().lastKnownFix;
      return canLocate() && fix && clock.now() - fix.timestamp <= maxAgeMs ? fix : null;
    },
    watch(options, onFix) {
      // The native call fails without permission, and a later grant does not revive it.
      if (!isGranted()) return () => {};

      let isWatching = true;
      const unsubscribe = watchers.subscribe(onFix);
      Promise.resolve().then(() => {
        const { position, isAppActive } = store.getState();
        if (isWatching && position && isAppActive && canLocate()) onFix(recordFix());
      });
      return () => {
        isWatching = false;
        unsubscribe();
      };
    },
    async startBackgroundUpdates({ title, body }) {
      if (!title || !body) throw new Error('The location service needs a title and a body');
      if (!isGranted()) throw new Error('The location service needs the location permission');
      if (!store.getState().isAppActive) {
        throw new Error('The location service cannot start while the app is in the background');
      }
      store.setState({ isBackgroundTracking: true });
    },
    stopBackgroundUpdates: async () => store.setState({ isBackgroundTracking: false }),
  };

  const controls = {
    setLocationStatus,
    /** Sets the fix that a new watcher receives at once. `null` simulates a phone with no signal. */
    setAutomaticFix: (position) =>
      store.setState({ position: position && { ...DEFAULT_POSITION, ...position } }),
    setBackgroundHandler(handler) {
      handleBackgroundFixes = handler;
    },
    /** Delivers a fix to the watchers (foreground only) and to the running location service. */
    async emitFix(overrides) {
      if (!canLocate()) return;
      const fix = recordFix(overrides);
      if (store.getState().isAppActive) watchers.emit(fix);
      if (store.getState().isBackgroundTracking) await handleBackgroundFixes?.([fix]);
    },
    isWatchingLocation: watchers.hasListeners,
  };

  return { location, controls };
}
