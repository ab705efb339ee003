import { t } from "i18next";
import { useCallback } from "react";
import { useDeviceServices } from "../../services/DeviceServices";
import { showDialog } from "../../state/dialog";
import {
  useNotificationPromptsStore,
  type NotificationPromptReason,
} from "../../state/notificationPrompts";
import { useRequestDevicePermission } from "./useDevicePermission";

/**
 * Returns the function to call when notifications first matter. It explains their use, once for
 * each reason, and shows the system prompt only if the user agrees: iOS allows a single prompt.
 */
export function useNotificationPrompt() {
  const { notifications } = useDeviceServices();
  const requestPermission = useRequestDevicePermission("notifications");

  return useCallback(
    async (reason: NotificationPromptReason): Promise<void> => {
      if ((await notifications.getPermission()) !== "undetermined") return;
      if (useNotificationPromptsStore.getState()[reason] === "shown") return;

      useNotificationPromptsStore.setState({ [reason]: "shown" });
      const isConfirmed = await showDialog({
        title: t("notifications.prompt.title"),
        message: t(`notifications.prompt.reasons.${reason}`),
        confirmLabel: t("notifications.turnOn"),
        cancelLabel: t("notifications.prompt.notNow"),
      });
      if (isConfirmed) await requestPermission();
    },
    [notifications, requestPermission],
  );
}
