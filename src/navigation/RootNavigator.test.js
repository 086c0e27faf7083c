import { screen } from '@testing-library/react-native';

import { findButton, pressButton, renderApp, restartApp } from '../../dev/testing/renderApp';

afterEach(() => jest.restoreAllMocks());

test('when the database does not open, Retry resumes the session', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const environment = await renderApp({ tasks: [{}] });
  let openDatabase;
  await restartApp({
    restartProcess() {
      const { device } = environment.restartProcess();
      openDatabase = jest.spyOn(device.database, 'open').mockRejectedValue(new Error('I/O error'));
      return environment;
    },
  });
  await screen.findByText('Doorstamp could not open its storage');
  openDatabase.mockRestore();

  await pressButton('Retry');

  expect(await findButton('Next stop')).toBeOnTheScreen();
});
