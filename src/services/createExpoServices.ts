import type { DeviceServices } from "./DeviceServices";
import { expoHaptics } from "./expo/haptics";
import { expoNetwork } from "./expo/network";
import { expoSystemApps } from "./expo/systemApps";
import { expoTokenStorage } from "./expo/tokenStorage";

export function createExpoServices(): DeviceServices {
  return {
    haptics: expoHaptics,
    network: expoNetwork,
    systemApps: expoSystemApps,
    tokenStorage: expoTokenStorage,
  };
}
