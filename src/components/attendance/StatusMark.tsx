import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Schemas } from "../../api/types";
import { SPACE, type ColorName } from "../../constants/theme";
import { Row } from "../ui/Flex";
import type { IconName } from "../../types/icons";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";

type Status = Schemas["AttendanceStatus"];

const MARK_SIZE = 18;

const MARKS_BY_STATUS: Record<Status, { name: IconName; color: ColorName; size?: number }> = {
  present: { name: "checkmark-circle", color: "successText" },
  absent: { name: "close-circle", color: "dangerText" },
  excused: { name: "remove-circle", color: "secondaryText" },
  extraVisit: { name: "add-circle", color: "primaryText" },
  closed: { name: "moon", color: "textMuted", size: 14 },
  upcoming: { name: "ellipse-outline", color: "textMuted", size: 14 },
  untracked: { name: "remove", color: "textMuted", size: 14 },
};

const LEGEND_ORDER: Status[] = [
  "present",
  "absent",
  "excused",
  "extraVisit",
  "closed",
  "upcoming",
  "untracked",
];

/** Keeps its size without a status, so that the numbers of a week stay aligned. */
export function StatusMark({ status }: { status?: Status }) {
  return (
    <View style={styles.mark}>
      {status && <Icon size={MARK_SIZE} {...MARKS_BY_STATUS[status]} />}
    </View>
  );
}

export function StatusLegend({ statuses }: { statuses: Status[] }) {
  const { t } = useTranslation();
  return (
    <Row aria-hidden wrap justify="center" style={styles.legend}>
      {LEGEND_ORDER.filter((status) => statuses.includes(status)).map((status) => (
        <Row key={status} gap="xs">
          <StatusMark status={status} />
          <Text variant="caption" color="textMuted">
            {t(`attendance.calendar.status.${status}`)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE + SPACE.xs,
    alignItems: "center",
    justifyContent: "center",
  },
  legend: { columnGap: SPACE.md, paddingTop: SPACE.sm },
});
