import { addDays } from '../../src/domain/dates';
import { expect, test } from '../support/fixtures';
import { getToday } from '../support/records';
import {
  addFailurePhoto,
  describeOnlineAndOffline,
  finishSync,
  openForm,
  waitForAttempts,
  waitForMedia,
} from './pages/captureSteps';

describeOnlineAndOffline((isOnline) => {
  test('a failed delivery reaches the server with its proof', async ({ app, hub, agent }) => {
    const [task] = await hub.assignTasks(agent, [{}]);
    await app.signIn(agent);
    await app.setOnline(isOnline);

    await openForm(app, task.awb, 'Failed');
    await app.getField('Reason').selectOption({ label: 'Consignee not available' });
    await addFailurePhoto(app, 1);
    await addFailurePhoto(app, 2);
    await app.getField('Remark (optional)').fill('Door locked');
    await app.page.getByRole('radio', { name: 'Tomorrow' }).click();
    await app.getButton('Save failed attempt').click();
    await finishSync(app, { isOnline });

    const { status, attempts } = await waitForAttempts(hub, task);
    expect(status).toBe('FAILED');
    expect(attempts[0]).toMatchObject({
      reasonCode: 'CONSIGNEE_UNAVAILABLE',
      remark: 'Door locked',
      reattemptDate: addDays(getToday(), 1),
      lat: task.lat,
      photoMediaIds: [expect.any(String), expect.any(String)],
    });
    for (const mediaId of attempts[0].photoMediaIds) {
      expect((await waitForMedia(hub, mediaId)).length).toBeLessThanOrEqual(300_000);
    }
  });
});
