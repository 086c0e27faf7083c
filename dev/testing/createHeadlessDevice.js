import { randomUUID } from 'node:crypto';

import { createStore } from 'zustand/vanilla';

import { createHttpStandIn } from '../standIns/createHttpStandIn.js';
import { createSystemStandIns } from '../standIns/createSystemStandIns.js';
import { INITIAL_DEVICE_STATE } from '../standIns/deviceState.js';
import { createManualClock } from './device/createManualClock.js';
import { createMemoryDatabase } from './device/createMemoryDatabase.js';
import { createMemoryMedia } from './device/createMemoryMedia.js';
import { createProcessLifetime } from './device/createProcessLifetime.js';
import { nodeTransport } from './device/nodeTransport.js';

const SYNCHRONOUS_METHOD_NAMES = ['subscribe', 'watch', 'isActive', 'beep', 'pulse', 'openSocket'];

function createFlags(flagItems) {
  return {
    getItem: async (key) => flagItems.get(key) ?? null,
    async setItem(key, value) {
      if (typeof value !== 'string') throw new Error(`The value of key=${key} must be a string`);
      flagItems.set(key, value);
    },
  };
}

function startProcess(phone) {
  const { store, baseUrl, createComponents } = phone;
  const lifetime = createProcessLifetime();
  const time = createManualClock(phone.wallClock);
  const system = createSystemStandIns({ store, clock: time.clock });
  const media = createMemoryMedia(phone);
  const sqlite = createMemoryDatabase(phone);
  const transport = createHttpStandIn({ store, baseUrl, ...nodeTransport });
  const views = createComponents?.({ store, createImage: media.controls.createImage });

  const adapters = {
    ...system.adapters,
    http: transport.http,
    files: media.files,
    images: media.images,
    flags: createFlags(phone.flagItems),
    database: {
      open: async (name) => lifetime.guardAdapter('database', await sqlite.openDatabase(name)),
    },
  };

  function terminate() {
    lifetime.end();
    [time, system, transport, sqlite].forEach((part) => part.dispose());
  }

  return {
    ...Object.fromEntries(
      Object.entries(adapters).map(([name, adapter]) => [
        name,
        lifetime.guardAdapter(name, adapter, SYNCHRONOUS_METHOD_NAMES),
      ]),
    ),
    clock: time.clock,
    ids: { create: () => randomUUID() },
    components: views?.components,
    controls: {
      ...time.controls,
      ...system.controls,
      ...media.controls,
      ...transport.controls,
      ...views?.controls,
      /** `listener(adapterName)` runs before each asynchronous call, such as one SQL statement. */
      setCallListener: lifetime.setCallListener,
      /** Ends the process: sockets close, and no call on this device resolves any more. */
      terminate,
      /** Ends the process and returns a new device with the same storage, clock and settings. */
      restart() {
        terminate();
        return startProcess(phone);
      },
    },
  };
}

/** A phone in memory that needs neither React nor Jest. `now` is its start time in epoch ms. */
export function createHeadlessDevice({ baseUrl, now = Date.now(), createComponents } = {}) {
  return startProcess({
    baseUrl,
    createComponents,
    store: createStore(() => INITIAL_DEVICE_STATE),
    wallClock: { nowMs: now },
    databaseFiles: new Map(),
    documents: new Map(),
    temporaryImages: new Map(),
    flagItems: new Map(),
  });
}
