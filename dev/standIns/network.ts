import type { NetworkStatus } from "../../src/services/network";
import { useDeviceSimulation } from "../deviceSimulation";

/** The preview reaches the API on the same computer, whatever the browser's own status is. */
export const browserNetwork: NetworkStatus = {
  subscribe(listener) {
    listener(true);
    return () => undefined;
  },
};

/** Also reports offline while the dev panel's switch is on. */
export function addOfflineSwitch(network: NetworkStatus): NetworkStatus {
  return {
    subscribe(listener) {
      let isDeviceOnline = true;
      const reportStatus = () =>
        listener(isDeviceOnline && !useDeviceSimulation.getState().isOffline);
      const unsubscribeFromSwitch = useDeviceSimulation.subscribe(reportStatus);
      const unsubscribeFromDevice = network.subscribe((isOnline) => {
        isDeviceOnline = isOnline;
        reportStatus();
      });
      return () => {
        unsubscribeFromSwitch();
        unsubscribeFromDevice();
      };
    },
  };
}
