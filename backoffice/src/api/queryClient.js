import { MutationCache, QueryClient } from '@tanstack/vue-query';

const MAX_RETRY_COUNT = 1;
// Flags such as a stale ping change with time alone, so no event announces them.
const POLLING_INTERVAL_MS = 60 * 1000;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // The default mode pauses while the browser is offline, which would look like endless loading.
      networkMode: 'always',
      refetchInterval: POLLING_INTERVAL_MS,
      retry: (retryCount, error) => error.isTransient && retryCount < MAX_RETRY_COUNT,
    },
    mutations: { networkMode: 'always' },
  },
  mutationCache: new MutationCache({
    // A refused change also refreshes, because the usual cause is outdated data on the page.
    onSettled: () => {
      queryClient.invalidateQueries();
    },
  }),
});
