import { expect } from '../../support/fixtures';

const LONG_PRESS_MS = 800;

export const getTaskRow = (app, task) => app.getButton(new RegExp(`, ${task.awb}, `));
export const getSyncBadge = (app, text) => app.getButton(`Sync queue, ${text}`);

export function openDeliveries(app) {
  return app.getButton(/^Deliveries,/).click();
}

export function openTab(app, label) {
  return app.page.getByRole('tab', { name: label }).click();
}

export function holdTaskRow(app, task) {
  return getTaskRow(app, task).click({ delay: LONG_PRESS_MS });
}

/** On the task detail of a prepaid delivery: signs and saves. */
export async function deliverOpenTask(app) {
  await app.getButton('Deliver').click();
  await app.drawSignature();
  await app.getButton('Save delivery').click();
}

export async function deliverNextStop(app) {
  await app.getButton(/^Next stop,/).click();
  await deliverOpenTask(app);
}

export async function reconnect(app) {
  await app.setOnline(true);
  await expect(getSyncBadge(app, 'Synced')).toBeVisible();
}

/** Waits until the list shows the rows of `tasks` from top to bottom. */
export async function expectRowOrder(app, tasks) {
  await expect(async () => {
    const boxes = await Promise.all(tasks.map((task) => getTaskRow(app, task).boundingBox()));
    const offsets = boxes.map((box) => box.y);
    expect(offsets).toEqual(offsets.toSorted((first, second) => first - second));
  }).toPass();
}

/** Assigns `partialTasks`, signs in and goes offline on Home. Resolves with the tasks. */
export async function startDayOffline({ app, hub, agent }, partialTasks) {
  const tasks = await hub.assignTasks(agent, partialTasks);
  await app.signIn(agent);
  await app.setOnline(false);
  return tasks;
}
