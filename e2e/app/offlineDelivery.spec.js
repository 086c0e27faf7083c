import fs from 'node:fs';
import path from 'node:path';

import { expect, test } from '../support/fixtures';
import {
  deliverNextStop,
  deliverOpenTask,
  getSyncBadge,
  getTaskRow,
  openDeliveries,
  openTab,
  reconnect,
  startDayOffline,
} from './pages/workdaySteps';

function readStoredFiles(directory) {
  return fs
    .readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => fs.readFileSync(path.join(entry.parentPath, entry.name)));
}

test('a delivery captured offline survives a restart and reaches the server', async ({
  app,
  hub,
  agent,
  mediaDirectory,
}) => {
  const [task] = await startDayOffline({ app, hub, agent }, [{}]);

  await openDeliveries(app);
  await getTaskRow(app, task).click();
  await deliverOpenTask(app);
  await openTab(app, 'Done 1');
  await expect(getTaskRow(app, task)).toContainText('Done');
  await app.getButton('Back').click();
  await expect(getSyncBadge(app, '1 pending')).toBeVisible();

  await app.restart();
  await expect(getSyncBadge(app, '1 pending')).toBeVisible();
  expect((await hub.getTask(task)).attempts).toEqual([]);
  await reconnect(app);

  const serverTask = await hub.getTask(task);
  expect(serverTask).toMatchObject({
    status: 'DONE',
    attempts: [{ outcome: 'DONE', receiverName: 'Meera Nair', relation: 'SELF', accuracyM: 8 }],
  });
  const signature = await hub.readMedia(serverTask.attempts[0].signatureMediaId);
  expect(signature.toString('latin1', 1, 4)).toBe('PNG');
  expect(readStoredFiles(mediaDirectory).some((file) => file.equals(signature))).toBe(true);
});

test('from Home, a prepaid delivery takes 3 taps and the signature', async ({
  app,
  hub,
  agent,
}) => {
  const [task] = await startDayOffline({ app, hub, agent }, [{}, { consigneeName: 'Kiran Rao' }]);
  await app.page.evaluate(() => {
    window.tapCount = 0;
    const countTap = ({ target }) => {
      if (!target.closest('[data-testid="signature-pad"]')) window.tapCount += 1;
    };
    window.addEventListener('pointerdown', countTap, true);
  });

  await deliverNextStop(app);

  await expect(app.getButton(/^Next stop, Kiran Rao/)).toBeVisible();
  expect(await app.page.evaluate(() => window.tapCount)).toBe(3);
  await reconnect(app);
  expect((await hub.getTask(task)).status).toBe('DONE');
});
