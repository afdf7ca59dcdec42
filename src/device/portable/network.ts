import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../types';

export function createNetwork(apiUrl: string): Network {
  NetInfo.configure({
    // Left alone, the library asks Google whether the internet is there.
    reachabilityUrl: `${apiUrl}/health`,
    useNativeReachability: false,
    // Any answer proves the connection. A failing server is an error to retry, not being offline.
    reachabilityTest: async () => true,
  });

  return {
    // Both fields are null until they are known, which is no reason to say "You're offline".
    watch: listener =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
