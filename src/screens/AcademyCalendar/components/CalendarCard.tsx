import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Schemas } from "../../../api/types";
import { Card } from "../../../components/ui/Card";
import { Row } from "../../../components/ui/Flex";
import { Icon } from "../../../components/ui/Icon";
import { MonthCalendar } from "../../../components/ui/MonthCalendar";
import { Text } from "../../../components/ui/Text";
import { SPACE } from "../../../constants/theme";
import { useColors } from "../../../hooks/useColors";

const MAX_DOT_COUNT = 4;
const DOT_COLORS = { regular: "primary", changed: "accent" } as const;

interface CalendarCardProps {
  calendar: Schemas["AcademyCalendar"];
  selectedDate: string;
  onSelectDate: (date: string) => void;
}

function getDotKind({ kind, state }: Schemas["ClassSession"]) {
  return kind === "regular" && state === "scheduled" ? "regular" : "changed";
}

/** A changed session's dot is also square, so that color is not the only signal. */
function SessionDot({ kind }: { kind: keyof typeof DOT_COLORS }) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.dot,
        kind === "regular" && styles.round,
        { backgroundColor: colors[DOT_COLORS[kind]] },
      ]}
    />
  );
}

export function CalendarCard({ calendar, selectedDate, onSelectDate }: CalendarCardProps) {
  const { t } = useTranslation();
  const closedIcon = <Icon name="moon" size={12} color="dangerText" />;

  function getDayMark(date: string) {
    const isClosed = calendar.days.some((day) => day.date === date && day.isClosed);
    const classSessions = calendar.classSessions.filter(
      (other) => other.date === date && other.state !== "closed",
    );
    const element = (
      <Row style={styles.marks}>
        {isClosed && closedIcon}
        {classSessions
          .map(getDotKind)
          .sort()
          .slice(0, MAX_DOT_COUNT)
          .map((kind, index) => (
            <SessionDot key={index} kind={kind} />
          ))}
      </Row>
    );
    const label = isClosed
      ? t("attendance.presence.closed")
      : t("classCalendar.sessionCount", { count: classSessions.length });
    return { element, label };
  }

  const legend = [
    { mark: <SessionDot kind="regular" />, label: t("classCalendar.session.unnamed") },
    { mark: <SessionDot kind="changed" />, label: t("classCalendar.changedLegend") },
    { mark: closedIcon, label: t("attendance.presence.closed") },
  ];
  return (
    <Card gap="sm" style={styles.card}>
      <MonthCalendar
        month={selectedDate.slice(0, 7)}
        selectedDate={selectedDate}
        onSelectDate={onSelectDate}
        getDayMark={getDayMark}
      />
      <Row aria-hidden wrap gap="md" justify="center">
        {legend.map(({ mark, label }) => (
          <Row key={label} gap="xs">
            {mark}
            <Text variant="caption" color="textMuted">
              {label}
            </Text>
          </Row>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACE.sm },
  marks: { height: 14, gap: 2 },
  dot: { width: 6, height: 6 },
  round: { borderRadius: 3 },
});
