import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { Schemas } from "../../api/types";
import { SPACE } from "../../constants/theme";
import { useToday } from "../../hooks/time/useToday";
import { listDayMarks } from "../../utils/attendance/calendar";
import { HeroCardShape } from "../skeletons/SkeletonShapes";
import { Card } from "../ui/Card";
import { Footnote } from "../ui/Footnote";
import { MonthCalendar } from "../ui/MonthCalendar";
import { MonthSummaryCard } from "./MonthSummaryCard";
import { StatusLegend, StatusMarks } from "./StatusMark";

interface AttendanceMonthViewProps {
  month: string;
  attendance: Schemas["AttendanceMonth"];
  onSelectDate: (date: string) => void;
}

/** A student's month: the rate, and a calendar that outlines today. */
export function AttendanceMonthView({ month, attendance, onSelectDate }: AttendanceMonthViewProps) {
  const { t } = useTranslation();
  const today = useToday();

  function getDayMark(date: string) {
    const marks = attendance.days.filter((day) => day.date === date).flatMap(listDayMarks);
    const label = marks.map((mark) => t(`attendance.presence.${mark}`)).join(", ");
    return { element: <StatusMarks marks={marks} />, label };
  }

  return (
    <>
      <MonthSummaryCard month={month} summary={attendance.summary} />
      <Card style={styles.calendar}>
        <MonthCalendar
          month={month}
          selectedDate={today}
          onSelectDate={onSelectDate}
          getDayMark={getDayMark}
        />
        <StatusLegend marks={attendance.days.flatMap(listDayMarks)} />
      </Card>
      <Footnote>{t("attendance.calendar.rateNote")}</Footnote>
    </>
  );
}

export function AttendanceMonthShape() {
  return (
    <>
      <HeroCardShape bodyHeight={44} />
      <HeroCardShape bodyHeight={220} />
    </>
  );
}

const styles = StyleSheet.create({ calendar: { paddingHorizontal: SPACE.sm } });
