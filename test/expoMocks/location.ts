import { Platform } from "react-native";

const INITIAL_DEVICE = { isAppVisible: true, isGranted: true, isTaskRunning: false };

/** The phone that the mock of expo-location runs on. */
export const locationDevice = { ...INITIAL_DEVICE };

export function resetLocationDevice(): void {
  Object.assign(locationDevice, INITIAL_DEVICE);
}

export const Accuracy = { High: 4 };

export const hasServicesEnabledAsync = () => Promise.resolve(true);

export function getForegroundPermissionsAsync() {
  const granted = locationDevice.isGranted;
  const details =
    Platform.OS === "ios"
      ? { ios: { scope: granted ? "whenInUse" : "none", accuracy: "full" } }
      : { android: { accuracy: granted ? "fine" : "none" } };
  return Promise.resolve({ granted, status: granted ? "granted" : "denied", ...details });
}

/** In the background, LocationModule.kt throws. iOS accepts the task and delivers nothing to it. */
export function startLocationUpdatesAsync(): Promise<void> {
  if (locationDevice.isAppVisible) locationDevice.isTaskRunning = true;
  else if (Platform.OS === "android") {
    return Promise.reject(new Error("ForegroundServiceStartNotAllowedException"));
  }
  return Promise.resolve();
}

export const hasStartedLocationUpdatesAsync = () => Promise.resolve(locationDevice.isTaskRunning);

export function stopLocationUpdatesAsync(): Promise<void> {
  locationDevice.isTaskRunning = false;
  return Promise.resolve();
}

/** Never settles, as for an app in the background that has only the foreground permission. */
export const getCurrentPositionAsync = () => new Promise(jest.fn());
