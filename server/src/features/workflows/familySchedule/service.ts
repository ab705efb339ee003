import type { DatabaseContext } from "../../../dependencies.ts";
import { formatSeoulDate, getWeekday, shiftDate } from "../../../time/seoulTime.ts";
import { listLinkedSchedules } from "./linkedSchedules.ts";
import { listScheduledEnrollments } from "./queries.ts";
import type { FamilySchedule } from "./schemas.ts";

const DAY_COUNT = 14;

/** Covers this week and the next, from Monday. */
export async function getFamilySchedule(
  { db, clock }: DatabaseContext,
  childIds: string[],
): Promise<FamilySchedule> {
  const today = formatSeoulDate(clock.now());
  const daysSinceMonday = (getWeekday(today) + 6) % 7;
  const startDate = shiftDate(today, -daysSinceMonday);
  const endDate = shiftDate(startDate, DAY_COUNT - 1);
  return {
    endDate,
    enrollments: await listScheduledEnrollments(db, childIds, startDate.slice(0, 7)),
    linkedSchedules: await listLinkedSchedules(db, childIds, { startDate, endDate }),
  };
}
