import { screen } from '@testing-library/react-native';

import { findButton, pressButton, renderApp } from '../../dev/testing/renderApp';

afterEach(() => jest.restoreAllMocks());

test('after a render error, Restart returns to Home with the queue intact', async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp({
    tasks: [{}, { lat: 12.97, lng: 77.64 }],
    prepare(environment) {
      environment.device.components.StopMap = function FailingMap() {
        throw new Error('The map failed to render');
      };
      environment.server.failNext({ path: '/attempts', status: 500, count: 100 });
      return environment.deliver(environment.tasks[0]);
    },
  });
  await pressButton('Deliveries');
  await pressButton('Map');
  await screen.findByText('Something went wrong');

  await pressButton('Restart');

  expect(await findButton('Sync queue, 1 pending')).toBeOnTheScreen();
});
