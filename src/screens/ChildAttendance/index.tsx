import { useState } from "react";
import { useTranslation } from "react-i18next";
import { AttendanceMonthShape } from "../../components/attendance/AttendanceMonthView";
import { QueryContent } from "../../components/layout/QueryContent";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { StackScreen } from "../../components/layout/StackScreen";
import { PeriodStepper } from "../../components/ui/PeriodStepper";
import { useChildAttendance } from "../../hooks/api/useAttendance";
import { useChild } from "../../hooks/api/useHousehold";
import type { ScreenProps } from "../../types/navigation";
import { getSeoulMonth } from "../../utils/dates";
import { AcademyCalendars } from "./components/AcademyCalendars";

export function ChildAttendanceScreen({ route, navigation }: ScreenProps<"ChildAttendance">) {
  const { t } = useTranslation();
  const { childId, academyId } = route.params;
  const { child } = useChild(childId);
  const [month, setMonth] = useState(getSeoulMonth);
  const query = useChildAttendance(childId, month);

  return (
    <StackScreen
      title={
        child
          ? t("attendance.calendar.namedTitle", { name: child.name })
          : t("attendance.calendar.title")
      }
    >
      <ScrollContent onRefresh={query.refetch}>
        {query.data?.items.length !== 0 && <PeriodStepper month={month} onChange={setMonth} />}
        <QueryContent query={query} skeleton={<AttendanceMonthShape />}>
          {({ items }) => (
            <AcademyCalendars
              childId={childId}
              month={month}
              attendanceMonths={items}
              academyId={academyId}
              onAcademyChange={(id) => navigation.setParams({ academyId: id })}
            />
          )}
        </QueryContent>
      </ScrollContent>
    </StackScreen>
  );
}
