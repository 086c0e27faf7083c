import { expect, test } from '@playwright/test';
import { buildSite } from './buildSite';
import { PREVIEW_DIRECTORY, getUrls } from './runSettings';

test('exports and serves the preview', async ({ request }) => {
  test.setTimeout(0);
  if (!process.env.E2E_PREVIEW_URL) {
    buildSite({
      workspace: 'dev',
      args: ['expo', 'export', '--platform', 'web', '--output-dir', PREVIEW_DIRECTORY],
      outputDirectory: PREVIEW_DIRECTORY,
    });
  }

  await expect(await request.get(getUrls().preview)).toBeOK();
});
