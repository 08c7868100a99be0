import NetInfo from '@react-native-community/netinfo';

import type { NetworkStatus } from '@/services/appServices';

export function createNetworkStatus(): NetworkStatus {
  // By default NetInfo polls a Google address to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    async isOffline() {
      const { isConnected } = await NetInfo.fetch();
      // null means unknown, and then a request is worth trying.
      return isConnected === false;
    },
  };
}
