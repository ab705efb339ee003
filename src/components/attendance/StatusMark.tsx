import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SPACE } from "../../constants/theme";
import type { DayMark } from "../../utils/attendance/calendar";
import { Row } from "../ui/Flex";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { PRESENCE_TILES } from "./presenceTiles";

const MARK_SIZE = 16;

const LEGEND_ORDER: DayMark[] = [
  "present",
  "late",
  "absent",
  "excused",
  "extraVisit",
  "notArrived",
  "unrecorded",
  "cancelled",
  "closed",
  "upcoming",
];

/** One icon for each session. Keeps its height without any, so that a week's numbers stay aligned. */
export function StatusMarks({ marks }: { marks: DayMark[] }) {
  return (
    <Row wrap justify="center" style={styles.marks}>
      {marks.map((mark, index) => (
        <Icon
          key={index}
          size={MARK_SIZE}
          name={PRESENCE_TILES[mark].icon}
          color={`${PRESENCE_TILES[mark].tone}Text`}
        />
      ))}
    </Row>
  );
}

export function StatusLegend({ marks }: { marks: DayMark[] }) {
  const { t } = useTranslation();
  return (
    <Row aria-hidden wrap justify="center" style={styles.legend}>
      {LEGEND_ORDER.filter((mark) => marks.includes(mark)).map((mark) => (
        <Row key={mark} gap="xs">
          <StatusMarks marks={[mark]} />
          <Text variant="caption" color="textMuted">
            {t(`attendance.presence.${mark}`)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  marks: { minHeight: MARK_SIZE + 6, alignContent: "center" },
  legend: { columnGap: SPACE.md, paddingTop: SPACE.sm },
});
