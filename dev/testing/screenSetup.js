// Steps for the `prepare` option of renderApp. They run on the services, not on the screens.

const API_REJECTION = { status: 422, body: { code: 'INVALID_REQUEST', detail: 'Refused' } };

export function goOffline({ device }) {
  device.controls.setOnline(false);
}

export function deliverFirstTask({ deliver, tasks: [task] }) {
  return deliver(task, { codCollectedMinor: Number(task.codAmount) * 100 || null });
}

export function deliverFirstTaskOffline(environment) {
  goOffline(environment);
  return deliverFirstTask(environment);
}

/** Returns a step that delivers the first task while the server answers with `fault`. */
export function deliverFirstTaskWithFault(fault) {
  return (environment) => {
    environment.server.failNext(fault);
    return deliverFirstTask(environment);
  };
}

export const rejectFirstTask = deliverFirstTaskWithFault({ path: '/attempts', ...API_REJECTION });
