import NetInfo from '@react-native-community/netinfo';

import { createNetworkStatus } from './networkStatus';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), fetch: jest.fn() }));

it.each([
  { isConnected: false, isOffline: true },
  { isConnected: true, isOffline: false },
  { isConnected: null, isOffline: false },
])(
  'reports isOffline $isOffline when isConnected is $isConnected',
  async ({ isConnected, isOffline }) => {
    // With its reachability check off, NetInfo reports isInternetReachable as false.
    NetInfo.fetch.mockResolvedValue({ isConnected, isInternetReachable: false });

    expect(await createNetworkStatus().isOffline()).toBe(isOffline);
  },
);

it("turns off NetInfo's reachability requests", () => {
  createNetworkStatus();

  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});
