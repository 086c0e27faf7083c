import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { findButton, pressButton, pressTab, renderApp } from '../../dev/testing/renderApp';
import * as taskText from '../utils/taskText';

const BUILDING = 'Orion Tech Park, Domlur, Bengaluru';
const TASKS = [
  { consigneeName: 'Arjun Shetty', address: `Floor 3, ${BUILDING}` },
  {
    consigneeName: 'Farah Siddiqui',
    address: `Floor 5, ${BUILDING}`,
    paymentMode: 'COD',
    codAmount: '1250.00',
  },
  { consigneeName: 'Kiran Rao', address: `Floor 6, ${BUILDING}` },
  { consigneeName: 'Meera Nair', address: '14, 5th Cross, HAL 2nd Stage' },
];

afterEach(() => jest.restoreAllMocks());

async function startSelection(options) {
  const environment = await renderApp({ tasks: TASKS, ...options });
  await pressButton('Deliveries');
  fireEvent(await findButton('Arjun Shetty'), 'longPress');
  await screen.findByText('1 selected');
  return environment;
}

test('selecting one row renders only that row', async () => {
  await startSelection();
  // Each render of a row reads its payment text once.
  const getPaymentText = jest.spyOn(taskText, 'getPaymentText');

  await pressButton('Kiran Rao');

  expect(await findButton('Kiran Rao')).toBeSelected();
  expect(getPaymentText.mock.calls.map(([task]) => task.consigneeName)).toEqual(['Kiran Rao']);
});

test('one action selects every parcel in the building, and shows the cash total', async () => {
  await startSelection();

  await pressButton('Select all at this address');

  expect(await findButton('Deliver 3 together · ₹1,250')).toBeOnTheScreen();
  expect(await findButton('Meera Nair')).not.toBeSelected();
});

test('a screen reader can select a row with an action', async () => {
  await startSelection();

  fireEvent(await findButton('Kiran Rao'), 'accessibilityAction', {
    nativeEvent: { actionName: 'longpress' },
  });

  expect(screen.getByText('2 selected')).toBeOnTheScreen();
});

test('parcels of one building open the capture form without a question', async () => {
  await startSelection();
  await pressButton('Kiran Rao');

  await pressButton('Deliver 2 together');

  expect(await findButton(/^Save/)).toBeOnTheScreen();
});

test('parcels that share neither consignee nor address need a confirmation', async () => {
  await startSelection();
  await pressButton('Meera Nair');

  await pressButton('Deliver 2 together');
  await screen.findByText('Different names and addresses');
  await pressButton('Deliver together');

  expect(await findButton(/^Save/)).toBeOnTheScreen();
});

test('a finished delivery cannot be selected', async () => {
  await startSelection({ prepare: ({ deliver, tasks }) => deliver(tasks[3]) });
  await pressTab('Done');

  await pressButton('Meera Nair');

  expect(await screen.findByText(/Only pending deliveries/)).toBeOnTheScreen();
  expect(screen.getByText('1 selected')).toBeOnTheScreen();
});

test('a withdrawn task leaves the selection', async () => {
  const { server, agent, tasks } = await startSelection();
  await pressButton('Kiran Rao');

  server.withdrawTask(tasks[0].id);
  await act(() => agent.sync.syncNow());

  expect(await screen.findByText('1 selected')).toBeOnTheScreen();
});

test('the back button ends the selection and stays on the list', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await startSelection();
  const [, handleBackPress] = addListener.mock.lastCall;

  act(() => void handleBackPress());

  await waitFor(() => expect(screen.queryByText('1 selected')).toBeNull());
  expect(screen.getByRole('heading', { name: 'Deliveries' })).toBeOnTheScreen();
});
