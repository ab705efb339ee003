import { CommonActions, useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import * as v from "valibot";
import { listChangedQueries } from "../cache/queriesByPush";
import { invalidateQueries } from "../cache/queryClient";
import { useMarkNotificationsRead } from "../hooks/api/useNotifications";
import { usePushRegistration } from "../hooks/device/usePushRegistration";
import { useDeviceServices } from "../services/DeviceServices";
import type { DeviceNotification } from "../services/notifications";
import { closeDialog } from "../state/dialog";
import { useSession } from "../state/session";
import { switchToNotificationTarget } from "../sync/modeSync";
import { createNotificationAction } from "../utils/notificationRoutes";

const pushDataSchema = v.object({
  notificationId: v.string(),
  userId: v.string(),
  kind: v.string(),
  childId: v.optional(v.string()),
  academyId: v.optional(v.string()),
  recordId: v.optional(v.string()),
});

function refreshQueries({ data }: DeviceNotification): void {
  void invalidateQueries(listChangedQueries(String(data.kind)));
}

/** Mount this once navigation is ready: it handles the tap that launched the app immediately. */
export function PushHandler() {
  const { notifications } = useDeviceServices();
  const navigation = useNavigation();
  const userId = useSession()?.userId;
  const markRead = useMarkNotificationsRead();
  usePushRegistration();

  const handleTap = useEffectEvent((notification: DeviceNotification) => {
    const { success, output: data } = v.safeParse(pushDataSchema, notification.data);
    // A local notification has other data, and a push can outlive its account's session.
    if (!success || data.userId !== userId) return;

    refreshQueries(notification);
    markRead.mutate({ notificationId: data.notificationId });
    // A dialog would cover the screen that opens, which may be a child's alarm.
    closeDialog(false);
    switchToNotificationTarget(data);
    navigation.dispatch(createNotificationAction(data) ?? CommonActions.navigate("Notifications"));
  });

  useEffect(() => notifications.subscribeToReceived(refreshQueries), [notifications]);
  useEffect(
    () => notifications.subscribeToTaps((notification) => handleTap(notification)),
    [notifications],
  );
  return null;
}
