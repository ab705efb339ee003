import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { NOTIFICATION_CHANNELS, type NotificationChannel } from "../notifications";

const CHANNEL_IMPORTANCE: Record<NotificationChannel, Notifications.AndroidImportance> = {
  attendance: Notifications.AndroidImportance.HIGH,
  safety: Notifications.AndroidImportance.MAX,
  general: Notifications.AndroidImportance.DEFAULT,
};

/**
 * Android fixes a channel's importance and vibration when it is created, so changing either needs
 * a new suffix: here, in app.config.ts and in the server's FCM client.
 */
export function getChannelId(channel: NotificationChannel): string {
  return `${channel}-v2`;
}

export async function configureChannels(names: Record<NotificationChannel, string>): Promise<void> {
  if (Platform.OS !== "android") return;
  for (const channel of NOTIFICATION_CHANNELS) {
    await Notifications.setNotificationChannelAsync(getChannelId(channel), {
      name: names[channel],
      importance: CHANNEL_IMPORTANCE[channel],
      enableVibrate: true,
    });
    // The id of the first release had no suffix.
    await Notifications.deleteNotificationChannelAsync(channel);
  }
}
