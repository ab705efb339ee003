import { useTranslation } from "react-i18next";
import { useTodayAttendance } from "../../hooks/api/useAttendance";
import { useFamilyClassSessions } from "../../hooks/api/useFamilyPlanner";
import { useToday } from "../../hooks/time/useToday";
import { findSessionPresence } from "../../utils/attendance/linkedSessions";
import { formatDate } from "../../utils/dates";
import { excludeCancelled } from "../../utils/family/classSessions";

/** Returns the number of classes to attend today, or the date when there is none. */
export function useSubtitle(): string {
  const { t } = useTranslation();
  const today = useToday();
  const { childDays } = useTodayAttendance();
  const count = excludeCancelled(useFamilyClassSessions([today]).classSessions).filter(
    (classSession) =>
      !["excused", "absenceReported"].includes(findSessionPresence(childDays, classSession)),
  ).length;
  return count > 0 ? t("studentHome.classCount", { count }) : formatDate(today, "monthDayWeekday");
}
