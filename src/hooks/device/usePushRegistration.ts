import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { registerPushToken, unregisterPushToken } from "../../api/notifications";
import { useDeviceServices } from "../../services/DeviceServices";
import type { DeviceNotifications, PushToken } from "../../services/notifications";
import { useSession } from "../../state/session";
import { useAppResume } from "./useAppResume";
import { useDevicePermission } from "./useDevicePermission";
import { useIsOnline } from "./useIsOnline";

/**
 * FCM and APNs accept a push for a phone that may not show it. Such a phone has no token on the
 * server, so that an alarm goes by mail and the student is not told that it was sent.
 */
async function syncPushToken(notifications: DeviceNotifications, rotatedToken?: PushToken) {
  try {
    if ((await notifications.getPermission()) !== "granted") {
      await unregisterPushToken();
      return;
    }
    const pushToken = rotatedToken ?? (await notifications.getPushToken());
    if (pushToken) await registerPushToken(pushToken);
  } catch {
    // The user cannot act on this failure. The next resume or reconnection repeats the call.
  }
}

/** Keeps the Android channel names in the app's language and the session's push token current. */
export function usePushRegistration(): void {
  const { t } = useTranslation();
  const { notifications } = useDeviceServices();
  const sessionToken = useSession()?.token;
  const isOnline = useIsOnline();
  const permissionStatus = useDevicePermission("notifications").status;

  useEffect(() => {
    void notifications.configureChannels({
      attendance: t("notifications.channels.attendance"),
      safety: t("notifications.channels.safety"),
      general: t("notifications.channels.general"),
    });
  }, [notifications, t]);

  useEffect(() => {
    if (!sessionToken || !isOnline || !permissionStatus) return;
    void syncPushToken(notifications);
    return notifications.subscribeToPushToken((token) => void syncPushToken(notifications, token));
  }, [notifications, sessionToken, isOnline, permissionStatus]);

  useAppResume(() => {
    if (sessionToken) void syncPushToken(notifications);
  });
}
