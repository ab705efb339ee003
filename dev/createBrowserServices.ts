import type { DeviceServices } from "../src/services/DeviceServices";
import { subscribeToSimulatedEvent } from "./deviceSimulation";
import { browserAudio } from "./standIns/audio";
import { browserFilePicker } from "./standIns/filePicker";
import { simulatedLocation } from "./standIns/location";
import { browserMapHost } from "./standIns/mapHost";
import { browserNetwork } from "./standIns/network";
import { simulatedNotifications } from "./standIns/notifications";
import { browserPdf } from "./standIns/pdf";
import { simulatedQrScanner } from "./standIns/qrScanner";
import { recordedSystemApps } from "./standIns/systemApps";
import { browserTokenStorage } from "./standIns/tokenStorage";
import { browserWorkbooks } from "./standIns/workbooks";

export function createBrowserServices(): DeviceServices {
  return {
    audio: browserAudio,
    deviceName: "Galaxy S25",
    filePicker: browserFilePicker,
    haptics: { play: () => undefined },
    keepAwake: { activate: () => () => undefined },
    links: { subscribe: (listener) => subscribeToSimulatedEvent("openedLink", listener) },
    location: simulatedLocation,
    mapHost: browserMapHost,
    network: browserNetwork,
    notifications: simulatedNotifications,
    pdf: browserPdf,
    qrScanner: simulatedQrScanner,
    systemApps: recordedSystemApps,
    tokenStorage: browserTokenStorage,
    workbooks: browserWorkbooks,
  };
}
