import sql from "sql-template-tag";
import { queryRows, type Database } from "../../../db/query.ts";

/** Returns the academy's entries among `rosterEntryIds`. The id order prevents deadlocks. */
export function lockRosterEntries(db: Database, academyId: string, rosterEntryIds: string[]) {
  return queryRows<{ id: string; childId: string | null }>(
    db,
    sql`
      SELECT id, child_id AS "childId" FROM roster_entries
      WHERE academy_id = ${academyId} AND id = ANY (${rosterEntryIds})
      ORDER BY id FOR NO KEY UPDATE`,
  );
}
