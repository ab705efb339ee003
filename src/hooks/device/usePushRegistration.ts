import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { registerPushToken } from "../../api/notifications";
import { useDeviceServices } from "../../services/DeviceServices";
import type { DeviceNotifications, PushToken } from "../../services/notifications";
import { useSession } from "../../state/session";
import { useAppResume } from "./useAppResume";
import { useIsOnline } from "./useIsOnline";

async function registerDevice(notifications: DeviceNotifications, rotatedToken?: PushToken) {
  try {
    const pushToken = rotatedToken ?? (await notifications.getPushToken());
    if (pushToken) await registerPushToken(pushToken);
  } catch {
    // The user cannot act on this failure. The next resume or reconnection registers again.
  }
}

/** Keeps the Android channel names in the app's language and the session's push token current. */
export function usePushRegistration(): void {
  const { t } = useTranslation();
  const { notifications } = useDeviceServices();
  const sessionToken = useSession()?.token;
  const isOnline = useIsOnline();

  useEffect(() => {
    void notifications.configureChannels({
      attendance: t("notifications.channels.attendance"),
      safety: t("notifications.channels.safety"),
      general: t("notifications.channels.general"),
    });
  }, [notifications, t]);

  useEffect(() => {
    if (!sessionToken || !isOnline) return;
    void registerDevice(notifications);
    return notifications.subscribeToPushToken((token) => void registerDevice(notifications, token));
  }, [notifications, sessionToken, isOnline]);

  useAppResume(() => {
    if (sessionToken) void registerDevice(notifications);
  });
}
