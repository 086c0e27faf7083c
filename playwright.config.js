import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/findChromium';
import { RUN_ID } from './e2e/support/runSettings';

const DESKTOP_VIEWPORT = { width: 1440, height: 900 };

export default defineConfig({
  testDir: 'e2e',
  outputDir: `test-results/${RUN_ID}`,
  globalSetup: './e2e/support/globalSetup.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120 * 1000,
  expect: { timeout: 15 * 1000 },
  use: {
    actionTimeout: 20 * 1000,
    launchOptions: { executablePath: findChromium() },
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    viewport: DESKTOP_VIEWPORT,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'contract-fake', testDir: 'e2e/contract', use: { serverKind: 'fake' } },
    { name: 'contract-real', testDir: 'e2e/contract' },
    { name: 'simulation', testDir: 'dev/simulation' },
    { name: 'export-preview', testMatch: 'support/exportPreview.setup.js' },
    { name: 'build-backoffice', testMatch: 'support/buildBackoffice.setup.js' },
    { name: 'app', testDir: 'e2e/app', dependencies: ['export-preview'] },
    {
      name: 'backoffice',
      testDir: 'e2e/backoffice',
      dependencies: ['build-backoffice'],
      use: { hasOwnHub: true },
    },
    {
      name: 'system',
      testDir: 'e2e/system',
      dependencies: ['export-preview', 'build-backoffice'],
      use: { hasOwnHub: true },
    },
  ],
});
