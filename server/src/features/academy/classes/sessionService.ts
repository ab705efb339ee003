import type { Database } from "../../../db/query.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import { getDayRange } from "./dateRanges.ts";
import type { ClassSession, ClassSessionKey, DateRange } from "./schemas.ts";
import { listSessionRows, type SessionRow, type SessionScope } from "./sessionQueries.ts";
import { getSessionState } from "./sessionRules.ts";

export interface SessionRoster {
  classSession: ClassSession;
  /** The class's students and the visitors who are enrolled and active on the session's date. */
  rosterEntryIds: string[];
  /** The class's students whose enrollment date is after the session's. */
  laterEntryIds: string[];
  /** The students who were added to this session as their make-up. */
  visitorEntryIds: string[];
}

function createSessionRoster(row: SessionRow): SessionRoster {
  const { id, classId, className, date, start, end, isAllDay, kind, originalDate } = row;
  const state = getSessionState(row);
  const note = state === "closed" ? (row.closureNote ?? "") : row.note;
  return {
    classSession: {
      id,
      classId,
      className,
      date,
      start,
      end,
      isAllDay,
      kind,
      state,
      originalDate,
      note,
    },
    rosterEntryIds: row.rosterEntryIds,
    laterEntryIds: row.laterEntryIds,
    visitorEntryIds: row.visitorEntryIds,
  };
}

/**
 * The only source of class sessions, in order of time. A session is held when its state is
 * "scheduled", and a student is expected at it when `rosterEntryIds` has their id.
 */
export async function listClassSessions(
  db: Database,
  scope: SessionScope,
  range: DateRange,
): Promise<SessionRoster[]> {
  return (await listSessionRows(db, scope, range)).map(createSessionRoster);
}

export async function getClassSession(db: Database, key: ClassSessionKey): Promise<SessionRoster> {
  const { accountId, classIds, date, classSessionId } = key;
  const rosters = await listClassSessions(db, { accountId, classIds }, getDayRange(date));
  const roster = rosters.find(({ classSession }) => classSession.id === classSessionId);
  if (roster) return roster;
  throw new ApiError("notFound", `classSessionId ${classSessionId} is not in scope on ${date}`);
}
