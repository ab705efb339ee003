import type { DeviceServices } from "../src/services/DeviceServices";
import { browserAudio } from "./standIns/audio";
import { simulatedLocation } from "./standIns/location";
import { browserNetwork } from "./standIns/network";
import { simulatedNotifications } from "./standIns/notifications";
import { browserPdf } from "./standIns/pdf";
import { simulatedQrScanner } from "./standIns/qrScanner";
import { recordedSystemApps } from "./standIns/systemApps";
import { browserTokenStorage } from "./standIns/tokenStorage";

export function createBrowserServices(): DeviceServices {
  return {
    audio: browserAudio,
    haptics: { play: () => undefined },
    keepAwake: { activate: () => () => undefined },
    location: simulatedLocation,
    network: browserNetwork,
    notifications: simulatedNotifications,
    pdf: browserPdf,
    qrScanner: simulatedQrScanner,
    systemApps: recordedSystemApps,
    tokenStorage: browserTokenStorage,
  };
}
