import { useTranslation } from "react-i18next";
import { useChildSafetyStatuses } from "../../hooks/api/useChildLocation";
import { formatInstant } from "../../utils/dates";
import { Card } from "../ui/Card";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";
import { LocationChip } from "./LocationChip";

/** Lists the children who are sharing their location or recently sounded the alarm. */
export function ChildSafetyCard() {
  const { t } = useTranslation();
  const statuses = useChildSafetyStatuses().filter(
    ({ share, alarmAt }) => share !== null || alarmAt !== null,
  );
  if (statuses.length === 0) return null;

  return (
    <Card variant="list">
      {statuses.map(({ childId, childName: name, alarmAt }) => {
        const chip = <LocationChip childId={childId} childName={name} />;
        return alarmAt === null ? (
          <ListRow
            key={childId}
            leading={<IconTile icon="radio" tone="accent" />}
            title={name}
            caption={t("safety.family.sharing")}
            trailing={chip}
          />
        ) : (
          <ListRow
            key={childId}
            leading={<IconTile icon="megaphone" tone="danger" />}
            title={name}
            titleColor="dangerText"
            caption={t("safety.family.alarm", { time: formatInstant(alarmAt, "time") })}
            trailing={chip}
          />
        );
      })}
    </Card>
  );
}
