import { addEventListener, type NetInfoState } from '@react-native-community/netinfo';
import { watchConnection } from './network';

test('only a connection that is known to be missing counts as offline', () => {
  const report = jest.fn();
  watchConnection(report);
  const [changed] = jest.mocked(addEventListener).mock.lastCall ?? [];
  for (const isConnected of [null, false, true])
    changed?.({ isConnected, isInternetReachable: false } as NetInfoState);
  expect(report.mock.calls.flat()).toEqual([true, false, true]);
});
