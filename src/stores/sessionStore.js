import { createStore } from 'zustand/vanilla';

import { SessionStatus } from '../constants/enums';

export function createSessionStore() {
  return createStore(() => ({
    status: SessionStatus.LOADING,
    user: null,
    /** The signed-in agent's services. */
    agent: null,
    endReason: null,
    lastIdentifier: '',
    remainingMs: 0,
    isExpiringSoon: false,
  }));
}
