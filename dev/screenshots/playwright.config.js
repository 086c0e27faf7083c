import { defineConfig } from '@playwright/test';
import testConfig from '../../playwright.config';

export default defineConfig({
  outputDir: '../../test-results/screenshots',
  globalSetup: './servePreview.js',
  reporter: 'list',
  workers: 1,
  timeout: 10 * 60 * 1000,
  use: testConfig.use,
});
