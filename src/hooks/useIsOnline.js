import { useEffect, useState } from 'react';

import { useDevice } from './useServices';

/** For the sign-in screen. A signed-in agent's connection state is part of useSyncStatus. */
export function useIsOnline() {
  const { network } = useDevice();
  const [isOnline, setIsOnline] = useState(true);

  useEffect(() => {
    const readConnection = () => network.isConnected().then(setIsOnline);
    readConnection();
    return network.subscribe(readConnection);
  }, [network]);

  return isOnline;
}
