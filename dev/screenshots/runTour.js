import { startFakeServer } from '../fakeServer';
import { applyDisplay, DISPLAYS } from './displays';
import { TourPage } from './TourPage';
import { CAPTURE_TOURS } from './tours/capture';
import { FAULT_TOURS } from './tours/faults';
import { SCANNING_TOURS } from './tours/scanning';
import { WORKDAY_TOURS } from './tours/workday';

/** Maps a name to an async function that takes a TourPage through some states of the app. */
export const TOURS = { ...WORKDAY_TOURS, ...CAPTURE_TOURS, ...SCANNING_TOURS, ...FAULT_TOURS };

/**
 * Runs `tour` on a small phone and a new demo hub. Each state is put on every display of
 * `displayNames`, and passed to `inspectState({stateName, displayName})`.
 */
export async function runTour(page, tour, { displayNames, inspectState }) {
  const server = await startFakeServer();
  const resetDisplay = () => applyDisplay(page, DISPLAYS['small-phone']);
  const app = new TourPage(page, server, async (stateName, scrollTarget) => {
    for (const displayName of displayNames) {
      await applyDisplay(page, DISPLAYS[displayName]);
      await scrollTarget?.evaluate((element) => element.scrollIntoView({ block: 'center' }));
      await inspectState({ stateName, displayName });
    }
    await resetDisplay();
  });
  try {
    await resetDisplay();
    await app.open();
    await tour(app);
  } finally {
    await server.close();
  }
}
