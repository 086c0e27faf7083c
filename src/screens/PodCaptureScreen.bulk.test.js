import { fireEvent, screen } from '@testing-library/react-native';

import { waitForRecords } from '../../dev/testing/captureActions';
import { pressButton, renderApp } from '../../dev/testing/renderApp';

const ADDRESS = 'Orion Tech Park, Domlur';

/** Selects every task in the list, and opens the bulk form. */
async function openBulkDelivery(taskFieldsList) {
  const environment = await renderApp({
    tasks: taskFieldsList.map((taskFields, index) => ({
      consigneeName: `Consignee ${index + 1}`,
      address: ADDRESS,
      ...taskFields,
    })),
  });
  const [firstTask, ...otherTasks] = environment.tasks;
  await pressButton(/^Deliveries/);
  fireEvent(await screen.findByLabelText(new RegExp(firstTask.awb)), 'longPress');
  for (const task of otherTasks) fireEvent.press(screen.getByLabelText(new RegExp(task.awb)));
  await pressButton(/^Deliver \d+ together/);
  fireEvent.changeText(await screen.findByLabelText('Received by'), 'Front desk');
  environment.device.controls.sign();
  return environment;
}

test('acceptance check 5: five attempts share one bulk group and one signature', async () => {
  const { server } = await openBulkDelivery(Array(5).fill({}));

  await pressButton('Save 5 deliveries');

  const attempts = await waitForRecords(server.state.attempts, 5);
  const [signature] = await waitForRecords(server.state.media, 1);
  const { bulkGroupId } = attempts[0];
  expect(bulkGroupId).toEqual(expect.any(String));
  expect(attempts).toEqual(
    Array(5).fill(expect.objectContaining({ bulkGroupId, signatureMediaId: signature.id })),
  );
});

test('the COD total must be confirmed, and each attempt carries its own amount', async () => {
  const { server } = await openBulkDelivery([
    { paymentMode: 'COD', codAmount: '1250.00' },
    { paymentMode: 'COD', codAmount: '349.50' },
  ]);

  await pressButton('Save 2 deliveries');
  expect(screen.getByText('Enter the cash collected. ₹1,599.50 is due.')).toBeOnTheScreen();
  await pressButton('Full amount');
  await pressButton('Save 2 deliveries');

  const attempts = await waitForRecords(server.state.attempts, 2);
  expect(attempts.map((attempt) => attempt.codCollected).sort()).toEqual(['1250.00', '349.50']);
});

test('a long parcel list opens on request', async () => {
  const { tasks } = await openBulkDelivery(Array(4).fill({}));
  expect(screen.queryByText(tasks[3].awb)).toBeNull();

  await pressButton('Hand over 4 parcels');

  expect(screen.getByText(tasks[3].awb)).toBeOnTheScreen();
});
