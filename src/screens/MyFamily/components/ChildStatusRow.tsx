import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { PRESENCE_TILES } from "../../../components/attendance/presenceTiles";
import { LocationChip } from "../../../components/safety/LocationChip";
import { Column, Row } from "../../../components/ui/Flex";
import { IconTile } from "../../../components/ui/IconTile";
import { ListRow } from "../../../components/ui/ListRow";
import type { ChildStatus } from "../../../utils/attendance/presence";
import { describeChildDay } from "../../../utils/attendance/text";
import { formatSubjectName } from "../../../utils/family/childNames";

interface ChildStatusRowProps extends ChildStatus {
  hasLocationChip: boolean;
}

export function ChildStatusRow({ day, presence, hasLocationChip }: ChildStatusRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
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
          caption={describeChildDay(day)}
          hasChevron={!hasLocationChip}
          onPress={() => navigation.navigate("ChildAttendance", { childId, academyId })}
        />
      </Column>
      {hasLocationChip && <LocationChip childId={childId} childName={childName} />}
    </Row>
  );
}
