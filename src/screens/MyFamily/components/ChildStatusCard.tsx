import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { PRESENCE_TILES } from "../../../components/attendance/presenceTiles";
import { LocationChip } from "../../../components/safety/LocationChip";
import { Card } from "../../../components/ui/Card";
import { Column, Row } from "../../../components/ui/Flex";
import { IconTile } from "../../../components/ui/IconTile";
import { ListRow } from "../../../components/ui/ListRow";
import type { ChildStatus } from "../../../utils/attendance/presence";
import { appendParticle, describeChildDay } from "../../../utils/attendance/text";

export function ChildStatusCard({ day, presence }: ChildStatus) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { childId, childName, academyId } = day;

  return (
    <Card variant="list">
      <Row gap="sm">
        <Column fill>
          <ListRow
            leading={<IconTile {...PRESENCE_TILES[presence]} />}
            title={t(`attendance.today.title.${presence}`, {
              name: childName,
              subject: appendParticle(childName, "이/가"),
            })}
            caption={describeChildDay(day)}
            hasChevron={false}
            onPress={() => navigation.navigate("ChildAttendance", { childId, academyId })}
          />
        </Column>
        <LocationChip childId={childId} childName={childName} />
      </Row>
    </Card>
  );
}
