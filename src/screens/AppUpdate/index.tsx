import { useTranslation } from "react-i18next";
import { LoadFailureBanner } from "../../components/layout/LoadFailureBanner";
import { GateScreen } from "../../components/safety/GateScreen";
import { Banner } from "../../components/ui/Banner";
import { Button } from "../../components/ui/Button";
import { EmptyState } from "../../components/ui/EmptyState";
import { useUnsavedEditCount } from "../../hooks/api/useQueuedEdits";
import { useStoreUrl } from "../../hooks/api/useStoreUrl";
import { useDeviceServices } from "../../services/DeviceServices";

export function AppUpdateScreen() {
  const { t } = useTranslation();
  const { systemApps } = useDeviceServices();
  const { data: storeUrl, isLoadingError, refetch } = useStoreUrl();
  const unsavedEditCount = useUnsavedEditCount();

  return (
    <GateScreen>
      <EmptyState title={t("appUpdate.title")} message={t("appUpdate.message")} />
      {unsavedEditCount > 0 && (
        <Banner
          icon="cloud-upload-outline"
          tone="primary"
          message={t("appUpdate.unsavedEdits", { count: unsavedEditCount })}
          caption={t("appUpdate.unsavedEditsCaption")}
        />
      )}
      {isLoadingError && <LoadFailureBanner onRetry={refetch} />}
      {storeUrl ? (
        <Button label={t("appUpdate.openStore")} onPress={() => systemApps.openUrl(storeUrl)} />
      ) : null}
    </GateScreen>
  );
}
