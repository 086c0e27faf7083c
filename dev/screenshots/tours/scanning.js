import { openTab } from '../../../e2e/app/pages/workdaySteps';
import { DEMO_AGENT } from '../TourPage';

const UNKNOWN_AWB = 'DS48209911';
const UNASSIGNED_AWB = 'DS48209002';
const OTHER_AGENT_AWB = 'DS48202714';

async function typeAwb(app, awb) {
  await app.getField('Type an AWB').fill(awb);
  await app.getField('Type an AWB').press('Enter');
}

export const SCANNING_TOURS = {
  async scan(app) {
    await app.signIn(DEMO_AGENT);
    await app.press('Scan');
    await app.show('camera', 'Point at the barcode on the label');
    await app.scan(UNKNOWN_AWB);
    await app.show('unknown', 'Not on your run sheet');
    await app.press('Add to self-DRS');
    await app.getText(`${UNKNOWN_AWB} added`).waitFor();
    await typeAwb(app, UNASSIGNED_AWB);
    await app.getText(`${UNASSIGNED_AWB} added`).waitFor();
    await typeAwb(app, UNASSIGNED_AWB);
    await app.show('self-drs', /already on this sheet/);
    await app.setOnline(false);
    await typeAwb(app, OTHER_AGENT_AWB);
    await app.getText(`${OTHER_AGENT_AWB} added`).waitFor();
    await app.press('Create run sheet');
    await app.waitForToast();
    await app.setOnline(true);
    await app.show('claim-rejected', 'See why');
    await app.press('See why');
    await app.show('queue-claim-rejected', 'Not accepted on your self-DRS');
    await app.press('Back');
    await app.openByScan(UNKNOWN_AWB);
    await app.show('detail-to-verify', 'Not in the system yet');
    await app.press('Back', 'New self-DRS');
    await app.show('self-drs-empty', 'Scan the parcels you carry');
  },

  async 'load-check'(app) {
    await app.signIn(DEMO_AGENT);
    await app.press('Load check');
    await app.scan('DS48201734');
    await app.show('missing', '1 of 21 parcels loaded');
    await typeAwb(app, UNKNOWN_AWB);
    await openTab(app, 'Unexpected');
    await app.show('unexpected', UNKNOWN_AWB);
    await app.press('Start over');
    await app.show('reset', 'Start the check over?');
  },
};
