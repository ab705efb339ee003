import sql, { empty, type Sql } from "sql-template-tag";
import { executeStatement, hasRows, type Database } from "../../../db/query.ts";

interface Consent {
  childId: string;
  userId: string;
  scopes: string[];
  textVersion: string;
  method: string;
}

/** Earlier releases recorded "inAppCheckbox", which does not count as confirmed. */
export const CONFIRMED_CONSENT_METHOD = "mailCode";

/** A subquery: the ids of the guardians whose confirmed consent for `childId` is in force. */
export function selectConsentingGuardianIds(childId: string | Sql): Sql {
  return sql`
    SELECT user_id FROM guardian_consents
    WHERE child_id = ${childId} AND method = ${CONFIRMED_CONSENT_METHOD} AND withdrawn_at IS NULL`;
}

export function hasConfirmedConsent(db: Database, childId: string, userId: string) {
  return hasRows(db, sql`SELECT 1 WHERE ${userId} IN (${selectConsentingGuardianIds(childId)})`);
}

/** Keeps the earlier record when the guardian has already consented to `textVersion`. */
export async function insertConsent(db: Database, consent: Consent, now: Date) {
  await executeStatement(
    db,
    sql`
      INSERT INTO guardian_consents (child_id, user_id, scopes, text_version, method, consented_at)
      VALUES (${consent.childId}, ${consent.userId}, ${consent.scopes}, ${consent.textVersion},
        ${consent.method}, ${now})
      ON CONFLICT DO NOTHING`,
  );
}

/** Without `userId`, withdraws the consent of every guardian. */
export async function withdrawConsents(
  db: Database,
  { childId, userId }: { childId: string; userId?: string },
  now: Date,
) {
  await executeStatement(
    db,
    sql`
      UPDATE guardian_consents SET withdrawn_at = ${now}
      WHERE child_id = ${childId} AND withdrawn_at IS NULL
        ${userId ? sql`AND user_id = ${userId}` : empty}`,
  );
}
