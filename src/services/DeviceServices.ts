import { createContext, use } from "react";
import type { DeviceAudio } from "./audio";
import type { FilePicker } from "./filePicker";
import type { Haptics } from "./haptics";
import type { KeepAwake } from "./keepAwake";
import type { DeviceLinks } from "./links";
import type { DeviceLocation } from "./location";
import type { MapHost } from "./mapHost";
import type { NetworkStatus } from "./network";
import type { DeviceNotifications } from "./notifications";
import type { Pdf } from "./pdf";
import type { QrScanner } from "./qrScanner";
import type { SystemApps } from "./systemApps";
import type { TokenStorage } from "./tokenStorage";
import type { Workbooks } from "./workbooks";

/** Everything that the app needs from the device. The entry point passes the implementations. */
export interface DeviceServices {
  audio: DeviceAudio;
  /** Such as "Galaxy S25". Null when the system does not provide it. */
  deviceName: string | null;
  filePicker: FilePicker;
  haptics: Haptics;
  keepAwake: KeepAwake;
  links: DeviceLinks;
  location: DeviceLocation;
  mapHost: MapHost;
  network: NetworkStatus;
  notifications: DeviceNotifications;
  pdf: Pdf;
  qrScanner: QrScanner;
  systemApps: SystemApps;
  tokenStorage: TokenStorage;
  workbooks: Workbooks;
}

export const DeviceServicesContext = createContext<DeviceServices | null>(null);

export function useDeviceServices(): DeviceServices {
  const services = use(DeviceServicesContext);
  if (!services) throw new Error("useDeviceServices requires a DeviceServicesContext provider");
  return services;
}
