import { create } from "zustand";
import type { Sound } from "../src/services/audio";
import type { LocationAccess, Position, PositionUpdateMode } from "../src/services/location";
import type { DeviceNotification } from "../src/services/notifications";
import type { PdfDocument } from "../src/services/pdf";
import type { PermissionStatus } from "../src/services/permission";
import { createPositionAtDistance } from "./samplePosition";

/** What the stand-ins report. The dev panel and the end-to-end tests change it. */
export interface DeviceSimulation {
  isPanelHidden: boolean;
  isOffline: boolean;
  locationAccess: LocationAccess;
  /** Null simulates a position timeout. */
  position: Position | null;
  positionUpdateMode: PositionUpdateMode;
  cameraPermission: PermissionStatus;
  /** The code in front of the camera. The scanner resets it to null on delivery. */
  qrPayload: string | null;
  notificationPermission: PermissionStatus;
  /** Null simulates Expo Go. */
  pushToken: string | null;
  /** Reset to null on delivery. */
  receivedNotification: DeviceNotification | null;
  /** Reset to null on delivery. Set before launch, it simulates a cold start. */
  tappedNotification: DeviceNotification | null;
  /** Reset to null on delivery. Set before launch, it simulates a cold start. */
  openedLink: string | null;
  playingSound: Sound | null;
  lastSharedPdf: PdfDocument | null;
  /** What the app asked of the operating system, oldest first. */
  systemCalls: { name: string; argument?: string }[];
}

export const useDeviceSimulation = create<DeviceSimulation>(() => ({
  isPanelHidden: false,
  isOffline: false,
  locationAccess: "granted",
  position: createPositionAtDistance(80),
  positionUpdateMode: "background",
  cameraPermission: "granted",
  qrPayload: null,
  notificationPermission: "granted",
  pushToken: `preview-${Math.random().toString(36).slice(2)}`,
  receivedNotification: null,
  tappedNotification: null,
  openedLink: null,
  playingSound: null,
  lastSharedPdf: null,
  systemCalls: [],
}));

export function recordSystemCall(name: string, argument?: string): Promise<void> {
  useDeviceSimulation.setState(({ systemCalls }) => ({
    systemCalls: [...systemCalls, { name, argument }],
  }));
  return Promise.resolve();
}

type EventKey = "openedLink" | "qrPayload" | "receivedNotification" | "tappedNotification";

/** Delivers the current and each later value of `key` once. Returns the function that unsubscribes. */
export function subscribeToSimulatedEvent<Key extends EventKey>(
  key: Key,
  listener: (value: NonNullable<DeviceSimulation[Key]>) => unknown,
): () => void {
  function deliverEvent(): void {
    const value = useDeviceSimulation.getState()[key];
    if (value === null) return;
    useDeviceSimulation.setState({ [key]: null });
    listener(value);
  }

  deliverEvent();
  return useDeviceSimulation.subscribe(deliverEvent);
}
