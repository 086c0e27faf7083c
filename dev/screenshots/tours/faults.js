import { deliverParcel } from '../../../e2e/app/pages/captureSteps';
import { HOUR_MS } from '../../../src/constants/durations';
import { DEMO_AGENT } from '../TourPage';

export const FAULT_TOURS = {
  async storage(app) {
    await app.signIn(DEMO_AGENT);
    await app.getButton(/^Next stop/).waitFor();
    await app.callControl('setDatabaseFault', 'STALLED');
    await app.press('Cash in hand');
    await app.show('skeleton', 'Day summary');
    await app.callControl('setDatabaseFault', 'FAILING');
    await app.show('query-error', 'This could not be opened');
    await app.restart();
    await app.show('unavailable', 'Doorstamp could not open its storage');
  },

  async map(app) {
    await app.signIn(DEMO_AGENT);
    await app.callControl('setMapFault', 'NO_KEY');
    await app.press('Deliveries', 'Map');
    await app.show('no-key', 'Show the list');
    await app.setOnline(false);
    await app.show('offline', 'Map unavailable offline');
    await app.callControl('setMapFault', 'CRASHING');
    await app.setOnline(true);
    await app.show('error-boundary', 'Something went wrong');
  },

  async session(app) {
    app.server.failNext({ path: '/runsheets', status: 500, count: Infinity });
    await app.submitCredentials(DEMO_AGENT);
    await app.press('Not now', 'Not now', 'Not now', 'Not now');
    await app.show('not-downloaded', 'Run sheet not downloaded');
    await app.setOnline(false);
    await app.callControl('advanceClock', 68 * HOUR_MS);
    await app.show('ending', /^Your sign-in ends/);
    await app.callControl('advanceClock', 5 * HOUR_MS);
    await app.show('ended', /^Your sign-in ended/);
  },

  async server(app) {
    await app.signIn(DEMO_AGENT);
    for (const [awb, fault] of [
      ['DS48201790', { path: '/attempts', status: 409 }],
      ['DS48201815', { path: '/attempts', status: 422 }],
      ['DS48201828', { path: '/media', status: 500, count: Infinity }],
    ]) {
      app.server.failNext(fault);
      await deliverParcel(app, awb);
      await app.waitForToast();
    }
    await app.press('Sync queue');
    await app.show('queue-rejected', 'The server refused some of your work');
    await app.showScrolled('queue-review', app.getText('Sent, in supervisor review'));
    await app.press('Back', 'Next stop', 'Deliver');
    app.server.withdrawTask(app.getTaskId('DS48201734'));
    await app.waitForToast();
    await app.show('proof-withdrawn', /taken off your sheet/);
    await app.press('Back');
    await app.show('detail-withdrawn', 'No longer on your run sheet');
  },

  async denied(app) {
    await app.signIn(DEMO_AGENT);
    await app.callControl('setCameraPermission', 'DENIED');
    await app.callControl('setLocationStatus', { permission: 'DENIED' });
    await app.restart();
    await app.show('home', 'Location is not allowed');
    await app.press('Scan');
    await app.show('scan', 'Camera access is off');
    await app.press('Back', 'New self-DRS');
    await app.show('self-drs', 'Camera access is off');
    await app.press('Back', 'Next stop', 'Failed');
    await app.show('failure', 'Location access is off');
    await app.press('Back', 'Deliver', 'Scan POD document');
    await app.show('document', 'Camera access is off');
  },
};
