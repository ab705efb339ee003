import { useTranslation } from "react-i18next";
import { Card } from "../../../components/ui/Card";
import { IconTile } from "../../../components/ui/IconTile";
import { ListRow } from "../../../components/ui/ListRow";
import { Text } from "../../../components/ui/Text";

export function AttendanceNumberCard({ attendanceNumber }: { attendanceNumber: number }) {
  const { t } = useTranslation();
  return (
    <Card variant="list">
      <ListRow
        leading={<IconTile icon="keypad" tone="warning" />}
        title={t("familyInvites.attendanceNumber.label")}
        caption={t("familyInvites.attendanceNumber.caption")}
        trailing={
          <Text selectable isTabular variant="title">
            {attendanceNumber}
          </Text>
        }
      />
    </Card>
  );
}
