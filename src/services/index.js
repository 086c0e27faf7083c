import { createAuthApi } from '../api/authApi';
import { createHttpClient } from '../api/httpClient';
import { openDatabase } from '../db/database';
import { createSessionStore } from '../stores/sessionStore';
import { createTrackingStore } from '../stores/trackingStore';
import { createEventEmitter } from '../utils/createEventEmitter';
import { logError } from '../utils/logError';
import { createAgentServices } from './agentServices';
import { createBackgroundHandlers } from './backgroundHandlers';
import { startForegroundTriggers } from './foregroundTriggers';
import { startLocationAcquisition } from './locationAcquisition';
import { createSessionService } from './session/sessionService';
import { createTrackingService } from './tracking/trackingService';

const servicesByDevice = new WeakMap();

function createServices(device) {
  const events = createEventEmitter();
  const sendRequest = createHttpClient(device);
  const sessionStore = createSessionStore();
  const trackingStore = createTrackingStore();
  const tracking = createTrackingService({ device, store: trackingStore, sessionStore });
  // expo-sqlite breaks when one file is opened twice in a runtime, so connections outlive sessions.
  const databaseByUserId = new Map();

  async function openAgent(user, credentials) {
    if (!databaseByUserId.has(user.id)) {
      databaseByUserId.set(user.id, await openDatabase(device, `agent-${user.id}.db`));
    }
    await tracking.loadFlags();
    const database = databaseByUserId.get(user.id);
    return createAgentServices({ device, events, sendRequest, database, user, credentials });
  }

  async function handleSessionChange() {
    const { backgroundSync } = device;
    await tracking.handleSessionChange().catch(logError);
    const isSignedIn = sessionStore.getState().agent !== null;
    await (isSignedIn ? backgroundSync.register() : backgroundSync.unregister()).catch(logError);
  }

  const session = createSessionService({
    device,
    store: sessionStore,
    authApi: createAuthApi(sendRequest),
    openAgent,
    onChange: handleSessionChange,
  });

  return {
    events,
    session,
    sessionStore,
    tracking,
    trackingStore,
    background: createBackgroundHandlers({ device, session, tracking }),
    startForegroundTriggers: () =>
      startForegroundTriggers({ device, session, sessionStore, tracking }),
    startLocationAcquisition: (onChange) => startLocationAcquisition(device, onChange),
  };
}

/** The interface and the background tasks share one instance, and with it one sync and one connection. */
export function getServices(device) {
  if (!servicesByDevice.has(device)) servicesByDevice.set(device, createServices(device));
  return servicesByDevice.get(device);
}
