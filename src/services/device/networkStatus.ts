import NetInfo from '@react-native-community/netinfo';
import type { NetworkStatus } from '../types';

export function createNetworkStatus(): NetworkStatus {
  // The default reachability probe polls a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    addReconnectListener(listener) {
      let wasOffline = false;
      return NetInfo.addEventListener(({ isConnected }) => {
        const isOffline = isConnected === false;
        if (wasOffline && !isOffline) {
          listener();
        }
        wasOffline = isOffline;
      });
    },
  };
}
