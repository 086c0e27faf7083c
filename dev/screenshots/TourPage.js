import { AppPage } from '../../e2e/support/AppPage';
import { getUrls } from '../../e2e/support/runSettings';
import demoHub from '../demo/hub.json';

export const DEMO_AGENT = { employeeId: 'BLR-0142', password: demoHub.password };
export const IDLE_AGENT = { ...DEMO_AGENT, employeeId: 'BLR-0150' };

/** The preview on a fake server. `onState(name, scrollTarget)` receives each state that a tour reaches. */
export class TourPage extends AppPage {
  constructor(page, server, onState) {
    super(page);
    this.server = server;
    this.onState = onState;
  }

  async open() {
    const query = new URLSearchParams({ panel: 0, apiUrl: this.server.baseUrl });
    await this.page.goto(`${getUrls().preview}/?${query}`);
    await this.waitForControls();
  }

  /** Reports the state `name` once `expectedText`, a string or a RegExp, is on the screen. */
  async show(name, expectedText) {
    await this.getText(expectedText).first().waitFor();
    await this.onState(name);
  }

  /** Like `show`, for a state that is visible only after scrolling to the locator `scrollTarget`. */
  async showScrolled(name, scrollTarget) {
    await scrollTarget.waitFor();
    await this.onState(name, scrollTarget);
  }

  /** Presses buttons in order. A string also matches the part of a name before its first comma. */
  async press(...names) {
    for (const name of names) {
      await this.getButton(name instanceof RegExp ? name : new RegExp(`^${name}(,|$)`)).click();
    }
  }

  async openByScan(awb) {
    await this.press('Scan');
    await this.scan(awb);
  }

  /** Waits until the toast has gone, so that it does not cover the next state. */
  async waitForToast() {
    const toast = this.page.getByRole('status');
    await toast.waitFor();
    await toast.waitFor({ state: 'hidden' });
  }

  getTaskId(awb) {
    return [...this.server.state.tasks.values()].find((task) => task.awb === awb).id;
  }
}
