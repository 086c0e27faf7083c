import { screen, waitFor } from '@testing-library/react-native';

import { findButton, pressButton, renderApp } from '../../dev/testing/renderApp';
import { deliverFirstTaskOffline } from '../../dev/testing/screenSetup';

const TASKS = [
  { paymentMode: 'COD', codAmount: '499.50' },
  { paymentMode: 'COD', codAmount: '1250.25' },
  { type: 'FORWARD_PICKUP' },
  { paymentMode: 'COD', codAmount: '100.00' },
  {},
];

async function openSummary(prepare) {
  const environment = await renderApp({ tasks: TASKS, prepare });
  await pressButton('Cash in hand');
  await screen.findByText('Cash to hand over');
  return environment;
}

async function finishFourTasks({ deliver, recordFailure, tasks }) {
  await deliver(tasks[0], { codCollectedMinor: 49950 });
  await deliver(tasks[1], { codCollectedMinor: 125025 });
  await deliver(tasks[2]);
  await recordFailure(tasks[3]);
}

test('shows the cash per shipment and in total', async () => {
  await openSummary(finishFourTasks);

  expect(screen.getByLabelText('Cash to hand over: ₹1,749.75')).toBeOnTheScreen();
  expect(screen.getByText('₹499.50')).toBeOnTheScreen();
  expect(screen.getByText('₹1,250.25')).toBeOnTheScreen();
});

test('counts undelivered parcels and collected pickups', async () => {
  await openSummary(finishFourTasks);

  expect(screen.getByLabelText('Parcels to return: 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Pickups collected: 1')).toBeOnTheScreen();
});

test('reports unsent work', async () => {
  await openSummary(deliverFirstTaskOffline);

  expect(screen.getByText('1 item not sent yet')).toBeOnTheScreen();
});

test('End duty stops tracking', async () => {
  const { device } = await openSummary();

  await pressButton('End duty');

  await waitFor(() => expect(device.controls.getState().isBackgroundTracking).toBe(false));
  expect(await findButton('Start duty')).toBeOnTheScreen();
});
