import { expect, test } from '../../support/fixtures';

/** Opens a task's form from Home by scanning its label. `buttonName` is on the task detail. */
export async function openForm(app, awb, buttonName) {
  await app.getButton('Scan').click();
  await app.scan(awb);
  await app.getButton(buttonName).click();
}

export async function deliverParcel(app, awb, receiverName = 'Meera Nair') {
  await openForm(app, awb, 'Deliver');
  await app.getField('Received by').fill(receiverName);
  await app.drawSignature();
  await app.getButton('Save delivery').click();
}

export async function addFailurePhoto(app, photoNumber) {
  await app.callControl('setCameraScene', 'door');
  await app.getButton('Add photo').click();
  await app.getButton('Take photo').click();
  await expect(app.getButton(`Remove photo ${photoNumber}`)).toBeVisible();
}

/** On Home: shows that `pendingCount` actions wait while offline, then waits until they are sent. */
export async function finishSync(app, { isOnline, pendingCount = 1 }) {
  if (!isOnline) {
    await expect(app.getText(`${pendingCount} pending`)).toBeVisible();
    await app.setOnline(true);
  }
  await expect(app.getText('Synced')).toBeVisible();
}

/** Resolves with the server's record of `task` once it has `attemptCount` attempts. */
export async function waitForAttempts(hub, task, attemptCount = 1) {
  await expect.poll(async () => (await hub.getTask(task)).attempts).toHaveLength(attemptCount);
  return hub.getTask(task);
}

export async function waitForMedia(hub, mediaId) {
  await expect.poll(() => hub.readMedia(mediaId)).not.toBeNull();
  return hub.readMedia(mediaId);
}

/** Calls `defineTests(isOnline)` once for each state of the network. */
export function describeOnlineAndOffline(defineTests) {
  test.describe('online', () => defineTests(true));
  test.describe('offline', () => defineTests(false));
}
