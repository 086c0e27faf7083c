import { ApiClient } from '../../support/ApiClient';
import { test as baseTest, expect } from '../../support/fixtures';
import { BackofficePage } from './BackofficePage';

export { expect };

export const test = baseTest.extend({
  /** Fails its test on a request to another host or a content security policy violation. */
  backoffice: async ({ page, hub, baseURL }, use) => {
    const violations = [];
    page.on('request', (request) => {
      const { origin, protocol } = new URL(request.url());
      if (protocol !== 'data:' && origin !== baseURL) violations.push(request.url());
    });
    await page.exposeFunction('reportViolation', (text) => violations.push(text));
    await page.addInitScript(() => {
      document.addEventListener('securitypolicyviolation', (event) =>
        window.reportViolation(`${event.violatedDirective} ${event.blockedURI}`),
      );
    });

    await use(new BackofficePage(page, hub.supervisor));

    expect(violations, 'requests to other hosts and policy violations').toEqual([]);
  },

  /** Acts as `agent` over HTTP. */
  agentApi: async ({ hub, agent }, use) => {
    await use(await ApiClient.signIn(hub.apiUrl, agent));
  },
});
