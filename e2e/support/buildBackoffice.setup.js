import { expect, test } from '@playwright/test';
import { buildSite } from './buildSite';
import { BACKOFFICE_DIRECTORY, getUrls } from './runSettings';

test('builds the back office, which the API serves', async ({ request }) => {
  test.setTimeout(0);
  buildSite({
    workspace: 'backoffice',
    args: ['vite', 'build', '--outDir', BACKOFFICE_DIRECTORY],
    outputDirectory: BACKOFFICE_DIRECTORY,
  });

  await expect(await request.get(`${getUrls().api}/backoffice/`)).toBeOK();
});
