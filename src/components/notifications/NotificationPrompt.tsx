import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { useNotificationPrompt } from "../../hooks/device/useNotificationPrompt";
import type { NotificationPromptReason } from "../../state/notificationPrompts";

/** Requests the notification permission when its screen is focused. */
export function NotificationPrompt({ reason }: { reason: NotificationPromptReason }) {
  const promptForNotifications = useNotificationPrompt();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) void promptForNotifications(reason);
  }, [isFocused, promptForNotifications, reason]);
  return null;
}
