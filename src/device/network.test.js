import NetInfo from '@react-native-community/netinfo';

import { network } from './network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

const OFFLINE = { isConnected: false, isInternetReachable: false };
const UNVALIDATED = { isConnected: true, isInternetReachable: false };
const ONLINE = { isConnected: true, isInternetReachable: true };

function getReportedValues(states) {
  const values = [];
  network.subscribe(({ isConnected }) => values.push(isConnected));
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  states.forEach((state) => emitState(state));
  return values;
}

test('an unknown connection counts as connected', async () => {
  NetInfo.fetch.mockResolvedValueOnce({ isConnected: null });

  expect(await network.isConnected()).toBe(true);
});

test('reports a connection, and again when its captive portal is passed', () => {
  expect(getReportedValues([OFFLINE, UNVALIDATED, ONLINE])).toEqual([false, true, true]);
});

test('ignores a change of signal strength', () => {
  expect(getReportedValues([ONLINE, { ...ONLINE, details: { strength: 40 } }])).toEqual([true]);
});
