import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { PRESENCE_TILES } from "../../../components/attendance/presenceTiles";
import { LocationChip } from "../../../components/safety/LocationChip";
import { Column, Row } from "../../../components/ui/Flex";
import { IconTile } from "../../../components/ui/IconTile";
import { ListRow } from "../../../components/ui/ListRow";
import type { ChildStatus } from "../../../utils/attendance/presence";
import { describeChildStatus } from "../../../utils/attendance/text";
import { formatSubjectName } from "../../../utils/family/childNames";

interface ChildStatusRowProps extends ChildStatus {
  hasLocationChip: boolean;
}

export function ChildStatusRow({ hasLocationChip, ...status }: ChildStatusRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { day, presence } = status;
  const { childId, childName, academyId } = day;

  return (
    <Row gap="sm">
      <Column fill>
        <ListRow
          leading={<IconTile {...PRESENCE_TILES[presence]} />}
          title={t(`attendance.today.title.${presence}`, {
            name: childName,
            subject: formatSubjectName(childName),
          })}
          caption={describeChildStatus(status)}
          hasChevron={!hasLocationChip}
          onPress={() => navigation.navigate("ChildAttendance", { childId, academyId })}
        />
      </Column>
      {hasLocationChip && <LocationChip childId={childId} childName={childName} />}
    </Row>
  );
}
