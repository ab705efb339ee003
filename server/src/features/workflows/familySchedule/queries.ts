import sql from "sql-template-tag";
import { bindArray } from "../../../db/bindArray.ts";
import { queryRows, type Database } from "../../../db/query.ts";
import type { DateRange } from "../../academy/classes/schemas.ts";
import {
  selectSessionStudentColumns,
  type SessionStudent,
} from "../../academy/classes/sessionStudentQueries.ts";
import { JOIN_ENTRY_ACADEMY } from "../../academy/rosterEntries/sqlFragments.ts";
import type { LinkedSchedule } from "./schemas.ts";

type LinkedEntry = Omit<LinkedSchedule, "classSessions"> & SessionStudent;

/** Lists the children's roster entries that an open academy account has put in a class. */
export function listEntriesWithClasses(db: Database, childIds: string[], range: DateRange) {
  return queryRows<LinkedEntry>(
    db,
    sql`
      SELECT ${selectSessionStudentColumns(range)}, entry.child_id AS "childId", academy.id AS "academyId",
        academy.name AS "academyName", COALESCE(academy.subjects[1], 'other') AS subject
      FROM roster_entries AS entry
      ${JOIN_ENTRY_ACADEMY}
      WHERE entry.child_id = ANY (${bindArray(childIds)}) AND account.closed_at IS NULL
        AND EXISTS (SELECT FROM roster_classes WHERE roster_entry_id = entry.id)
      ORDER BY academy.name, entry.id`,
  );
}
