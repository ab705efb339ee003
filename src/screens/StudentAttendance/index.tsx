import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  AttendanceMonthShape,
  AttendanceMonthView,
} from "../../components/attendance/AttendanceMonthView";
import { StudentDaySheet } from "../../components/attendance/StudentDaySheet";
import { QueryContent } from "../../components/layout/QueryContent";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { StackScreen } from "../../components/layout/StackScreen";
import { PeriodStepper } from "../../components/ui/PeriodStepper";
import { useStudentAttendance } from "../../hooks/api/useAttendanceBook";
import { useRecordSheet } from "../../hooks/useRecordSheet";
import { useStudentNames } from "../../hooks/useStudentNames";
import type { ScreenProps } from "../../types/navigation";
import { getDayRecords } from "../../utils/attendance/calendar";
import { getSeoulMonth } from "../../utils/dates";

export function StudentAttendanceScreen({ route }: ScreenProps<"StudentAttendance">) {
  const { t } = useTranslation();
  const { rosterEntryId, studentName: name } = route.params;
  const { formatStudentName } = useStudentNames();
  const [month, setMonth] = useState(getSeoulMonth);
  const query = useStudentAttendance(rosterEntryId, month);
  const daySheet = useRecordSheet<string>();

  return (
    <StackScreen
      title={t("attendance.calendar.namedTitle", { name: formatStudentName(rosterEntryId, name) })}
    >
      <ScrollContent onRefresh={query.refetch}>
        <PeriodStepper month={month} onChange={setMonth} />
        <QueryContent query={query} skeleton={<AttendanceMonthShape />}>
          {(attendance) => (
            <AttendanceMonthView
              month={month}
              attendance={attendance}
              onSelectDate={daySheet.open}
            />
          )}
        </QueryContent>
      </ScrollContent>
      {query.data && daySheet.record !== undefined && (
        <StudentDaySheet
          key={daySheet.key}
          student={{ id: rosterEntryId, name }}
          day={getDayRecords(query.data, daySheet.record)}
          {...daySheet.props}
        />
      )}
    </StackScreen>
  );
}
