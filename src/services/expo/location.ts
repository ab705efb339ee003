import * as Location from "expo-location";
import { findAccessFault, type DeviceLocation, type LocationAccess } from "../location";
import { readPosition } from "./position";
import { positionUpdates } from "./positionUpdates";

async function resolveAccess(
  permission: Location.LocationPermissionResponse,
): Promise<LocationAccess> {
  // Checked first, because iOS also reports a denied permission while the services are off.
  if (!(await Location.hasServicesEnabledAsync())) return "servicesOff";
  if (!permission.granted) return "permissionDenied";
  const isApproximate =
    permission.ios?.accuracy === "reduced" || permission.android?.accuracy === "coarse";
  return isApproximate ? "approximatePermission" : "granted";
}

async function requestAccess(): Promise<LocationAccess> {
  return resolveAccess(await Location.requestForegroundPermissionsAsync());
}

export const expoLocation: DeviceLocation = {
  ...positionUpdates,
  getAccess: async () => resolveAccess(await Location.getForegroundPermissionsAsync()),
  requestAccess,

  async getCurrentPosition(options) {
    const accessFault = findAccessFault(await requestAccess(), options);
    if (accessFault) return { status: accessFault };
    const position = await readPosition();
    return position ? { status: "located", position } : { status: "timeout" };
  },
};
