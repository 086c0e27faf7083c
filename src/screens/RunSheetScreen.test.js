import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  findButton,
  pressButton,
  pressTab,
  queryButton,
  renderApp,
  setWindowWidth,
  TABLET_WIDTH,
} from '../../dev/testing/renderApp';
import {
  deliverFirstTaskOffline,
  deliverFirstTask,
  goOffline,
} from '../../dev/testing/screenSetup';
import { LIGHT_COLORS } from '../styles/theme';

const TASKS = [
  {
    awb: 'DS10000001',
    consigneeName: 'Meera Nair',
    address: '14, 5th Cross, HAL 2nd Stage, Bengaluru',
    paymentMode: 'COD',
    codAmount: '500.00',
    lat: 13.02,
    lng: 77.6412,
  },
  {
    awb: 'DS10000002',
    consigneeName: 'Arjun Shetty',
    address: '2 MG Road',
    lat: 12.98,
    lng: 77.6412,
  },
  { awb: 'DS10000003', consigneeName: 'Kiran Rao', address: '9 Lake View' },
  { awb: 'DS10000004', consigneeName: 'Lotus Books', type: 'FORWARD_PICKUP' },
];

async function openDeliveries(options) {
  const environment = await renderApp({ tasks: TASKS, ...options });
  await pressButton('Deliveries');
  await screen.findByRole('tab', { name: 'All' });
  return environment;
}

function search(query) {
  fireEvent.changeText(screen.getByLabelText('Search AWB, name or address'), query);
}

describe('the list', () => {
  test('shows the consignee, AWB, short address, cash and status of its type only', async () => {
    await openDeliveries();

    const rowName = 'Meera Nair, DS10000001, 14, 5th Cross, HAL 2nd Stage, COD ₹500, Pending';
    expect(await findButton(rowName)).toBeOnTheScreen();
    expect(screen.getByText('3 left · ₹500 to collect')).toBeOnTheScreen();
    expect(queryButton('Lotus Books')).toBeNull();
  });

  test('filters by status', async () => {
    await openDeliveries({ prepare: deliverFirstTaskOffline });

    await pressTab('Done 1');

    expect(await findButton('Meera Nair')).toBeOnTheScreen();
    expect(queryButton('Arjun Shetty')).toBeNull();
  });

  test('searches by a part of the AWB', async () => {
    await openDeliveries();

    search('0002');

    expect(await findButton('Arjun Shetty')).toBeOnTheScreen();
    expect(queryButton('Meera Nair')).toBeNull();
  });

  test('leads to a match in another tab', async () => {
    await openDeliveries({ prepare: deliverFirstTaskOffline });
    search('meera');

    await pressButton('Show all matches');

    expect(await findButton('Meera Nair')).toBeOnTheScreen();
  });

  test('says so when the run sheet has no task of the type', async () => {
    await renderApp({ tasks: TASKS });

    await pressButton('Reverse pickups');

    expect(await screen.findByText(/no reverse pickups on your run sheet/)).toBeOnTheScreen();
  });

  test('orders the stops from the current position', async () => {
    await openDeliveries({ prepare: ({ device }) => device.controls.emitFix() });

    await pressButton('Order my stops');
    await pressButton('Order stops');

    expect(await screen.findByText(/in straight lines from here/)).toBeOnTheScreen();
    await pressButton('Back');
    expect(await findButton('Next stop, Arjun Shetty')).toBeOnTheScreen();
  });
});

describe('the map', () => {
  test('colours the stops by status and counts those without coordinates', async () => {
    await openDeliveries({ prepare: deliverFirstTask });
    await pressTab('All');

    await pressButton('Map');

    expect(queryButton('Meera Nair')).toHaveStyle({ backgroundColor: LIGHT_COLORS.pinDone });
    expect(queryButton('Arjun Shetty')).toHaveStyle({ backgroundColor: LIGHT_COLORS.pinPending });
    expect(screen.getByText('1 shipment without a map position')).toBeOnTheScreen();
  });

  test('opens a task from the card of the tapped stop', async () => {
    await openDeliveries();
    await pressButton('Map');

    await pressButton('Meera Nair');
    await pressButton('Meera Nair, DS10000001');

    expect(await screen.findByLabelText('Collect cash: ₹500')).toBeOnTheScreen();
  });

  test.each([
    ['Map unavailable offline', goOffline],
    ['The map is not set up', ({ device }) => Object.assign(device.maps, { isConfigured: false })],
  ])('is replaced by "%s"', async (title, prepare) => {
    await openDeliveries({ prepare });

    await pressButton('Map');

    expect(await screen.findByText(title)).toBeOnTheScreen();
    expect(screen.queryByTestId('stop-map')).toBeNull();
  });
});

describe('a tablet', () => {
  test('shows the tapped task beside the list', async () => {
    await openDeliveries({ width: TABLET_WIDTH });

    await pressButton('Kiran Rao');

    expect(screen.getByRole('heading', { name: 'DS10000003' })).toBeOnTheScreen();
    expect(queryButton('Meera Nair')).toBeOnTheScreen();
  });

  test('moves on to the next stop after a delivery', async () => {
    const environment = await openDeliveries({ width: TABLET_WIDTH });
    await pressButton('Meera Nair');

    await act(() => deliverFirstTask(environment));

    expect(await screen.findByRole('heading', { name: 'DS10000002' })).toBeOnTheScreen();
  });

  test('keeps the search when a rotation splits the screen', async () => {
    await openDeliveries();
    search('kiran');

    act(() => setWindowWidth(TABLET_WIDTH));

    await waitFor(() => expect(screen.getByText('No attempts yet.')).toBeOnTheScreen());
    expect(screen.getByRole('heading', { name: 'DS10000003' })).toBeOnTheScreen();
  });
});
