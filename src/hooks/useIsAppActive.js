import { useSyncExternalStore } from 'react';

import { useDevice } from './useServices';

export function useIsAppActive() {
  const { appState } = useDevice();

  return useSyncExternalStore(appState.subscribe, appState.isActive);
}
