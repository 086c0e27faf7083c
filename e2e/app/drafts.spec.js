import { expect, test } from '../support/fixtures';
import { addFailurePhoto, openForm, waitForAttempts, waitForMedia } from './pages/captureSteps';

async function fillDelivery(app, task) {
  await openForm(app, task.awb, 'Deliver');
  await app.drawSignature();
  await app.getField('Received by').fill('Anil Nair');
}

async function expectSavedDelivery(app, hub, task) {
  await app.getButton('Save delivery').click();
  const { attempts } = await waitForAttempts(hub, task);
  expect(attempts[0].receiverName).toBe('Anil Nair');
  await waitForMedia(hub, attempts[0].signatureMediaId);
}

test('a draft that was kept offline resumes after a restart', async ({ app, hub, agent }) => {
  const [task] = await hub.assignTasks(agent, [{}]);
  await app.signIn(agent);
  await app.setOnline(false);
  await fillDelivery(app, task);
  await app.getButton('Back').click();
  await app.getButton('Keep draft and leave').click();
  await expect(app.getButton('Deliver')).toBeVisible();

  await app.restart();
  await app.getButton('Resume').click();
  await app.setOnline(true);

  await expectSavedDelivery(app, hub, task);
  await expect(app.getButton('Resume')).toBeHidden();
});

test('an autosaved photo survives a restart', async ({ app, hub, agent }) => {
  const [task] = await hub.assignTasks(agent, [{}]);
  await app.signIn(agent);
  await openForm(app, task.awb, 'Failed');
  await addFailurePhoto(app, 1);
  // Home stays mounted under the form, and shows its banner once the draft is stored.
  await expect(app.page.getByText(/^Unfinished proof/)).toBeAttached();

  await app.restart();
  await app.getButton('Resume').click();
  await app.getField('Reason').selectOption({ label: 'Premises closed' });
  await app.getButton('Save failed attempt').click();

  const { attempts } = await waitForAttempts(hub, task);
  await waitForMedia(hub, attempts[0].photoMediaIds[0]);
});
