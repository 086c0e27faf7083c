import { act, screen } from '@testing-library/react-native';

import {
  findButton,
  openTask,
  pressButton,
  queryButton,
  renderApp,
} from '../../dev/testing/renderApp';
import { deliverFirstTaskOffline, goOffline } from '../../dev/testing/screenSetup';

const TASK = {
  consigneeName: 'Meera Nair',
  phone: '+91 90000 00014',
  address: 'Floor 3, Orion Tech Park, Domlur',
  lat: 12.976,
  lng: 77.6412,
  pieces: 2,
  weightKg: 1.4,
};

async function openDetail(taskFields, { otherTasks = [], prepare } = {}) {
  const environment = await renderApp({
    tasks: [...otherTasks, { ...TASK, ...taskFields }],
    prepare,
  });
  await openTask(environment.tasks.at(-1));
  return environment;
}

test('shows the type, pieces, weight and cash to collect', async () => {
  await openDetail({ paymentMode: 'COD', codAmount: '500.00' });

  for (const label of ['Type: Delivery', 'Pieces: 2', 'Weight: 1.4 kg', 'Collect cash: ₹500']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('shows the distance from the last fix', async () => {
  await openDetail({}, { prepare: ({ device }) => device.controls.emitFix() });

  expect(await screen.findByText(/4[56]0 m away/)).toBeOnTheScreen();
});

test.each([
  ['Call', {}, 'tel:+919000000014'],
  ['Navigate', {}, 'geo:12.976,77.6412?q=12.976,77.6412'],
  ['Navigate', { lat: null, lng: null, address: '2 MG Road' }, 'geo:0,0?q=2%20MG%20Road'],
])('%s with %j opens %s', async (buttonName, taskFields, expectedUrl) => {
  const { device } = await openDetail(taskFields);

  await pressButton(buttonName);

  expect(device.controls.getState().openedUrls).toEqual([expectedUrl]);
});

test('gives the number to dial on a device without a dialer', async () => {
  const { device } = await openDetail();
  device.controls.setUrlHandlerAvailable(false);

  await pressButton('Call');

  expect(await screen.findByText('Dial +91 90000 00014 on a phone.')).toBeOnTheScreen();
});

test('has no call button without a phone number', async () => {
  await openDetail({ phone: '' });

  expect(screen.getByText(/No phone number/)).toBeOnTheScreen();
  expect(queryButton('Call')).toBeNull();
});

test('words a pickup as a pickup', async () => {
  await openDetail({ type: 'REVERSE_PICKUP' });

  expect(screen.getByRole('heading', { name: 'Reverse pickup' })).toBeOnTheScreen();
  expect(queryButton('Picked up')).toBeOnTheScreen();
  expect(queryButton('Deliver')).toBeNull();
});

test('opens the other parcels of the building as a bulk delivery', async () => {
  await openDetail({}, { otherTasks: [TASK, TASK] });

  await pressButton('2 more parcels here');

  expect(await findButton(/^Save 3/)).toBeOnTheScreen();
});

test('makes the task the next stop', async () => {
  await openDetail({}, { otherTasks: [{ consigneeName: 'Kiran Rao', address: '9 Lake View' }] });

  await pressButton('Make this the next stop');
  await screen.findByText('Meera Nair is your next stop');
  await pressButton('Back');
  await pressButton('Back');

  expect(await findButton('Next stop, Meera Nair')).toBeOnTheScreen();
});

test('a finished task is read-only and names its receiver', async () => {
  await openDetail({}, { prepare: deliverFirstTaskOffline });

  expect(await screen.findByText('Delivered to Meera Nair (Self)')).toBeOnTheScreen();
  expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
  expect(queryButton(/^(Deliver|Failed|Try again)$/)).toBeNull();
});

test('opens the captured signature full screen', async () => {
  await openDetail({}, { prepare: deliverFirstTaskOffline });

  await pressButton('View Signature');

  expect(screen.getByRole('heading', { name: 'Signature' })).toBeOnTheScreen();
});

test('Try again reopens a failed task offline and keeps its history', async () => {
  async function prepare(environment) {
    goOffline(environment);
    await environment.recordFailure(environment.tasks[0], { remark: 'Door locked' });
  }
  await openDetail({}, { prepare });

  await pressButton('Try again');

  expect(await findButton('Deliver')).toBeOnTheScreen();
  expect(screen.getByText('Door locked')).toBeOnTheScreen();
});

test('loses its actions when the task is withdrawn', async () => {
  const { server, agent, tasks } = await openDetail();

  server.withdrawTask(tasks[0].id);
  await act(() => agent.sync.syncNow());

  expect(await screen.findByText('No longer on your run sheet')).toBeOnTheScreen();
  expect(queryButton('Deliver')).toBeNull();
});
