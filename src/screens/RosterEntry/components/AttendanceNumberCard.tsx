import { useTranslation } from "react-i18next";
import { Card } from "../../../components/ui/Card";
import { Row } from "../../../components/ui/Flex";
import { IconButton } from "../../../components/ui/IconButton";
import { IconTile } from "../../../components/ui/IconTile";
import { ListRow } from "../../../components/ui/ListRow";
import { Text } from "../../../components/ui/Text";
import { useReissueAttendanceNumber } from "../../../hooks/api/useKiosks";
import { useCurrentAcademy } from "../../../hooks/useCurrentAcademy";
import { showDialog } from "../../../state/dialog";

interface AttendanceNumberCardProps {
  rosterEntryId: string;
  attendanceNumber: number;
}

export function AttendanceNumberCard({
  rosterEntryId,
  attendanceNumber,
}: AttendanceNumberCardProps) {
  const { t } = useTranslation();
  const canReissue = useCurrentAcademy().hasPermission("manageRoster");
  const reissue = useReissueAttendanceNumber();

  async function confirmAndReissue() {
    const isConfirmed = await showDialog({
      title: t("familyInvites.reissue.title"),
      message: t("familyInvites.reissue.message"),
      confirmLabel: t("familyInvites.reissue.confirm"),
    });
    if (isConfirmed) await reissue.mutateAsync(rosterEntryId);
  }

  return (
    <Card variant="list">
      <ListRow
        leading={<IconTile icon="keypad" tone="warning" />}
        title={t("familyInvites.attendanceNumber.label")}
        caption={t("familyInvites.attendanceNumber.caption")}
        trailing={
          <Row>
            <Text selectable isTabular variant="title">
              {attendanceNumber}
            </Text>
            {canReissue && (
              <IconButton
                icon="refresh"
                label={t("familyInvites.reissue.open")}
                onPress={confirmAndReissue}
              />
            )}
          </Row>
        }
      />
    </Card>
  );
}
