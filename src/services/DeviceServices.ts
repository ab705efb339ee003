import { createContext, use } from "react";
import type { Haptics } from "./haptics";
import type { NetworkStatus } from "./network";
import type { SystemApps } from "./systemApps";
import type { TokenStorage } from "./tokenStorage";

/** Everything that the app needs from the device. The entry point passes the implementations. */
export interface DeviceServices {
  haptics: Haptics;
  network: NetworkStatus;
  systemApps: SystemApps;
  tokenStorage: TokenStorage;
}

export const DeviceServicesContext = createContext<DeviceServices | null>(null);

export function useDeviceServices(): DeviceServices {
  const services = use(DeviceServicesContext);
  if (!services) throw new Error("useDeviceServices requires a DeviceServicesContext provider");
  return services;
}
