import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { AttendanceMonthView } from "../../../components/attendance/AttendanceMonthView";
import { DayEventList } from "../../../components/attendance/DayEventList";
import { Sheet } from "../../../components/overlays/Sheet";
import { Button } from "../../../components/ui/Button";
import { Card } from "../../../components/ui/Card";
import { ChipSelect } from "../../../components/ui/ChipSelect";
import { EmptyState } from "../../../components/ui/EmptyState";
import { Section } from "../../../components/ui/Section";
import { useAttendanceDate } from "../../../hooks/time/useAttendanceDate";
import { useRecordSheet } from "../../../hooks/useRecordSheet";
import { getDayRecords } from "../../../utils/attendance/calendar";
import { getSessionPresence } from "../../../utils/attendance/presence";
import { isUnchecked } from "../../../utils/attendance/rollCall";
import { formatDate } from "../../../utils/dates";
import { ContactRows } from "./ContactRows";

interface AcademyCalendarsProps {
  childId: string;
  month: string;
  attendanceMonths: Schemas["AttendanceMonth"][];
  /** Defaults to the first academy. */
  academyId?: string;
  onAcademyChange: (academyId: string) => void;
}

export function AcademyCalendars({
  childId,
  month,
  attendanceMonths,
  academyId,
  onAcademyChange,
}: AcademyCalendarsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useAttendanceDate();
  const daySheet = useRecordSheet<string>();
  const attendance =
    attendanceMonths.find((item) => item.academyId === academyId) ?? attendanceMonths[0];

  if (!attendance) {
    return (
      <EmptyState
        title={t("attendance.calendar.emptyTitle")}
        message={t("attendance.calendar.emptyMessage")}
        action={{
          label: t("attendance.calendar.enterInviteCode"),
          onPress: () => navigation.navigate("AcceptRosterInvite", { childId }),
        }}
      />
    );
  }

  function getReportAction({ id, date, state, status, report }: Schemas["StudentSession"]) {
    const isReportable =
      date >= today && state === "scheduled" && (isUnchecked(status) || report !== null);
    if (!isReportable) return undefined;
    return () => {
      daySheet.close();
      navigation.navigate("AbsenceReport", { childId, classSessionId: id });
    };
  }

  const selectedDay = getDayRecords(attendance, daySheet.record ?? today);
  const reportAction = selectedDay.classSessions.map(getReportAction).find(Boolean);
  const todayRecords = getDayRecords(attendance, today);
  const isMissing = todayRecords.classSessions.map(getSessionPresence).includes("notArrived");
  return (
    <>
      <ChipSelect
        label={t("attendance.calendar.academy")}
        options={attendanceMonths.map((item) => ({
          value: item.academyId,
          label: item.academyName,
        }))}
        value={attendance.academyId}
        onChange={onAcademyChange}
      />
      {todayRecords.classSessions.length + todayRecords.events.length > 0 && (
        <Section title={t("attendance.book.today")}>
          <Card variant="list">
            <DayEventList day={todayRecords} getSessionAction={getReportAction} />
            {isMissing && <ContactRows childId={childId} />}
          </Card>
        </Section>
      )}
      <AttendanceMonthView month={month} attendance={attendance} onSelectDate={daySheet.open} />
      {daySheet.record !== undefined && (
        <Sheet
          title={formatDate(daySheet.record, "monthDayWeekday")}
          footer={
            reportAction && <Button label={t("absenceReports.form.title")} onPress={reportAction} />
          }
          {...daySheet.props}
        >
          <DayEventList day={selectedDay} getSessionAction={getReportAction} />
        </Sheet>
      )}
    </>
  );
}
