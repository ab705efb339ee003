import * as Notifications from "expo-notifications";
import * as v from "valibot";

const COPY_ID_PREFIX = "copy:";

const dataMessageTriggerSchema = v.object({
  remoteMessage: v.object({ notification: v.null(), data: v.object({ channelId: v.string() }) }),
});

/** Android does not pass an FCM data message to the handler, so a local copy is shown instead. */
function showDataMessage({ request }: Notifications.Notification): void {
  const { success, output: trigger } = v.safeParse(dataMessageTriggerSchema, request.trigger);
  if (!success) return;
  const { title, body, data } = request.content;
  void Notifications.scheduleNotificationAsync({
    identifier: COPY_ID_PREFIX + request.identifier,
    content: { title, body, data, sound: true },
    trigger: { channelId: trigger.remoteMessage.data.channelId },
  });
}

export function isLocalCopy({ request }: Notifications.Notification): boolean {
  return request.identifier.startsWith(COPY_ID_PREFIX);
}

/** Shows the notifications that arrive while the app is visible, which are hidden by default. */
export function enableForegroundNotifications(): void {
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });
  Notifications.addNotificationReceivedListener(showDataMessage);
}
