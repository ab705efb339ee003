import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useChildSafetyStatuses } from "../../hooks/api/useChildLocation";
import { useColors } from "../../hooks/useColors";
import { formatInstant } from "../../utils/dates";
import { formatSubjectName } from "../../utils/family/childNames";
import { NotificationPermissionBanner } from "../notifications/NotificationPermissionBanner";
import { Card } from "../ui/Card";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";
import { LocationChip } from "./LocationChip";
import { SHARE_TILES } from "./shareTiles";

/**
 * A card for each child who has an active alarm or is sharing their location, and a warning when
 * this phone cannot show an alarm's push.
 */
export function ChildSafetyCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const statuses = useChildSafetyStatuses();

  const cards = statuses.map(({ childId, childName, alarmAt, shareStatus }) => {
    if (alarmAt !== null) {
      return (
        <Card key={childId} variant="list" style={{ backgroundColor: colors.dangerSoft }}>
          <ListRow
            leading={<IconTile icon="megaphone" tone="danger" />}
            title={t("alarm.guardian.active", { name: formatSubjectName(childName) })}
            titleColor="dangerText"
            caption={t("alarm.guardian.checkNow", { time: formatInstant(alarmAt, "time") })}
            onPress={() => navigation.navigate("ChildAlarm", { childId })}
          />
        </Card>
      );
    }
    return (
      shareStatus && (
        <Card key={childId} variant="list">
          <ListRow
            leading={<IconTile {...SHARE_TILES[shareStatus]} />}
            title={childName}
            caption={t(`safety.family.share.${shareStatus}`)}
            trailing={<LocationChip childId={childId} childName={childName} />}
          />
        </Card>
      )
    );
  });

  return (
    <>
      {cards}
      {statuses.some(({ isPaired }) => isPaired) && <NotificationPermissionBanner />}
    </>
  );
}
