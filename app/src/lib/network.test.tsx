import { onNetworkReturn } from './network';

const WIFI = { type: 'WIFI', isConnected: true, isInternetReachable: true };
const LOGIN_PAGE = { ...WIFI, isInternetReachable: false };
const CELLULAR = { ...WIFI, type: 'CELLULAR' };
const NONE = { type: 'NONE', isConnected: false, isInternetReachable: false };

test.each([
  ['a signal that only wavers', [WIFI, WIFI, WIFI], 1],
  ['a lost network', [NONE, NONE], 0],
  ['the same network again after a gap', [WIFI, NONE, WIFI], 2],
  ['coming home', [CELLULAR, WIFI], 2],
  ['a login page', [LOGIN_PAGE, WIFI], 2],
])('%s', (_name, states, returns) => {
  const { listeners } = jest.requireMock('expo-network');
  const listener = jest.fn();
  const stop = onNetworkReturn(listener);
  for (const state of states) listeners.forEach((report) => report(state));
  stop();
  expect(listener).toHaveBeenCalledTimes(returns);
  expect(listeners.size).toBe(0);
});
