import { useTranslation } from "react-i18next";
import { ChildLocationRow } from "../../../components/safety/ChildLocationRow";
import { IconTile } from "../../../components/ui/IconTile";
import { ListRow } from "../../../components/ui/ListRow";
import { useChildSafetyStatuses } from "../../../hooks/api/useChildLocation";
import { useChild } from "../../../hooks/api/useHousehold";
import { useDeviceServices } from "../../../services/DeviceServices";

/** The ways to find a child who has not arrived. */
export function ContactRows({ childId }: { childId: string }) {
  const { t } = useTranslation();
  const { systemApps } = useDeviceServices();
  const { name, phone } = useChild(childId).child ?? {};
  const safetyStatus = useChildSafetyStatuses().find((status) => status.childId === childId);

  return (
    <>
      {phone && (
        <ListRow
          leading={<IconTile icon="call" tone="success" />}
          title={t("alarm.guardian.callChild", { name })}
          onPress={() => systemApps.openDialer(phone)}
        />
      )}
      {safetyStatus?.isPaired && (
        <ChildLocationRow childId={childId} shareStatus={safetyStatus.shareStatus} />
      )}
    </>
  );
}
