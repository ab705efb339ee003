import { useTranslation } from "react-i18next";
import { useTodayAttendance } from "../../hooks/api/useAttendance";
import { useToday } from "../../hooks/time/useToday";
import { sumBy } from "../../utils/collections";
import { formatDate } from "../../utils/dates";

/** Returns the number of classes to attend today, or the date when there is none. */
export function useSubtitle(): string {
  const { t } = useTranslation();
  const today = useToday();
  const { childDays = [] } = useTodayAttendance();
  const count = sumBy(childDays, (day) => (day.isClosed || day.isExcused ? 0 : day.classes.length));
  return count > 0 ? t("studentHome.classCount", { count }) : formatDate(today, "monthDayWeekday");
}
