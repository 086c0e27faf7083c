import { useQueryClient } from '@tanstack/vue-query';
import { useWebSocket } from '@vueuse/core';
import { ref } from 'vue';

import { MONITORING_KEY } from '../api/queries';
import { useSessionStore } from '../stores/session';
import { createBatcher } from '../utils/createBatcher';

const MIN_REFRESH_INTERVAL_MS = 700;
const MAX_RECONNECT_DELAY_MS = 15 * 1000;

/** Refreshes the queries on screen whenever the server reports a change. */
export function useLiveUpdates() {
  const queryClient = useQueryClient();
  const session = useSessionStore();
  const isLive = ref(false);

  const refreshQueries = createBatcher((eventTypes) => {
    const hasOnlyPings = eventTypes.every((type) => type === 'PINGS_RECEIVED');
    return queryClient.invalidateQueries({ queryKey: hasOnlyPings ? [MONITORING_KEY] : [] });
  }, MIN_REFRESH_INTERVAL_MS);

  useWebSocket(`${location.origin.replace(/^http/, 'ws')}/events`, {
    autoReconnect: {
      delay: (retryCount) => Math.min(500 * 2 ** retryCount, MAX_RECONNECT_DELAY_MS),
    },
    onConnected: (socket) => socket.send(JSON.stringify({ token: session.token })),
    onMessage(_socket, message) {
      isLive.value = true;
      // READY refreshes too: events are not replayed after a reconnection.
      refreshQueries(JSON.parse(message.data).type);
    },
    onDisconnected() {
      // If the token was revoked, the 401 of this refresh expires the session.
      if (isLive.value && session.token) refreshQueries('DISCONNECTED');
      isLive.value = false;
    },
  });

  return { isLive };
}
