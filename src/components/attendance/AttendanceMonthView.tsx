import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { Schemas } from "../../api/types";
import { SPACE } from "../../constants/theme";
import { useToday } from "../../hooks/time/useToday";
import { HeroCardShape } from "../skeletons/SkeletonShapes";
import { Card } from "../ui/Card";
import { Footnote } from "../ui/Footnote";
import { MonthCalendar } from "../ui/MonthCalendar";
import { MonthSummaryCard } from "./MonthSummaryCard";
import { StatusLegend, StatusMark } from "./StatusMark";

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
    const status = attendance.days.find((day) => day.date === date)?.status;
    const label = status ? t(`attendance.calendar.status.${status}`) : "";
    return { element: <StatusMark status={status} />, label };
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
        <StatusLegend statuses={attendance.days.map((day) => day.status)} />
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
