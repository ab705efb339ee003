import sql from "sql-template-tag";
import { executeStatement, queryOptionalRow, type Database } from "../../../db/query.ts";

interface LocationConsent {
  childId: string;
  studentUserId: string;
  textVersion: string;
  method: string;
}

/** Keeps the earlier record while it is not withdrawn. */
export async function insertLocationConsent(db: Database, consent: LocationConsent, now: Date) {
  await executeStatement(
    db,
    sql`
      INSERT INTO location_consents (child_id, student_user_id, text_version, method, consented_at)
      VALUES (${consent.childId}, ${consent.studentUserId}, ${consent.textVersion},
        ${consent.method}, ${now})
      ON CONFLICT DO NOTHING`,
  );
}

export function findLocationConsent(db: Database, childId: string) {
  return queryOptionalRow<{ id: string }>(
    db,
    sql`SELECT id FROM location_consents WHERE child_id = ${childId} AND withdrawn_at IS NULL`,
  );
}

export async function markLocationConsentWithdrawn(db: Database, childId: string, now: Date) {
  await executeStatement(
    db,
    sql`
      UPDATE location_consents SET withdrawn_at = ${now}
      WHERE child_id = ${childId} AND withdrawn_at IS NULL`,
  );
}
