import NetInfo from "@react-native-community/netinfo";

import type { NetworkMonitor } from "../platform";

export function createNetworkMonitor(apiUrl: string): NetworkMonitor {
  // NetInfo probes a Google address unless it is given another one.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health/live` });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected, type }) =>
        listener({ isOnline: isConnected !== false, isCellular: type === "cellular" }),
      ),
  };
}
