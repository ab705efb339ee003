import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SUBJECT_TILES } from "../../constants/domain";
import { RADIUS } from "../../constants/theme";
import { useColors } from "../../hooks/useColors";
import { formatTimeOfDay } from "../../utils/dates";
import type { FamilyClassSession } from "../../utils/family/classSessions";
import { formatSessionStatus } from "../../utils/family/classSessionText";
import { joinParts } from "../../utils/joinParts";
import { Column, Row } from "../ui/Flex";
import { ListRow, type ListRowProps } from "../ui/ListRow";
import { Tag } from "../ui/Tag";
import { Text } from "../ui/Text";

interface ClassSessionRowProps extends Pick<ListRowProps, "onPress"> {
  classSession: FamilyClassSession;
  childName?: string;
  /** The class's present state. A cancelled class shows none. */
  stateTag: ReactNode;
}

/** One class in a day's list. */
export function ClassSessionRow({
  classSession,
  childName,
  stateTag,
  onPress,
}: ClassSessionRowProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { start, end, label, subject, escortNote, status } = classSession;
  const isCancelled = status === "cancelled";
  const tone = isCancelled ? "neutral" : SUBJECT_TILES[subject].tone;
  const statusLabel = formatSessionStatus(classSession);

  return (
    <ListRow
      leading={
        <Row gap="sm">
          <Column style={styles.time}>
            <Text variant="secondary" weight="semiBold" isTabular>
              {formatTimeOfDay(start, "clockTime")}
            </Text>
            <Text variant="tag" weight="regular" color="textMuted">
              {formatTimeOfDay(start, "dayPeriod")}
            </Text>
          </Column>
          <View style={[styles.marker, { backgroundColor: colors[`${tone}Text`] }]} />
        </Row>
      }
      title={joinParts([childName, label])}
      titleColor={isCancelled ? "textMuted" : undefined}
      caption={joinParts([
        t("planner.today.until", { time: formatTimeOfDay(end, "clockTime") }),
        escortNote,
      ])}
      tags={statusLabel && <Tag tone="warning" label={statusLabel} />}
      trailing={!isCancelled && stateTag}
      hasChevron={false}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  time: { minWidth: 40 },
  marker: { width: 4, height: 38, borderRadius: RADIUS.pill },
});
