import { applyDisplay, DISPLAYS } from '../../dev/screenshots/displays';
import { expect, test } from '../support/fixtures';
import { openForm, waitForAttempts, waitForMedia } from './pages/captureSteps';
import { getTaskRow, openDeliveries } from './pages/workdaySteps';

const TABLET_PORTRAIT = DISPLAYS['tablet-portrait'];
const TABLET_LANDSCAPE = DISPLAYS['tablet-landscape'];

function readSignatureImage({ page }) {
  return page.locator('[data-testid=signature-pad] canvas').evaluate((pad) => pad.toDataURL());
}

test('a tablet keeps the selected task through a rotation', async ({ app, hub, agent }) => {
  const [, task] = await hub.assignTasks(agent, [{}, {}]);
  await applyDisplay(app.page, TABLET_PORTRAIT);
  await app.signIn(agent);
  await openDeliveries(app);
  await getTaskRow(app, task).click();

  await applyDisplay(app.page, TABLET_LANDSCAPE);

  await expect(app.page.getByRole('heading', { name: task.awb })).toBeVisible();
});

for (const [deviceName, firstDisplay] of [
  ['tablet', TABLET_PORTRAIT],
  ['phone', DISPLAYS['phone-landscape']],
]) {
  test(`a ${deviceName} keeps a signed form through a rotation`, async ({ app, hub, agent }) => {
    const [task] = await hub.assignTasks(agent, [{}]);
    await applyDisplay(app.page, firstDisplay);
    await app.signIn(agent);
    await openForm(app, task.awb, 'Deliver');
    await app.drawSignature();
    await app.getField('Received by').fill('Anil Nair');
    const signatureImage = await readSignatureImage(app);

    await applyDisplay(app.page, { width: firstDisplay.height, height: firstDisplay.width });

    expect(await readSignatureImage(app)).toBe(signatureImage);
    await app.getButton('Save delivery').click();
    const { attempts } = await waitForAttempts(hub, task);
    expect(attempts[0].receiverName).toBe('Anil Nair');
    await waitForMedia(hub, attempts[0].signatureMediaId);
  });
}
