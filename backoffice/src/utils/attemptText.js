import { TASK_STATUSES, TASK_TYPES } from '../constants/presentation';

/** Returns the `label`, `tone` and `icon` of an attempt's outcome. */
export function describeOutcome({ outcome }, taskType) {
  const status = TASK_STATUSES[outcome];
  return outcome === 'DONE' ? { ...status, label: TASK_TYPES[taskType].doneLabel } : status;
}
