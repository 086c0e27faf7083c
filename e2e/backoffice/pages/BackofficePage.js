import fs from 'node:fs/promises';
import { expect } from '@playwright/test';

/** The supervisor's console. Locators take the dialog or row that limits them as `scope`. */
export class BackofficePage {
  constructor(page, supervisor) {
    this.page = page;
    this.supervisor = supervisor;
  }

  /** The dialog or drawer that is on top. */
  get dialog() {
    return this.page.getByRole('dialog').last();
  }

  /** Signs in at `path` and waits for the event socket. */
  async open(path = '/') {
    await this.goTo(path);
    await this.submitCredentials(this.supervisor);
    await this.waitUntilLive();
  }

  goTo(path) {
    return this.page.goto(`/backoffice${path}`);
  }

  waitUntilLive() {
    return expect(this.page.getByLabel('Live updates')).toHaveText('Live');
  }

  async submitCredentials({ employeeId, password }) {
    await this.fillFields({ 'Employee ID or e-mail': employeeId, Password: password }, this.page);
    await this.getButton('Sign in').click();
  }

  openSection(name) {
    return this.getLink(name, this.page.getByRole('navigation', { name: 'Pages' })).click();
  }

  async chooseAccountAction(name) {
    await this.getButton('Account').click();
    await this.page.getByRole('menuitem', { name }).click();
  }

  getButton(name, scope = this.page) {
    return scope.getByRole('button', { name, exact: true });
  }

  getLink(name, scope = this.page) {
    return scope.getByRole('link', { name, exact: true });
  }

  getRow(text) {
    return this.page.getByRole('row').filter({ hasText: text });
  }

  /** The figure of a summary card. */
  getTotal(label) {
    return this.page
      .getByRole('group', { name: label, exact: true })
      .getByRole('paragraph')
      .first();
  }

  async fillFields(valuesByLabel, scope = this.dialog) {
    for (const [label, value] of Object.entries(valuesByLabel)) {
      await scope.getByLabel(label, { exact: true }).fill(value);
    }
  }

  async submitDialog(buttonName, valuesByLabel = {}) {
    await this.fillFields(valuesByLabel);
    await this.getButton(buttonName, this.dialog).click();
  }

  async chooseOption(label, optionName, scope = this.page) {
    await scope.getByRole('combobox', { name: label, exact: true }).press('Enter');
    await this.page.getByRole('option', { name: optionName }).click();
  }

  async assignSelection(agent) {
    await this.getButton('Assign').click();
    await this.chooseOption('Agent', agent.employeeId, this.dialog);
    await this.submitDialog('Assign');
  }

  selectShipment(awb) {
    return this.page.getByLabel(`Select ${awb}`).first().click();
  }

  chooseManifest(rows, name = 'manifest.csv') {
    const buffer = Buffer.from(rows.map((cells) => cells.join(',')).join('\n'));
    return this.page
      .locator('input[type=file]')
      .setInputFiles({ name, mimeType: 'text/csv', buffer });
  }

  async downloadFile(buttonName) {
    const downloadPromise = this.page.waitForEvent('download');
    await this.getButton(buttonName).click();
    const download = await downloadPromise;
    return {
      name: download.suggestedFilename(),
      content: await fs.readFile(await download.path()),
    };
  }

  /** Passes once the browser has decoded the image. */
  expectImage(name) {
    return expect
      .poll(() => this.page.getByRole('img', { name }).evaluate((image) => image.naturalWidth))
      .toBeGreaterThan(0);
  }
}
