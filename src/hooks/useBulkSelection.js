import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { MAX_BULK_TASK_COUNT } from '../constants/limits';
import { findSameAddressTasks, getBulkRejection } from '../domain/bulkDelivery';
import { showInfoToast } from '../utils/toast';
import { useDevice } from './useServices';

const REJECTION_MESSAGES = {
  NOT_PENDING_DELIVERY: 'Only pending deliveries can be delivered together.',
  OTHER_RUN_SHEET: 'This parcel is on another run sheet. Deliver it separately.',
  LIMIT_REACHED: `You can deliver up to ${MAX_BULK_TASK_COUNT} parcels at once.`,
};

/** Multi-select over `tasks`. A task that is finished or withdrawn leaves the selection. */
export function useBulkSelection(tasks) {
  const { feedback } = useDevice();
  const [selectedIds, setSelectedIds] = useState([]);
  const selectedTasks = selectedIds
    .map((taskId) => tasks.find((task) => task.id === taskId))
    .filter((task) => task && !getBulkRejection([], task));
  const isActive = selectedTasks.length > 0;
  const select = (nextTasks) => setSelectedIds(nextTasks.map((task) => task.id));
  const clear = () => select([]);

  usePreventRemove(isActive, clear);

  function toggle(task) {
    if (selectedTasks.includes(task)) {
      select(selectedTasks.filter((selectedTask) => selectedTask !== task));
      return;
    }
    const rejection = getBulkRejection(selectedTasks, task);
    if (rejection) {
      feedback.pulse('warning');
      showInfoToast(REJECTION_MESSAGES[rejection]);
    } else {
      select([...selectedTasks, task]);
    }
  }

  function selectSameAddress() {
    const nextTasks = [...selectedTasks];
    for (const task of selectedTasks.flatMap((selected) => findSameAddressTasks(selected, tasks))) {
      if (!nextTasks.includes(task) && !getBulkRejection(nextTasks, task)) {
        nextTasks.push(task);
      }
    }
    if (nextTasks.length === MAX_BULK_TASK_COUNT) {
      showInfoToast(REJECTION_MESSAGES.LIMIT_REACHED);
    } else if (nextTasks.length === selectedTasks.length) {
      showInfoToast('No other parcels for this address.');
    }
    select(nextTasks);
  }

  return { tasks: selectedTasks, isActive, toggle, selectSameAddress, clear };
}
