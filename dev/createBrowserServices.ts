import type { DeviceServices } from "../src/services/DeviceServices";
import { browserNetwork } from "./standIns/network";
import { recordedSystemApps } from "./standIns/systemApps";
import { browserTokenStorage } from "./standIns/tokenStorage";

export function createBrowserServices(): DeviceServices {
  return {
    haptics: { play: () => undefined },
    network: browserNetwork,
    systemApps: recordedSystemApps,
    tokenStorage: browserTokenStorage,
  };
}
