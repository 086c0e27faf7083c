import { screen } from '@testing-library/react-native';

import { findButton, pressButton, renderApp } from '../../dev/testing/renderApp';

afterEach(() => jest.restoreAllMocks());

test('shows a skeleton until the query has data', async () => {
  const { agent } = await renderApp({ tasks: [{}] });
  const summary = await agent.queries.getDaySummary();
  let resolveQuery;
  jest
    .spyOn(agent.queries, 'getDaySummary')
    .mockReturnValue(new Promise((resolve) => (resolveQuery = resolve)));
  await pressButton('Cash in hand');
  await screen.findByRole('progressbar', { name: 'Loading' });

  resolveQuery(summary);

  expect(await screen.findByText('Cash to hand over')).toBeOnTheScreen();
  expect(screen.queryByRole('progressbar')).toBeNull();
});

test('after a failed query, Retry opens the screen', async () => {
  const { agent } = await renderApp({ tasks: [{}] });
  const query = jest.spyOn(agent.queries, 'getDaySummary').mockRejectedValue(new Error('I/O'));
  await pressButton('Cash in hand');
  await screen.findByText('This could not be opened');
  query.mockRestore();

  await pressButton('Retry');

  expect(await findButton('End duty')).toBeOnTheScreen();
});

test('after a failed query, Retry fills Home', async () => {
  let query;
  await renderApp({
    tasks: [{}],
    prepare({ agent }) {
      query = jest.spyOn(agent.queries, 'getWorkday').mockRejectedValue(new Error('I/O'));
    },
  });
  await screen.findByText('This could not be opened');
  query.mockRestore();

  await pressButton('Retry');

  expect(await findButton('Next stop')).toBeOnTheScreen();
});
