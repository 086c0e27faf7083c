import { holdTaskRow, openTab } from '../../../e2e/app/pages/workdaySteps';
import { DEMO_AGENT, IDLE_AGENT } from '../TourPage';

const LONG_TASKS = [
  {
    awb: 'INTL-2027-0111-BLR-000000482017340019283',
    consigneeName: 'Venkatanarasimharajuvaripeta Subrahmanyam Chandrasekhar',
    address:
      'Flat 1204, Tower 17, Prestige Shantiniketan Residential Enclave Phase 2, behind the old water tank, Whitefield, Bengaluru 560048',
    paymentMode: 'COD',
    codAmount: '125499.50',
    pieces: 12,
    weightKg: 104.25,
  },
  { consigneeName: 'ಲಕ್ಷ್ಮೀ ನಾರಾಯಣ', address: '१४, गांधी नगर, बेंगलुरु' },
  { consigneeName: 'محمد عبد الرحمن', address: '東京都千代田区丸の内1丁目' },
  { awb: 'DS48200001', consigneeName: 'Li', phone: '', lat: null, lng: null },
];

export const WORKDAY_TOURS = {
  async account(app) {
    await app.show('sign-in', 'Doorstamp');
    await app.press('Sign in');
    await app.show('sign-in-invalid', /^Enter your password/);
    await app.submitCredentials({ ...DEMO_AGENT, employeeId: 'BLR-0199' });
    await app.show('sign-in-refused', 'Not authorised for field use');
    await app.submitCredentials(IDLE_AGENT);
    await app.show('permissions', 'Before your first stop');
    await app.press('Not now', 'Not now', 'Not now', 'Not now');
    await app.show('home-empty', 'No assigned shipments');
    await app.press('Deliveries');
    await app.show('run-sheet-empty', 'No assigned shipments');
    await app.press('Back', 'Change password', 'Save password');
    await app.show('change-password', 'New password again');
  },

  async workday(app) {
    await app.signIn(DEMO_AGENT);
    await app.show('home', 'Meera Nair');
    await app.showScrolled('home-menu', app.getButton('Change password'));
    await app.press('Order my stops');
    await app.show('order-stops', 'Keep this order');
    await app.press('Keep this order', 'Sync queue');
    await app.show('queue-empty', 'Everything is sent');
    await app.press('Back', 'Cash in hand');
    await app.show('day-summary', 'Cash to hand over');
    await app.press('Back', 'Deliveries');
    await app.show('run-sheet', 'Arjun Shetty');
    await app.press('Meera Nair');
    await app.show('detail', 'Consignee not available');
    await app.press('Back');
    await holdTaskRow(app, { awb: 'DS48201790' });
    await app.press('Meera Nair');
    await app.show('selection', '2 selected');
    await app.press(/^Deliver 2/);
    await app.show('selection-mixed', 'Different names and addresses');
    await app.press('Change selection', 'Cancel selection', 'Map');
    await app.getButton('Daniel Thomas').dispatchEvent('click');
    await app.show('map', 'DS48201903');
    await app.press('List');
    await openTab(app, 'Done');
    await app.press('Shreya Gowda');
    await app.show('detail-done', /^Delivered to/);
    await app.press('Back');
    await openTab(app, 'Failed');
    await app.press('Joseph Verma');
    await app.show('detail-failed', 'Try again');
    await app.press('Back');
    await app.getField('Search AWB, name or address').fill('DS999');
    await app.show('no-match', 'No matching shipment');
  },

  async 'long-text'(app) {
    app.server.state.findUser(IDLE_AGENT.employeeId).name = 'Thiruvananthapuram Sureshkumar Gowda';
    app.server.assignTasks({ employeeId: IDLE_AGENT.employeeId, tasks: LONG_TASKS });
    await app.signIn(IDLE_AGENT);
    await app.show('home', /^Venkata/);
    await app.press('Deliveries');
    await app.show('run-sheet', LONG_TASKS[0].awb);
    await app.press(/^Venkata/);
    await app.show('detail', 'Collect cash');
    await app.press('Deliver', 'Full amount');
    await app.show('proof', 'Received by');
    await app.press('Back', 'Discard', 'Failed');
    await app.show('failure', 'Reason');
    await app.press('Back', 'Back', 'Back', 'Load check');
    await app.show('load-check', 'Missing');
    await app.press('Back');
    await app.openByScan('DS48200001');
    await app.show('detail-no-contact', 'No phone number');
  },
};
