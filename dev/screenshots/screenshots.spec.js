import path from 'node:path';
import { test } from '@playwright/test';
import { ROOT_DIRECTORY } from '../scripts/environment';
import { DISPLAYS } from './displays';
import { runTour, TOURS } from './runTour';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
const displayPattern = new RegExp(process.env.SCREENSHOT_DISPLAYS ?? '');

// Each colour scheme runs its own tours: a running preview can miss a change of scheme.
for (const colorScheme of ['light', 'dark']) {
  const getDirectoryName = (displayName) => `${displayName}-${colorScheme}`;
  const displayNames = Object.keys(DISPLAYS).filter((name) =>
    displayPattern.test(getDirectoryName(name)),
  );

  for (const [tourName, tour] of displayNames.length > 0 ? Object.entries(TOURS) : []) {
    test(`${tourName}, ${colorScheme}`, async ({ page }) => {
      function saveScreenshot({ stateName, displayName }) {
        const directory = path.join(OUTPUT_DIRECTORY, getDirectoryName(displayName));
        return page.screenshot({
          path: path.join(directory, `${tourName}-${stateName}.png`),
          animations: 'disabled',
        });
      }

      await page.emulateMedia({ colorScheme });
      await runTour(page, tour, { displayNames, inspectState: saveScreenshot });
    });
  }
}
