import path from 'node:path';
import { test } from '@playwright/test';
import { ROOT_DIRECTORY } from '../scripts/environment';
import { DISPLAYS } from './displays';
import { runTour, TOURS } from './runTour';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
const displayPattern = new RegExp(process.env.SCREENSHOT_DISPLAYS ?? '');
const displayNames = Object.keys(DISPLAYS).filter((name) => displayPattern.test(name));

for (const [tourName, tour] of Object.entries(TOURS)) {
  test(tourName, ({ page }) =>
    runTour(page, tour, {
      displayNames,
      inspectState: ({ stateName, displayName }) =>
        page.screenshot({
          path: path.join(OUTPUT_DIRECTORY, displayName, `${tourName}-${stateName}.png`),
          animations: 'disabled',
        }),
    }),
  );
}
