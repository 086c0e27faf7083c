import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, useEffect, useMemo, useState } from 'react';

import { AppEvent } from '../constants/enums';
import { getServices } from '../services';

export const AppContext = createContext(null);

// Queries read the phone's SQLite: they run offline, and change only when a service reports a write.
const QUERY_DEFAULTS = {
  queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
  mutations: { networkMode: 'always', gcTime: 0 },
};

/**
 * Waits for the running reads, which may predate the write, and then reads again. Cancelling them
 * would leave a screen unchanged for as long as a sync keeps writing.
 */
async function refreshQueries(queryClient) {
  await queryClient.refetchQueries({ fetchStatus: 'fetching' }, { cancelRefetch: false });
  await queryClient.invalidateQueries({}, { cancelRefetch: false });
}

export function AppProviders({ device, children }) {
  const value = useMemo(() => ({ device, services: getServices(device) }), [device]);
  const [queryClient] = useState(() => new QueryClient({ defaultOptions: QUERY_DEFAULTS }));
  const { services } = value;

  useEffect(() => services.startForegroundTriggers(), [services]);

  useEffect(
    () => services.events.subscribe(AppEvent.DATA_CHANGED, () => refreshQueries(queryClient)),
    [queryClient, services],
  );

  return (
    <AppContext value={value}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </AppContext>
  );
}
