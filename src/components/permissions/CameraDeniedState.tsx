import { useTranslation } from "react-i18next";
import { useDeviceServices } from "../../services/DeviceServices";
import { EmptyState } from "../ui/EmptyState";

export function CameraDeniedState() {
  const { t } = useTranslation();
  const { systemApps } = useDeviceServices();
  return (
    <EmptyState
      title={t("permissions.cameraDenied.title")}
      message={t("permissions.cameraDenied.message")}
      action={{ label: t("common.openSettings"), onPress: systemApps.openSettings }}
    />
  );
}
