import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { AppState } from "react-native";
import type { NetworkStatus } from "../network";

export const expoNetwork: NetworkStatus = {
  subscribe(listener) {
    const reportState = (state: NetworkState) => listener(state.isConnected !== false);
    const readState = () => void getNetworkStateAsync().then(reportState);

    readState();
    const networkSubscription = addNetworkStateListener(reportState);
    // A suspended app receives no network events.
    const appStateSubscription = AppState.addEventListener("change", readState);
    return () => {
      networkSubscription.remove();
      appStateSubscription.remove();
    };
  },
};
