import type { DeviceServices } from "./DeviceServices";
import { expoAudio } from "./expo/audio";
import { expoDeviceName } from "./expo/deviceName";
import { expoFilePicker } from "./expo/filePicker";
import { expoHaptics } from "./expo/haptics";
import { expoKeepAwake } from "./expo/keepAwake";
import { createExpoLinks } from "./expo/links";
import { expoLocation } from "./expo/location";
import { expoMapHost } from "./expo/mapHost";
import { expoNetwork } from "./expo/network";
import { expoNotifications } from "./expo/notifications";
import { expoPdf } from "./expo/pdf";
import { expoQrScanner } from "./expo/qrScanner";
import { expoSystemApps } from "./expo/systemApps";
import { expoTokenStorage } from "./expo/tokenStorage";
import { expoWorkbooks } from "./expo/workbooks";

export function createExpoServices(): DeviceServices {
  return {
    audio: expoAudio,
    deviceName: expoDeviceName,
    filePicker: expoFilePicker,
    haptics: expoHaptics,
    keepAwake: expoKeepAwake,
    links: createExpoLinks(),
    location: expoLocation,
    mapHost: expoMapHost,
    network: expoNetwork,
    notifications: expoNotifications,
    pdf: expoPdf,
    qrScanner: expoQrScanner,
    systemApps: expoSystemApps,
    tokenStorage: expoTokenStorage,
    workbooks: expoWorkbooks,
  };
}
