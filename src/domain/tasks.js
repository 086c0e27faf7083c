import { PaymentMode, TaskStatus, TaskType } from '../constants/enums';

const SHORT_ADDRESS_PART_COUNT = 3;

export function isOpenTask(task) {
  return task.status === TaskStatus.PENDING || task.status === TaskStatus.PENDING_VERIFY;
}

export function isPickup(task) {
  return task.type !== TaskType.DELIVERY;
}

export function hasCoordinates(task) {
  return Number.isFinite(task.lat) && Number.isFinite(task.lng);
}

export function getCashDueMinor(tasks) {
  return tasks
    .filter((task) => task.paymentMode === PaymentMode.COD)
    .reduce((totalMinor, task) => totalMinor + task.codAmountMinor, 0);
}

export function countTasks(tasks) {
  const countStatus = (status) => tasks.filter((task) => task.status === status).length;
  return {
    assigned: tasks.length,
    done: countStatus(TaskStatus.DONE),
    failed: countStatus(TaskStatus.FAILED),
    pending: tasks.filter(isOpenTask).length,
  };
}

/** Returns a search that keeps the tasks whose AWB, consignee or address holds every word of a query. */
export function createTaskSearch(tasks) {
  const searchTexts = tasks.map((task) =>
    `${task.awb} ${task.consigneeName} ${task.address}`.toLowerCase(),
  );
  return (query) => {
    const words = query.toLowerCase().split(/\s+/).filter(Boolean);
    return tasks.filter((_task, index) => words.every((word) => searchTexts[index].includes(word)));
  };
}

export function getShortAddress(address) {
  return address
    .split(/[,\n]/)
    .map((part) => part.trim())
    .filter(Boolean)
    .slice(0, SHORT_ADDRESS_PART_COUNT)
    .join(', ');
}

/** Returns a `geo:` link to the task, or null when it has neither coordinates nor an address. */
export function getNavigationUrl(task) {
  if (hasCoordinates(task)) return `geo:${task.lat},${task.lng}?q=${task.lat},${task.lng}`;
  return task.address ? `geo:0,0?q=${encodeURIComponent(task.address)}` : null;
}
