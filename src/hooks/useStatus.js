import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useAgent, useServices } from './useServices';

const selectState = (state) => state;

/** `selector` narrows the status, so that a screen renders only when its part changes. */
export function useSyncStatus(selector = selectState) {
  return useStore(useAgent().syncStore, useShallow(selector));
}

export function useTrackingStatus(selector = selectState) {
  return useStore(useServices().trackingStore, useShallow(selector));
}
