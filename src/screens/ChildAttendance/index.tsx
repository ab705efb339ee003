import { useTranslation } from "react-i18next";
import { AttendanceMonthShape } from "../../components/attendance/AttendanceMonthView";
import { QueryContent } from "../../components/layout/QueryContent";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { StackScreen } from "../../components/layout/StackScreen";
import { PeriodStepper } from "../../components/ui/PeriodStepper";
import { useChildAttendance } from "../../hooks/api/useAttendance";
import { useChild } from "../../hooks/api/useHousehold";
import { useAttendanceDate } from "../../hooks/time/useAttendanceDate";
import type { ScreenProps } from "../../types/navigation";
import { AcademyCalendars } from "./components/AcademyCalendars";

export function ChildAttendanceScreen({ route, navigation }: ScreenProps<"ChildAttendance">) {
  const { t } = useTranslation();
  const currentMonth = useAttendanceDate().slice(0, 7);
  // A tapped notification replaces the parameters, so an open screen returns to the current month.
  const { childId, academyId, month = currentMonth } = route.params;
  const { child } = useChild(childId);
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
        {query.data?.items.length !== 0 && (
          <PeriodStepper month={month} onChange={(next) => navigation.setParams({ month: next })} />
        )}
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
