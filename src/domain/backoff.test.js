import { getRetryDelayMs } from './backoff';

test('doubles the delay from 30 s to 15 minutes', () => {
  const delaySeconds = [0, 1, 2, 3, 4, 5, 2000].map((count) => getRetryDelayMs(count) / 1000);

  expect(delaySeconds).toEqual([30, 60, 120, 240, 480, 900, 900]);
});
