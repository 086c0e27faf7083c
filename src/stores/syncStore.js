import { createStore } from 'zustand/vanilla';

export function createSyncStore() {
  return createStore(() => ({
    isOnline: true,
    isSyncing: false,
    hasServerError: false,
    pendingCount: 0,
    rejectedCount: 0,
    lastSyncedAt: null,
    uploadingMediaId: null,
  }));
}
