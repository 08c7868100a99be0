import NetInfo from '@react-native-community/netinfo';

import type { NetworkStatus } from '@/services/appServices';

export function createNetworkStatus(): NetworkStatus {
  // By default NetInfo polls a Google address to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    async isOffline() {
      const { isConnected } = await NetInfo.fetch();
      // isConnected is null when the state is unknown.
      return isConnected === false;
    },
  };
}
