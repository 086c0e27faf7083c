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

export function AppProviders({ device, children }) {
  const value = useMemo(() => ({ device, services: getServices(device) }), [device]);
  const [queryClient] = useState(() => new QueryClient({ defaultOptions: QUERY_DEFAULTS }));
  const { services } = value;

  useEffect(() => services.startForegroundTriggers(), [services]);

  useEffect(
    () =>
      services.events.subscribe(AppEvent.DATA_CHANGED, async () => {
        // A first read that is still running would otherwise be kept, though it predates the write.
        await queryClient.cancelQueries();
        await queryClient.invalidateQueries();
      }),
    [queryClient, services],
  );

  return (
    <AppContext value={value}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </AppContext>
  );
}
