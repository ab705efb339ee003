import { useTranslation } from "react-i18next";
import { useTodayAttendance } from "../../hooks/api/useAttendance";
import { useFamilyClassSessions } from "../../hooks/api/useFamilyPlanner";
import { useToday } from "../../hooks/time/useToday";
import { formatDate } from "../../utils/dates";
import { excludeCancelled } from "../../utils/family/classSessions";
import { isSameLink } from "../../utils/family/fees";

/** Returns the number of classes to attend today, or the date when there is none. */
export function useSubtitle(): string {
  const { t } = useTranslation();
  const today = useToday();
  const excusedDays = useTodayAttendance().childDays?.filter((day) => day.isExcused) ?? [];
  const count = excludeCancelled(useFamilyClassSessions([today]).classSessions).filter(
    (classSession) => !excusedDays.some((day) => isSameLink(day, classSession)),
  ).length;
  return count > 0 ? t("studentHome.classCount", { count }) : formatDate(today, "monthDayWeekday");
}
