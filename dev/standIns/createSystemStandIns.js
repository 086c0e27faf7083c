import { createEmitter } from './createEmitter.js';
import { createLocationStandIn } from './createLocationStandIn.js';
import { createPrompt } from './createPrompt.js';
import { createSecureStoreStandIn } from './createSecureStoreStandIn.js';

const PULSE_KINDS = ['success', 'warning', 'error'];

/** The capabilities that the test device and the browser preview simulate alike, on `store`. */
export function createSystemStandIns({ store, clock }) {
  const { getState, setState } = store;
  const showPrompt = createPrompt(store);
  const { location, controls: locationControls } = createLocationStandIn({
    store,
    clock,
    showPrompt,
  });

  const networkChanges = createEmitter();
  const appStateChanges = createEmitter();
  const dispose = store.subscribe(({ isOnline, isAppActive }, previous) => {
    if (isOnline !== previous.isOnline) networkChanges.emit({ isConnected: isOnline });
    if (isAppActive !== previous.isAppActive) appStateChanges.emit(isAppActive);
  });

  const createSetter = (key) => (value) => setState({ [key]: value });
  const increment = (key) => setState({ [key]: getState()[key] + 1 });
  const append = (key, value) => setState({ [key]: [...getState()[key], value] });

  async function requestPermission(key) {
    if (getState()[key] === 'UNDETERMINED') await showPrompt(createSetter(key));
    return getState()[key];
  }

  const adapters = {
    location,
    secureStore: createSecureStoreStandIn(store),
    network: { isConnected: async () => getState().isOnline, subscribe: networkChanges.subscribe },
    appState: { isActive: () => getState().isAppActive, subscribe: appStateChanges.subscribe },
    battery: { read: async () => getState().battery },
    notifications: {
      requestPermission: async () => void (await requestPermission('notificationPermission')),
      showTracking: async () =>
        setState({ isTrackingNotificationShown: getState().notificationPermission === 'GRANTED' }),
      hideTracking: async () => setState({ isTrackingNotificationShown: false }),
    },
    backgroundSync: {
      register: async () => setState({ isBackgroundSyncRegistered: true }),
      unregister: async () => setState({ isBackgroundSyncRegistered: false }),
    },
    camera: {
      getPermission: async () => getState().cameraPermission,
      requestPermission: () => requestPermission('cameraPermission'),
    },
    feedback: {
      beep: () => increment('beepCount'),
      pulse: (kind) => PULSE_KINDS.includes(kind) && append('pulses', kind),
    },
    links: {
      async openUrl(url) {
        if (!getState().hasUrlHandler) throw new Error(`No activity handles url=${url}`);
        append('openedUrls', url);
      },
      openSettings: async () => increment('openedSettingsCount'),
    },
    datePicker: {
      async open({ minimumDate, maximumDate }) {
        const date = getState().nextDate;
        setState({ nextDate: null });
        if (date && (date < minimumDate || date > maximumDate)) {
          throw new Error(`The dialog offers ${minimumDate} to ${maximumDate}, not date=${date}`);
        }
        return date;
      },
    },
    splash: { hide: async () => {} },
    maps: { isConfigured: true },
  };

  const controls = {
    ...locationControls,
    getState,
    setOnline: createSetter('isOnline'),
    setAppActive: createSetter('isAppActive'),
    setDiskFull: createSetter('isDiskFull'),
    setCameraPermission: createSetter('cameraPermission'),
    setCameraAvailable: createSetter('isCameraAvailable'),
    setNotificationPermission: createSetter('notificationPermission'),
    setPromptAnswer: createSetter('promptAnswer'),
    setNextDate: createSetter('nextDate'),
    setUrlHandlerAvailable: createSetter('hasUrlHandler'),
    setBattery: (changes) => setState({ battery: { ...getState().battery, ...changes } }),
  };

  return { adapters, controls, dispose };
}
