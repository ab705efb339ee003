import sql from "sql-template-tag";
import { queryRows, type Database } from "../../../db/query.ts";
import type { AccountScope } from "../../../domain/academyRoles.ts";
import { matchEntriesInScope, NEXT_TUITION } from "./sqlFragments.ts";

export interface LockedEntry {
  id: string;
  name: string;
  enrolledOn: string;
  childId: string | null;
  attendanceNumber: number;
  paymentDay: number;
  amountKRW: number | null;
}

/** Returns the scope's entries among `rosterEntryIds`. The id order prevents deadlocks. */
export function lockRosterEntries(db: Database, scope: AccountScope, rosterEntryIds: string[]) {
  return queryRows<LockedEntry>(
    db,
    sql`
      SELECT id, name, child_id AS "childId", payment_day AS "paymentDay",
        ${NEXT_TUITION} AS "amountKRW", enrolled_on AS "enrolledOn", attendance_number AS "attendanceNumber"
      FROM roster_entries AS entry
      WHERE ${matchEntriesInScope(scope)} AND id = ANY (${rosterEntryIds})
      ORDER BY id FOR NO KEY UPDATE`,
  );
}
