import { useTranslation } from "react-i18next";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";

export function CalendarLinkRow({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<IconTile icon="calendar" tone="success" />}
      title={t("attendance.calendar.open")}
      caption={t("attendance.calendar.openCaption")}
      onPress={onPress}
    />
  );
}
