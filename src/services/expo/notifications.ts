import { isRunningInExpoGo } from "expo";
import { getIosPushNotificationServiceEnvironmentAsync } from "expo-application";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import type { DeviceNotification, DeviceNotifications, PushToken } from "../notifications";
import type { PermissionStatus } from "../permission";
import { enableForegroundNotifications, isLocalCopy } from "./foregroundNotifications";
import { configureChannels, getChannelId } from "./notificationChannels";

enableForegroundNotifications();

/** Android 13 and later report "denied" before the first prompt, so `canAskAgain` decides. */
function convertPermission(
  response: Notifications.NotificationPermissionsStatus,
): PermissionStatus {
  if (response.status === Notifications.PermissionStatus.GRANTED) return "granted";
  return !response.granted && response.canAskAgain ? "undetermined" : "denied";
}

async function convertPushToken(deviceToken: Notifications.DevicePushToken): Promise<PushToken> {
  const token = String(deviceToken.data);
  if (Platform.OS === "android") return { platform: "android", token };
  // An App Store build has no provisioning profile, so its environment is null.
  const environment = await getIosPushNotificationServiceEnvironmentAsync();
  const apnsEnvironment = environment === "development" ? "sandbox" : "production";
  return { platform: "ios", token, apnsEnvironment };
}

function convertNotification({ request }: Notifications.Notification): DeviceNotification {
  const { title, body, data } = request.content;
  return { title: title ?? "", body: body ?? "", data: data ?? {} };
}

export const expoNotifications: DeviceNotifications = {
  configureChannels,

  getPermission: () => Notifications.getPermissionsAsync().then(convertPermission),
  requestPermission: () => Notifications.requestPermissionsAsync().then(convertPermission),

  async getPushToken() {
    if (isRunningInExpoGo()) return null;
    return convertPushToken(await Notifications.getDevicePushTokenAsync());
  },

  subscribeToPushToken(listener) {
    if (isRunningInExpoGo()) return () => undefined;
    let lastToken: unknown;
    const subscription = Notifications.addPushTokenListener((deviceToken) => {
      // Every getPushToken call also emits this event, so a listener that calls it would loop.
      if (deviceToken.data === lastToken) return;
      lastToken = deviceToken.data;
      void convertPushToken(deviceToken).then(listener);
    });
    return () => subscription.remove();
  },

  subscribeToReceived(listener) {
    const subscription = Notifications.addNotificationReceivedListener((notification) => {
      if (!isLocalCopy(notification)) listener(convertNotification(notification));
    });
    return () => subscription.remove();
  },

  subscribeToTaps(listener) {
    let lastTapKey: string | undefined;
    function reportTap({ notification }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      // The tap that launched the app can arrive both as the stored response and as an event.
      const tapKey = `${notification.request.identifier}:${notification.date}`;
      if (tapKey === lastTapKey) return;
      lastTapKey = tapKey;
      listener(convertNotification(notification));
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) reportTap(launchResponse);
    return () => subscription.remove();
  },

  dismissAll: () => Notifications.dismissAllNotificationsAsync(),

  async scheduleLocal({ id, channel, date, ...content }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { ...content, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date,
        channelId: getChannelId(channel),
      },
    });
  },

  async cancelLocal(id) {
    await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.dismissNotificationAsync(id);
  },
};
