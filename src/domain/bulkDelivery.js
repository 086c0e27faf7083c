import { BulkRejection, TaskStatus, TaskType } from '../constants/enums';
import { MAX_BULK_TASK_COUNT } from '../constants/limits';
import { getBuildingKey } from './addresses';
import { toComparableText } from './text';

function isPendingDelivery(task) {
  return task.type === TaskType.DELIVERY && task.status === TaskStatus.PENDING;
}

/** Returns why `task` cannot join `selectedTasks`, or null when it can. */
export function getBulkRejection(selectedTasks, task) {
  if (!isPendingDelivery(task)) return BulkRejection.NOT_PENDING_DELIVERY;
  if (selectedTasks.some((selectedTask) => selectedTask.runSheetId !== task.runSheetId)) {
    return BulkRejection.OTHER_RUN_SHEET;
  }
  return selectedTasks.length >= MAX_BULK_TASK_COUNT ? BulkRejection.LIMIT_REACHED : null;
}

/** Returns `task`, then the tasks in its building that can be delivered together with it. */
export function findSameAddressTasks(task, tasks) {
  const buildingKey = getBuildingKey(task.address);
  if (!buildingKey || !isPendingDelivery(task)) return [task];

  const otherTasks = tasks.filter(
    (candidate) =>
      candidate.id !== task.id &&
      !getBulkRejection([task], candidate) &&
      getBuildingKey(candidate.address) === buildingKey,
  );
  return [task, ...otherTasks].slice(0, MAX_BULK_TASK_COUNT);
}

export function sharesConsigneeOrAddress(tasks) {
  const isShared = (getKey) => new Set(tasks.map(getKey)).size <= 1;
  return (
    isShared((task) => toComparableText(task.consigneeName)) ||
    isShared((task) => getBuildingKey(task.address))
  );
}
