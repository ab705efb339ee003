import { t } from "i18next";
import { formatDate, getSeoulDate, shiftDate } from "./dates";

function formatDayHeading(date: string, today: string): string {
  if (date === today) return t("notifications.today");
  if (date === shiftDate(today, -1)) return t("notifications.yesterday");
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return formatDate(date, isCurrentYear ? "monthDayWeekday" : "fullDate");
}

/** Returns a heading for the first of each Seoul day's items, by item id. `items` is sorted by time. */
export function getDayHeadings(items: { id: string; createdAt: string }[], now: Date) {
  const headings = new Map<string, string>();
  let previousDate: string | undefined;
  for (const { id, createdAt } of items) {
    const date = getSeoulDate(createdAt);
    if (date !== previousDate) headings.set(id, formatDayHeading(date, getSeoulDate(now)));
    previousDate = date;
  }
  return headings;
}
