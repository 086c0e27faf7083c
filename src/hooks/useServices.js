import { use } from 'react';
import { useStore } from 'zustand';

import { AppContext } from '../context/AppContext';

export function useDevice() {
  return use(AppContext).device;
}

export function useServices() {
  return use(AppContext).services;
}

/** Returns the signed-in agent's services. Only screens of a signed-in agent call it. */
export function useAgent() {
  return useStore(useServices().sessionStore, (state) => state.agent);
}
