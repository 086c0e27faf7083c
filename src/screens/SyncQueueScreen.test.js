import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '../../dev/testing/renderApp';
import {
  deliverFirstTaskOffline,
  deliverFirstTaskWithFault,
  rejectFirstTask,
} from '../../dev/testing/screenSetup';

async function openQueue(prepare) {
  const environment = await renderApp({ tasks: [{ awb: 'DS10000001' }], prepare });
  await pressButton('Sync queue');
  return environment;
}

test('lists the waiting record and its signature while offline', async () => {
  await openQueue(deliverFirstTaskOffline);

  expect(await screen.findByText('Delivery DS10000001')).toBeOnTheScreen();
  expect(screen.getByText('Signature DS10000001')).toBeOnTheScreen();
  expect(screen.getByText('You are offline')).toBeOnTheScreen();
});

test('shows the retry count, the last error and the next try of a failed upload', async () => {
  await openQueue(deliverFirstTaskWithFault({ path: '/media', status: 500, count: 100 }));

  const errorText = /^The server had a problem\. Next try at \d\d:\d\d\.$/;
  expect(await screen.findByText(errorText)).toBeOnTheScreen();
  expect(screen.getByText(/KB · [1-9] retr(y|ies)$/)).toBeOnTheScreen();
});

test('Retry all resends a rejected item', async () => {
  const { server } = await openQueue(rejectFirstTask);
  await screen.findByText('The server did not accept this.');

  await pressButton('Retry all');

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
  expect(server.state.attempts.size).toBe(1);
});

test('lists an attempt that clashed as in review', async () => {
  await openQueue(deliverFirstTaskWithFault({ path: '/attempts', status: 409 }));

  expect(await screen.findByText('Another attempt reached the server first.')).toBeOnTheScreen();
});
