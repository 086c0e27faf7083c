import { addFailurePhoto } from '../../../e2e/app/pages/captureSteps';
import { DEMO_AGENT } from '../TourPage';

export const CAPTURE_TOURS = {
  async delivery(app) {
    await app.signIn(DEMO_AGENT);
    await app.press('Next stop', 'Deliver');
    await app.show('empty', 'Sign here');
    await app.getField('Cash collected').fill('450');
    await app.drawSignature();
    await app.press('Save delivery');
    await app.showScrolled('cash-short', app.getText(/short/));
    await app.callControl('setCameraScene', 'small');
    await app.press('Full amount', 'Scan POD document');
    await app.show('camera', /^Lay the page flat/);
    await app.press('Take photo');
    await app.show('crop', 'Crop document');
    await app.press('Use scan');
    await app.showScrolled('document', app.getButton('Remove document'));
    await app.press('View POD document');
    await app.show('document-viewer', 'POD document');
    await app.press('Close', 'Back');
    await app.show('leave', 'Leave without saving?');
    await app.press('Keep draft and leave', 'Back');
    await app.show('draft', 'Resume');
    await app.press('Resume', 'Save delivery');
    await app.show('saved', 'Arjun Shetty');
    await app.press('Next stop', '4 more parcels here');
    await app.show('bulk', 'Bulk delivery');
    await app.press('Hand over 5 parcels');
    await app.show('bulk-parcels', 'Rajiv Sinha');
  },

  async pickup(app) {
    await app.signIn(DEMO_AGENT);
    await app.press('Pickups');
    await app.show('run-sheet', 'Terra Pottery Studio');
    await app.press('Terra Pottery Studio');
    await app.show('detail', 'Picked up');
    await app.press('Picked up');
    await app.show('proof', 'Proof of pickup');
  },

  async failure(app) {
    await app.signIn(DEMO_AGENT);
    await app.press('Next stop', 'Failed', 'Save failed attempt');
    await app.show('invalid', /at least one photo/i);
    await app.getField('Reason').selectOption({ label: 'Consignee not available' });
    await addFailurePhoto(app, 1);
    await app.getField('Remark (optional)').fill('Door locked, phone not answered');
    await app.page.getByRole('radio', { name: 'Tomorrow' }).click();
    await app.show('filled', '1 of 3');
    await app.setOnline(false);
    await app.press('Save failed attempt');
    await app.waitForToast();
    await app.show('home-offline', '1 pending');
    await app.press('Sign out');
    await app.show('sign-out-blocked', 'Send your work first');
    await app.press('Open sync queue');
    await app.show('queue-offline', 'You are offline');
    await app.press('Back');
    await app.openByScan('DS48201734');
    await app.showScrolled('history', app.getText('Waiting to send'));
  },
};
