import { Box } from '@element-plus/icons-vue';

import { TASK_STATUSES } from '../constants/presentation';
import { useFormatter } from './useFormatter';

/** Returns a function that builds the summary card of each of a day's or a sheet's counters. */
export function useCounterCards() {
  const { formatNumber } = useFormatter();

  return (counters) => {
    const buildCard = (status, count) => ({
      ...TASK_STATUSES[status],
      value: formatNumber(count),
      hint: `${counters.assigned && Math.round((100 * count) / counters.assigned)}% of assigned`,
    });
    return {
      assigned: { label: 'Assigned', icon: Box, value: formatNumber(counters.assigned) },
      done: buildCard('DONE', counters.done),
      failed: buildCard('FAILED', counters.failed),
      pending: buildCard('PENDING', counters.pending),
    };
  };
}
