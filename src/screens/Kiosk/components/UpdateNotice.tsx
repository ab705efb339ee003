import { useTranslation } from "react-i18next";
import { EmptyState } from "../../../components/ui/EmptyState";
import { useStoreUrl } from "../../../hooks/api/useStoreUrl";
import { useDeviceServices } from "../../../services/DeviceServices";

export function UpdateNotice() {
  const { t } = useTranslation();
  const { systemApps } = useDeviceServices();
  const storeUrl = useStoreUrl().data;
  const action = storeUrl
    ? { label: t("appUpdate.openStore"), onPress: () => systemApps.openUrl(storeUrl) }
    : undefined;
  return (
    <EmptyState
      title={t("appUpdate.title")}
      message={t("appUpdate.kioskMessage")}
      action={action}
    />
  );
}
