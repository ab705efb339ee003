import type { Database } from "../../../db/query.ts";
import type { ClassSession, DateRange } from "../../academy/classes/schemas.ts";
import { listStudentClassSessions } from "../../academy/classes/sessionService.ts";
import { listEntriesWithClasses } from "./queries.ts";
import type { LinkedSchedule } from "./schemas.ts";

/** Lists the class sessions of each linked academy that has put the child in a class. */
export async function listLinkedSchedules(
  db: Database,
  childIds: string[],
  range: DateRange,
): Promise<LinkedSchedule[]> {
  const entries = await listEntriesWithClasses(db, childIds, range);
  const rosters = await listStudentClassSessions(db, entries, range);
  return entries.map(({ rosterEntryId, childId, academyId, academyName, subject }) => ({
    childId,
    academyId,
    academyName,
    subject,
    classSessions: rosters
      .filter(({ rosterEntryIds }) => rosterEntryIds.includes(rosterEntryId))
      .map(({ classSession }) => {
        const { date, start, end, isAllDay } = classSession;
        return { date, start, end, isAllDay, status: getStatus(classSession) };
      }),
  }));
}

function getStatus({ state, kind }: ClassSession) {
  if (state !== "scheduled") return "cancelled";
  return kind === "regular" ? "scheduled" : kind;
}
