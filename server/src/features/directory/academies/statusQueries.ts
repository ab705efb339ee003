import sql from "sql-template-tag";

import { type Database, hasRows } from "../../../db/query.ts";

/** A closed academy is still published. */
export function isAcademyPublished(db: Database, academyId: string): Promise<boolean> {
  return hasRows(
    db,
    sql`SELECT 1 FROM academies WHERE id = ${academyId} AND status <> 'unpublished'`,
  );
}
