import axios from 'axios';
import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import { flags } from '../../src/device/flags';
import { ids } from '../../src/device/ids';
import { images } from '../../src/device/images';
import { createHttpStandIn } from '../standIns/createHttpStandIn';
import { createSystemStandIns } from '../standIns/createSystemStandIns';
import { INITIAL_DEVICE_STATE } from '../standIns/deviceState';
import { createBrowserFiles } from './device/createBrowserFiles';
import { createCameraViews } from './device/createCameraViews';
import { createFaultyDatabase } from './device/createFaultyDatabase';
import { createOffsetClock } from './device/createOffsetClock';
import { openDateDialog } from './device/openDateDialog';
import { SignaturePad } from './device/SignaturePad';
import { StopMap } from './device/StopMap';
import './preview.css';

const FIX_INTERVAL_MS = 5 * 1000;
const SKIPPED_FIX_INTERVAL_MS = 30 * 1000;
const MAX_SKIPPED_FIX_COUNT = 120;

const INITIAL_STATE = {
  ...INITIAL_DEVICE_STATE,
  clockOffsetMs: 0,
  cameraScene: 'document',
  databaseFault: null,
  mapFault: null,
};

const createPersistedStore = () =>
  createStore(
    persist(() => INITIAL_STATE, {
      name: 'doorstamp-preview',
      partialize: (state) => ({ ...state, isAppActive: true }),
    }),
  );

/** A phone in a browser tab. Its settings and storage survive a reload, which restarts the app. */
export function createPreviewDevice({ baseUrl }) {
  const store = createPersistedStore();
  const { clock, skipTime } = createOffsetClock(store);
  const system = createSystemStandIns({ store, clock });
  const cameras = createCameraViews(store);
  const transport = createHttpStandIn({
    store,
    baseUrl,
    sendRequest: axios.getAdapter('xhr'),
    createSocket: (url) => new WebSocket(url),
    dropSocket: (socket) => socket.close(),
  });

  async function reportPosition() {
    if (store.getState().position) await system.controls.emitFix();
  }
  setInterval(reportPosition, FIX_INTERVAL_MS);

  function FaultyStopMap(props) {
    if (store.getState().mapFault === 'CRASHING') throw new Error('mapFault=CRASHING');
    return <StopMap {...props} />;
  }

  const device = {
    ...system.adapters,
    http: transport.http,
    clock,
    ids,
    database: createFaultyDatabase(store),
    flags,
    images,
    files: createBrowserFiles(store),
    datePicker: {
      open: (options) =>
        store.getState().nextDate
          ? system.adapters.datePicker.open(options)
          : openDateDialog(options),
    },
    maps: {
      get isConfigured() {
        return store.getState().mapFault !== 'NO_KEY';
      },
    },
    components: { ...cameras.components, SignaturePad, StopMap: FaultyStopMap },
  };

  const controls = {
    ...system.controls,
    ...transport.controls,
    ...cameras.controls,
    subscribe: store.subscribe,
    /** Moves the phone to `{lat, lng, accuracyM, isMock}`. `null` simulates no signal. */
    async setPosition(position) {
      system.controls.setAutomaticFix(position && { ...store.getState().position, ...position });
      await reportPosition();
    },
    /** Skips time, with the timers and the position fixes that the period would have had. */
    async advanceClock(durationMs) {
      const stepCount = Math.min(
        Math.ceil(durationMs / SKIPPED_FIX_INTERVAL_MS),
        MAX_SKIPPED_FIX_COUNT,
      );
      for (let index = 0; index < stepCount; index += 1) {
        skipTime(Math.ceil(durationMs / stepCount));
        await reportPosition();
      }
    },
    setDatabaseFault: (databaseFault) => store.setState({ databaseFault }),
    /** `mapFault` is null, NO_KEY or CRASHING. It applies when the map next opens. */
    setMapFault: (mapFault) => store.setState({ mapFault }),
    resetClock: () => store.setState({ clockOffsetMs: 0 }),
  };

  return { device, controls };
}
