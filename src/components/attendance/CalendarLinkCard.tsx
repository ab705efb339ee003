import { useTranslation } from "react-i18next";
import { Card } from "../ui/Card";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";

export function CalendarLinkCard({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <Card variant="list">
      <ListRow
        leading={<IconTile icon="calendar" tone="success" />}
        title={t("attendance.calendar.open")}
        caption={t("attendance.calendar.openCaption")}
        onPress={onPress}
      />
    </Card>
  );
}
