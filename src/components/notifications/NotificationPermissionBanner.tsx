import { useTranslation } from "react-i18next";
import { useDevicePermission } from "../../hooks/device/useDevicePermission";
import { useDeviceServices } from "../../services/DeviceServices";
import { Banner } from "../ui/Banner";
import { TextButton } from "../ui/TextButton";

/** Renders nothing while the notification permission is granted. */
export function NotificationPermissionBanner() {
  const { t } = useTranslation();
  const { systemApps } = useDeviceServices();
  const { status, requestPermission } = useDevicePermission("notifications");
  if (status === undefined || status === "granted") return null;

  const action =
    status === "denied"
      ? { label: t("common.openSettings"), onPress: systemApps.openSettings }
      : { label: t("notifications.turnOn"), onPress: requestPermission };
  return (
    <Banner
      icon="notifications-off-outline"
      message={t("notifications.permissionOffTitle")}
      caption={t("notifications.permissionOffMessage")}
      action={<TextButton color="warningText" {...action} />}
    />
  );
}
