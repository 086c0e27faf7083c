import { fireEvent, screen } from '@testing-library/react-native';

import { scanLabel } from '../../dev/testing/captureActions';
import { pressButton, renderApp } from '../../dev/testing/renderApp';

const TASKS = [
  { awb: 'DS48201734', pieces: 3 },
  { awb: 'DS48201790' },
  { awb: 'PU48200001', type: 'FORWARD_PICKUP' },
];

async function openLoadCheck() {
  const environment = await renderApp({ tasks: TASKS });
  await pressButton(/^Load check/);
  await screen.findByText('0 of 2 parcels loaded');
  return environment;
}

const findTab = (name) => screen.findByRole('tab', { name });

test('a scanned piece loads its shipment, and names the piece count', async () => {
  const { device } = await openLoadCheck();

  await scanLabel(device, 'DS48201734-2');

  expect(await screen.findByText('Check that you have all 3 pieces.')).toBeOnTheScreen();
  expect(await findTab('Loaded 1')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: /^DS48201790/ })).not.toBeChecked();
});

test('a parcel that is not on the sheet is unexpected, and can join a self-DRS', async () => {
  const { device } = await openLoadCheck();

  await scanLabel(device, 'DS48209911');
  fireEvent.press(await findTab('Unexpected 1'));
  expect(device.controls.getState()).toMatchObject({ beepCount: 0, pulses: ['error'] });
  await pressButton('Add DS48209911 to self-DRS');
  await screen.findByText('DS48209911 added');
  await pressButton('Create run sheet');

  expect(await findTab('Unexpected 0')).toBeOnTheScreen();
});

test('parcels with unreadable labels can be ticked by hand', async () => {
  await openLoadCheck();

  for (const row of screen.getAllByRole('checkbox')) fireEvent.press(row);

  expect(await screen.findByText('Everything is loaded')).toBeOnTheScreen();
});

test('"Start over" clears the scans after a confirmation', async () => {
  const { device } = await openLoadCheck();
  await scanLabel(device, 'DS48201790');
  await findTab('Loaded 1');

  await pressButton('Start over');
  await pressButton('Clear all scans');

  expect(await findTab('Missing 2')).toBeOnTheScreen();
});
