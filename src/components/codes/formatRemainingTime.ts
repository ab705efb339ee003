import { secondsInDay, secondsInHour, secondsInMinute } from "date-fns/constants";
import { t } from "i18next";

/** Returns "7일 남음", "24시간 남음" or "9:58 남음". */
export function formatRemainingTime(secondCount: number): string {
  if (secondCount >= 2 * secondsInDay) {
    return t("linking.code.daysLeft", { count: Math.round(secondCount / secondsInDay) });
  }
  if (secondCount >= secondsInHour) {
    return t("linking.code.hoursLeft", { count: Math.round(secondCount / secondsInHour) });
  }
  return t("linking.code.minutesLeft", {
    minutes: Math.floor(secondCount / secondsInMinute),
    seconds: String(secondCount % secondsInMinute).padStart(2, "0"),
  });
}
