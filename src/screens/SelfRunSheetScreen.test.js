import { act, screen, waitFor } from '@testing-library/react-native';

import { scanLabel, typeAwb, waitForRecords } from '../../dev/testing/captureActions';
import { pressButton, renderApp, restartApp } from '../../dev/testing/renderApp';

const UNKNOWN_AWB = 'DS48209911';

async function openSelfRunSheet() {
  const environment = await renderApp({ tasks: [] });
  await pressButton(/^New self-DRS/);
  return environment;
}

async function addAwb(awb) {
  await typeAwb(awb, 'Add');
  await screen.findByRole('button', { name: `Remove ${awb}` });
}

test('acceptance check 7: a self-DRS rejects a duplicate and keeps an unknown AWB', async () => {
  const { server } = await openSelfRunSheet();
  const [firstTask, secondTask] = server.createTasks([{}, {}]);

  await addAwb(firstTask.awb);
  await addAwb(secondTask.awb);
  await addAwb(UNKNOWN_AWB);
  await typeAwb(firstTask.awb, 'Add');
  expect(await screen.findByText(`${firstTask.awb} is already on this sheet`)).toBeOnTheScreen();
  await pressButton('Create run sheet');

  const [runSheet] = await waitForRecords(server.state.runSheets, 1);
  const tasks = [...server.state.tasks.values()].filter((task) => task.runSheetId === runSheet.id);
  expect(runSheet.source).toBe('SELF');
  expect(tasks.map((task) => task.status)).toEqual(['PENDING', 'PENDING', 'PENDING_VERIFY']);
});

test('one truncated read, then 20 correct frames, give one row and one confirmation', async () => {
  const { device } = await openSelfRunSheet();

  await scanLabel(device, UNKNOWN_AWB.slice(0, -2), 1);
  await scanLabel(device, UNKNOWN_AWB, 10);
  await screen.findByText('1 of 200 shipments');
  await scanLabel(device, UNKNOWN_AWB, 10);

  expect(await screen.findByText(`${UNKNOWN_AWB} added`)).toBeOnTheScreen();
  expect(device.controls.getState()).toMatchObject({ beepCount: 1, pulses: ['success'] });
});

test('a piece label finds the shipment that the hub knows', async () => {
  const { device, server } = await openSelfRunSheet();
  const [task] = server.createTasks([{ consigneeName: 'Arjun Shetty' }]);

  await scanLabel(device, `${task.awb}-2`);

  expect(await screen.findByRole('button', { name: `Remove ${task.awb}` })).toBeOnTheScreen();
  expect(screen.getByText(/^Arjun Shetty/)).toBeOnTheScreen();
});

test('a completed AWB is rejected with a message', async () => {
  const { server } = await openSelfRunSheet();
  const [task] = server.createTasks([{ status: 'DONE' }]);

  await typeAwb(task.awb, 'Add');

  expect(await screen.findByText(`${task.awb} is already completed`)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create run sheet' })).toBeDisabled();
});

test('the 201st AWB is rejected with a message', async () => {
  const { device, agent } = await renderApp({ tasks: [] });
  await act(async () => {
    device.controls.setOnline(false);
    for (let index = 0; index < 200; index += 1) await agent.selfRunSheets.addAwb(`AWB${index}`);
  });
  await pressButton(/^New self-DRS/);

  await typeAwb(UNKNOWN_AWB, 'Add');

  expect(await screen.findByText(/A sheet holds 200 shipments at most/)).toBeOnTheScreen();
});

test('text that is not an AWB stays in the field, with the rule', async () => {
  await openSelfRunSheet();

  await typeAwb('A1', 'Add');

  expect(screen.getByText('An AWB has 4 to 40 letters and digits.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Type an AWB')).toHaveDisplayValue('A1');
});

test('the list survives a restart, without a removed AWB', async () => {
  const environment = await openSelfRunSheet();
  await addAwb('DS48209911');
  await addAwb('DS48209922');
  await pressButton('Remove DS48209911');
  await waitFor(() => expect(screen.getByText('1 of 200 shipments')).toBeOnTheScreen());

  await restartApp(environment);
  await pressButton(/^New self-DRS/);

  expect(await screen.findByText('DS48209922')).toBeOnTheScreen();
  expect(screen.queryByText('DS48209911')).toBeNull();
});
