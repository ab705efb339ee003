import { isRunningInExpoGo } from "expo";
import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";
import { Platform } from "react-native";
import {
  POSITION_UPDATE_INTERVAL_MS,
  type DeviceLocation,
  type Position,
  type PositionListener,
  type PositionUpdateMode,
  type UpdateNotice,
} from "../location";
import { convertLocation, readPosition } from "./position";

const TASK_NAME = "positionUpdates";

// iOS ignores timeInterval. The tolerance accepts an Android update that arrives slightly early.
const MIN_REPORT_INTERVAL_MS = POSITION_UPDATE_INTERVAL_MS - 5_000;

const listeners = new Set<PositionListener>();
let lastStart: Promise<PositionUpdateMode> | undefined;
let lastReportTime = -Infinity;
let foregroundTimer: ReturnType<typeof setInterval> | undefined;

async function reportPosition(position: Position): Promise<void> {
  await Promise.allSettled(Array.from(listeners, (listener) => listener(position)));
}

/**
 * iOS starts with its cached fix, which the server would date as current. Android is not checked:
 * its timestamp can come from GPS, so a wrong device clock would discard every fix.
 */
function isCachedFix({ timestamp }: Location.LocationObject): boolean {
  return Platform.OS === "ios" && Date.now() - timestamp > POSITION_UPDATE_INTERVAL_MS;
}

// A background launch evaluates the bundle and runs the task without rendering.
defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
  const location = error ? undefined : data.locations.at(-1);
  if (!location || isCachedFix(location)) return;
  // The absolute value keeps updates running after the user sets the clock back.
  if (Math.abs(Date.now() - lastReportTime) < MIN_REPORT_INTERVAL_MS) return;
  lastReportTime = Date.now();
  await reportPosition(convertLocation(location));
});

async function pollPosition(): Promise<void> {
  const position = await readPosition();
  if (position && foregroundTimer !== undefined) await reportPosition(position);
}

function stopForegroundUpdates(): void {
  clearInterval(foregroundTimer);
  foregroundTimer = undefined;
}

function startForegroundUpdates(): "foreground" {
  stopForegroundUpdates();
  foregroundTimer = setInterval(() => void pollPosition(), POSITION_UPDATE_INTERVAL_MS);
  void pollPosition();
  return "foreground";
}

async function startBackgroundUpdates({ title, body }: UpdateNotice): Promise<PositionUpdateMode> {
  stopForegroundUpdates();
  lastReportTime = -Infinity;
  try {
    await Location.startLocationUpdatesAsync(TASK_NAME, {
      accuracy: Location.Accuracy.High,
      timeInterval: POSITION_UPDATE_INTERVAL_MS,
      // The defaults of these two options stop the updates while the phone is stationary.
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: title, notificationBody: body },
    });
    return "background";
  } catch {
    // Android refuses to start a foreground service while the app is not visible.
    return startForegroundUpdates();
  }
}

export const positionUpdates: Pick<
  DeviceLocation,
  "startUpdates" | "stopUpdates" | "subscribeToUpdates"
> = {
  startUpdates(notice) {
    lastStart = isRunningInExpoGo()
      ? Promise.resolve(startForegroundUpdates())
      : startBackgroundUpdates(notice);
    return lastStart;
  },

  async stopUpdates() {
    // A start that completed after this call would leave the updates running.
    await lastStart;
    stopForegroundUpdates();
    if (!isRunningInExpoGo() && (await Location.hasStartedLocationUpdatesAsync(TASK_NAME))) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  },

  subscribeToUpdates(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
};
