import { expect } from '@playwright/test';
import { getUrls } from './runSettings';

const POLL_INTERVAL_MS = 100;
const SKIP_TIMEOUT_MS = 2 * 1000;
const SIGN_IN_TIMEOUT_MS = 45 * 1000;

/** Points of one stroke, as fractions of the pad's width and height. */
const SIGNATURE_STROKE = [
  [0.15, 0.7],
  [0.3, 0.25],
  [0.4, 0.75],
  [0.55, 0.35],
  [0.65, 0.65],
  [0.85, 0.4],
];

/** The phone app in the browser preview. */
export class AppPage {
  constructor(page) {
    this.page = page;
  }

  async open() {
    const { preview, api } = getUrls();
    await this.page.goto(`${preview}/?${new URLSearchParams({ panel: 0, apiUrl: api })}`);
    await this.waitForControls();
  }

  /** Ends the app's process and starts it again. Storage and device settings remain. */
  async restart() {
    await this.page.reload();
    await this.waitForControls();
  }

  async waitForControls() {
    await this.page.waitForFunction(() => Boolean(window.previewControls));
  }

  /** Calls a function of `window.previewControls`, which operates the simulated phone. */
  callControl(name, ...args) {
    return this.page.evaluate((call) => window.previewControls[call.name](...call.args), {
      name,
      args,
    });
  }

  setOnline(isOnline) {
    return this.callControl('setOnline', isOnline);
  }

  /** Screens lower in the stack stay in the DOM, so each locator matches only visible elements. */
  getButton(name) {
    return this.page.getByRole('button', { name, exact: true }).filter({ visible: true });
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getField(label) {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  async submitCredentials({ employeeId, password }) {
    await this.getField('Employee ID or e-mail').fill(employeeId);
    await this.getField('Password').fill(password);
    await this.getButton('Sign in').click();
  }

  /** Signs in, skips the permissions introduction and waits for the first sync on Home. */
  async signIn(agent) {
    if (this.page.url() === 'about:blank') await this.open();
    await this.submitCredentials(agent);
    await expect(async () => {
      const skipButton = this.getButton('Not now');
      if (await skipButton.isVisible()) await skipButton.click({ timeout: SKIP_TIMEOUT_MS });
      expect(await this.getText('Synced').isVisible(), 'Home shows Synced').toBe(true);
    }).toPass({ intervals: [POLL_INTERVAL_MS], timeout: SIGN_IN_TIMEOUT_MS });
  }

  async drawSignature() {
    const pad = this.page.getByTestId('signature-pad').filter({ visible: true });
    // Centring keeps the whole pad clear of the action bar.
    await pad.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await pad.hover();
    const { x, y, width, height } = await pad.boundingBox();
    const [start, ...points] = SIGNATURE_STROKE.map(([left, top]) => [
      x + left * width,
      y + top * height,
    ]);
    await this.page.mouse.move(...start);
    await this.page.mouse.down();
    for (const point of points) await this.page.mouse.move(...point, { steps: 3 });
    await this.page.mouse.up();
  }

  /** Waits for the scanner, then holds the barcodes in front of it. */
  async scan(...values) {
    await this.page.waitForFunction(() => window.previewControls.isScanning());
    await this.callControl('scan', values);
  }
}
