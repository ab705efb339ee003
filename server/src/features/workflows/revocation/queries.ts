import sql from "sql-template-tag";
import { executeStatement, type Database } from "../../../db/query.ts";

export async function insertRevokedListing(db: Database, academyId: string): Promise<void> {
  await executeStatement(
    db,
    sql`INSERT INTO revoked_listings VALUES (${academyId}) ON CONFLICT DO NOTHING`,
  );
}
