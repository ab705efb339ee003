import type { DatabaseContext } from "../../../dependencies.ts";
import { formatSeoulDate, formatSeoulTime } from "../../../time/seoulTime.ts";
import { listCalendarDays, summarizeDays } from "./calendar.ts";
import { listMonthRows, type MonthScope } from "./monthQueries.ts";
import type { AttendanceMonth } from "./schemas.ts";

/** Returns each roster entry's visits against its scheduled classes in `month` (YYYY-MM). */
export async function listAttendanceMonths(
  { db, clock }: DatabaseContext,
  scope: MonthScope,
  month: string,
): Promise<AttendanceMonth[]> {
  const now = clock.now();
  const localTime = { date: formatSeoulDate(now), time: formatSeoulTime(now) };
  const rows = await listMonthRows(db, scope, month, localTime.date);
  return rows.map(({ records, ...entry }) => {
    const days = listCalendarDays(records, month, localTime);
    return { ...entry, summary: summarizeDays(days), days };
  });
}
