import { isPingDue } from './pingFilter';

const LAST_PING_FIX = { lat: 12.97, lng: 77.64, accuracyM: 10, timestamp: 1_000_000 };

function buildFix({ seconds, northM = 0, accuracyM = 10 }) {
  const timestamp = LAST_PING_FIX.timestamp + seconds * 1000;
  return { ...LAST_PING_FIX, lat: LAST_PING_FIX.lat + northM / 111_195, accuracyM, timestamp };
}

test.each([
  ['is due just before 5 minutes, so that pings do not drift', { seconds: 290 }, true],
  ['is not due after 4.5 minutes', { seconds: 270 }, false],
  ['is due after 200 m', { seconds: 30, northM: 201 }, true],
  ['is not due after 190 m', { seconds: 30, northM: 190 }, false],
  [
    'is not due for jitter within the accuracy',
    { seconds: 30, northM: 400, accuracyM: 600 },
    false,
  ],
  ['is not due for a fix older than the last ping', { seconds: -600, northM: 900 }, false],
])('a ping %s', (_name, change, isDue) => {
  expect(isPingDue(LAST_PING_FIX, buildFix(change), LAST_PING_FIX.timestamp + 300_000)).toBe(isDue);
});

test('a ping is due after the clock is set back', () => {
  const fix = buildFix({ seconds: -600 });

  expect(isPingDue(LAST_PING_FIX, fix, fix.timestamp)).toBe(true);
});
