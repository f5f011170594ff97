import {
  addNetworkStateListener,
  getNetworkStateAsync,
  NetworkStateType,
  type NetworkState,
} from "expo-network";

import type { NetworkService } from "../types";

// On Android, `isConnected` is false on a transport that the module does not know (USB tethering)
// and `isInternetReachable` is false on LAN-only Wi-Fi. Only the type NONE rules a request out.
function hasNetwork(state: NetworkState): boolean {
  return state.type !== NetworkStateType.NONE;
}

export const deviceNetwork: NetworkService = {
  getIsConnected: () => getNetworkStateAsync().then(hasNetwork, () => true),
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(hasNetwork(state)));
    return () => subscription.remove();
  },
};
