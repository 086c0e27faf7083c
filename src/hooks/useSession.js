import { useStore } from 'zustand';

import { useServices } from './useServices';

export function useSession() {
  return useStore(useServices().sessionStore);
}
