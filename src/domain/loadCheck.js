import { isOpenTask, isPickup } from './tasks';

/** Compares the parcels that must leave the hub, the open deliveries, with what was scanned. */
export function getLoadCheck(tasks, scannedUnexpectedAwbs) {
  const expectedTasks = tasks.filter((task) => isOpenTask(task) && !isPickup(task));
  const expectedAwbs = new Set(expectedTasks.map((task) => task.awb));
  return {
    expectedTasks,
    loadedTasks: expectedTasks.filter((task) => task.isLoaded),
    missingTasks: expectedTasks.filter((task) => !task.isLoaded),
    // A parcel can be assigned, or added to a self-DRS, after it was scanned.
    unexpectedAwbs: scannedUnexpectedAwbs.filter((awb) => !expectedAwbs.has(awb)),
  };
}
