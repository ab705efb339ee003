import type { DevicePermission } from "../../src/services/permission";
import { useDeviceSimulation } from "../deviceSimulation";

/** The simulated user accepts the prompt. A denied permission shows no prompt, as on iOS. */
export function createSimulatedPermission(
  key: "cameraPermission" | "notificationPermission",
): DevicePermission {
  const getPermission = () => Promise.resolve(useDeviceSimulation.getState()[key]);
  return {
    getPermission,
    async requestPermission() {
      if ((await getPermission()) === "undetermined")
        useDeviceSimulation.setState({ [key]: "granted" });
      return getPermission();
    },
  };
}
