import { createSharedComposable, useIntervalFn } from '@vueuse/core';
import { computed, ref } from 'vue';

import { useSessionStore } from '../stores/session';
import { createFormatter } from '../utils/formatter';

const CLOCK_INTERVAL_MS = 15 * 1000;

/** The hub's formatter, in which `today` and `formatAge` follow the clock. */
export const useFormatter = createSharedComposable(() => {
  const formatter = createFormatter(useSessionStore().user.hub);
  const now = ref(new Date());
  useIntervalFn(() => (now.value = new Date()), CLOCK_INTERVAL_MS);

  return {
    ...formatter,
    today: computed(() => formatter.getToday(now.value)),
    formatAge: (timestamp) => formatter.formatAge(timestamp, now.value),
  };
});
