import { expect, test } from '../support/fixtures';
import { getTaskRow, holdTaskRow, openDeliveries } from './pages/workdaySteps';

const MIN_TARGET_SIZE = 48;
const CONTROLS = 'input, textarea, select, [tabindex="0"], [role="button"], [role="tab"]';
const LONG_TASK = {
  consigneeName: 'Venkatanarasimharajuvaripeta Subrahmanyam ಲಕ್ಷ್ಮೀ ನಾರಾಯಣ',
  address: 'Flat 1204, Prestige Shantiniketan Residential Enclave Phase 2, गांधी नगर, Bengaluru',
  paymentMode: 'COD',
  codAmount: '125499.50',
};

/** Checks each visible control's role, label and size, and that nothing leaves the screen sideways. */
async function expectAccessibleScreen({ page }) {
  const controls = await page
    .locator(CONTROLS)
    .filter({ visible: true })
    .evaluateAll((elements) =>
      elements.map((element) => ({
        label: element.ariaLabel,
        hasRole: Boolean(element.role) || element.tagName !== 'DIV',
        size: Math.min(element.offsetWidth, element.offsetHeight),
        hasOverflow: element.getBoundingClientRect().right > window.innerWidth,
      })),
    );

  expect(controls.length).toBeGreaterThan(0);
  expect(
    controls.filter(
      ({ label, hasRole, size, hasOverflow }) =>
        !label || !hasRole || size < MIN_TARGET_SIZE || hasOverflow,
    ),
  ).toEqual([]);
}

test('on a small phone every control has a role, a label and 48 dp', async ({
  app,
  hub,
  agent,
}) => {
  const [, task] = await hub.assignTasks(agent, [{}, LONG_TASK]);
  await app.page.setViewportSize({ width: 360, height: 640 });
  await app.open();
  await app.getButton('Sign in').waitFor();
  await expectAccessibleScreen(app);
  await app.signIn(agent);
  await expectAccessibleScreen(app);

  for (const [entryName, mainActionName] of [
    [/^Sync queue/, 'Sync now'],
    [/^Cash in hand/, 'End duty'],
    ['Change password', 'Save password'],
  ]) {
    await app.getButton(entryName).click();
    await app.getButton(mainActionName).waitFor();
    await expectAccessibleScreen(app);
    await app.getButton('Back').click();
  }

  await openDeliveries(app);
  await holdTaskRow(app, task);
  await expectAccessibleScreen(app);
  await app.getButton('Cancel selection').click();
  await expectAccessibleScreen(app);

  await getTaskRow(app, task).click();
  for (const formName of ['Deliver', 'Failed']) {
    await app.getButton(formName).waitFor();
    await expectAccessibleScreen(app);
    await app.getButton(formName).click();
    await app.getButton(/^Save/).waitFor();
    await expectAccessibleScreen(app);
    await app.getButton('Back').click();
  }
});
