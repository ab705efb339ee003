import sql, { type Sql } from "sql-template-tag";
import { bindArray } from "../../../db/bindArray.ts";
import { queryRows, type Database } from "../../../db/query.ts";
import type { AccountScope } from "../../../domain/academyRoles.ts";
import type { DayRow } from "./calendarQueries.ts";
import type { ClassSession, DateRange } from "./schemas.ts";
import { matchSlotOn, selectDates, selectDayColumns } from "./sqlFragments.ts";

/** The classes of a member, of some students, or of any accounts. */
type SessionScope = AccountScope | { rosterEntryIds: string[] } | { classIds: string[] };

export interface SessionRow extends Omit<ClassSession, "state">, DayRow {
  isCancelled: boolean;
  isReopened: boolean;
  /** The students of a make-up session. Null is the whole class. */
  selectedEntryIds: string[] | null;
  visitorEntryIds: string[];
}

function matchClasses(scope: SessionScope): Sql {
  if ("rosterEntryIds" in scope) {
    const rosterEntryIds = bindArray(scope.rosterEntryIds);
    return sql`class.id = ANY (ARRAY(
      SELECT class_id FROM roster_classes WHERE roster_entry_id = ANY (${rosterEntryIds})
      UNION
      SELECT class_id FROM class_session_changes WHERE visitor_entry_ids && ${rosterEntryIds}))`;
  }
  const isInAccount = "accountId" in scope ? sql`class.account_id = ${scope.accountId}` : sql`true`;
  return scope.classIds
    ? sql`${isInAccount} AND class.id = ANY (${bindArray(scope.classIds)})`
    : isInAccount;
}

/** One row for each slot of the relation `class` on each of its dates in `range`. */
function selectTimetableSessions(range: DateRange): Sql {
  const slotNumber = sql`row_number() OVER (PARTITION BY class.id, day.date ORDER BY start_time)`;
  return sql`
    SELECT get_class_session_id(class.id, day.date, ${slotNumber}) AS id,
      class_id, day.date, start_time, end_time, is_all_day, 'regular' AS kind
    FROM class JOIN timetable_slots AS slot ON slot.class_id = class.id
    JOIN ${selectDates(range)} AS day ON ${matchSlotOn(sql`day.date`)}`;
}

/** The moved and make-up sessions of the relation `class`, with the same columns. */
function selectRescheduledSessions({ startDate, endDate }: DateRange): Sql {
  return sql`
    SELECT class_session_id, class_id, date, start_time, end_time, false,
      CASE WHEN original_date IS NULL THEN 'makeUp' ELSE 'moved' END
    FROM class JOIN class_session_changes ON class_id = class.id
    WHERE date BETWEEN ${startDate} AND ${endDate}`;
}

/** A session without a `change` row gets the defaults. */
const CHANGE_COLUMNS = sql`
  change.original_date AS "originalDate", coalesce(change.note, '') AS note,
  change.is_cancelled IS TRUE AS "isCancelled", change.is_reopened IS TRUE AS "isReopened",
  to_json(coalesce(change.visitor_entry_ids, '{}')) AS "visitorEntryIds",
  to_json(change.roster_entry_ids) AS "selectedEntryIds"`;

const IS_MOVED_AWAY = sql`(kind = 'regular' AND change.date IS NOT NULL)`;

const ENDS_BEFORE_ACCOUNT_CLOSED = sql`(account.closed_at IS NULL
  OR class_session.date + class_session.end_time <= account.closed_at AT TIME ZONE 'Asia/Seoul')`;

/** Lists the timetable's sessions that were not moved, and the moved and make-up sessions. */
export function listSessionRows(db: Database, scope: SessionScope, range: DateRange) {
  return queryRows<SessionRow>(
    db,
    sql`
      WITH class AS (SELECT id, account_id, name FROM classes AS class WHERE ${matchClasses(scope)})
      SELECT class_session.id, class.id AS "classId", class.name AS "className", class_session.date,
        left(class_session.start_time::text, 5) AS start, left(class_session.end_time::text, 5) AS "end",
        is_all_day AS "isAllDay", kind, ${CHANGE_COLUMNS},
        ${selectDayColumns(sql`account.id`, sql`class_session.date`)}
      FROM (${selectTimetableSessions(range)} UNION ALL ${selectRescheduledSessions(range)}) AS class_session
      JOIN class ON class.id = class_session.class_id
      JOIN academy_accounts AS account ON account.id = class.account_id
      LEFT JOIN class_session_changes AS change ON change.class_session_id = class_session.id
      WHERE NOT ${IS_MOVED_AWAY} AND ${ENDS_BEFORE_ACCOUNT_CLOSED}
      ORDER BY class_session.date, class_session.start_time, class.name COLLATE "C"`,
  );
}
