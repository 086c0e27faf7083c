/** Records a failure of background work, which has no caller to throw to and runs again later. */
export function logError(error) {
  console.warn(error);
}
