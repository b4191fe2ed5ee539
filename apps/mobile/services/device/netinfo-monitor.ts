import NetInfo from "@react-native-community/netinfo"
import type { NetworkMonitor } from "./network-monitor"

export function createNetinfoMonitor(apiUrl: string): NetworkMonitor {
  // Left alone, netinfo probes a Google host. What matters here is whether our own server answers.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.status === 200,
  })
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  }
}
