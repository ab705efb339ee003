import type { DevicePermission } from "./permission";

export const NOTIFICATION_CHANNELS = ["attendance", "safety", "general"] as const;
export type NotificationChannel = (typeof NOTIFICATION_CHANNELS)[number];

export type PushToken =
  | { platform: "android"; token: string }
  | { platform: "ios"; token: string; apnsEnvironment: "sandbox" | "production" };

export interface DeviceNotification {
  title: string;
  body: string;
  /** The sender's payload. Validate it before use. */
  data: Record<string, unknown>;
}

interface LocalNotification extends DeviceNotification {
  /** Scheduling an id again replaces the earlier notification. */
  id: string;
  channel: NotificationChannel;
  date: Date;
}

type Subscribe<Value> = (listener: (value: Value) => void) => () => void;

export interface DeviceNotifications extends DevicePermission {
  /** Creates or renames the Android channels. Android shows no permission prompt before this. */
  configureChannels: (names: Record<NotificationChannel, string>) => Promise<void>;
  /** Null in Expo Go. Rejects when the push service is unreachable or not configured. */
  getPushToken: () => Promise<PushToken | null>;
  subscribeToPushToken: Subscribe<PushToken>;
  /** Reports a notification that arrives while the app is visible. */
  subscribeToReceived: Subscribe<DeviceNotification>;
  /** Reports each tap once, including the one that launched the app. */
  subscribeToTaps: Subscribe<DeviceNotification>;
  /** Removes the app's notifications from the notification center and the lock screen. */
  dismissAll: () => Promise<void>;
  scheduleLocal: (notification: LocalNotification) => Promise<void>;
  /** Also removes the notification if it is already shown. */
  cancelLocal: (id: string) => Promise<void>;
}
