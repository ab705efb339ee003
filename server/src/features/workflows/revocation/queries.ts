import sql from "sql-template-tag";
import { executeStatement, queryRow, type Database } from "../../../db/query.ts";

export async function insertRevokedListing(db: Database, academyId: string): Promise<void> {
  await executeStatement(
    db,
    sql`INSERT INTO revoked_listings VALUES (${academyId}) ON CONFLICT DO NOTHING`,
  );
}

export function countAffectedUsers(db: Database, accountId: string | null) {
  return queryRow<{ memberCount: number; familyCount: number }>(
    db,
    sql`
      SELECT (SELECT count(*) FROM academy_members WHERE account_id = ${accountId}) AS "memberCount",
        (SELECT count(child_id) FROM roster_entries WHERE account_id = ${accountId}) AS "familyCount"`,
  );
}
