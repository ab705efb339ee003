import sql from "sql-template-tag";
import { executeStatement, queryOptionalRow, type Database } from "../../../db/query.ts";

export async function replaceSignInCode(
  db: Database,
  emailHash: Buffer,
  codeHash: Buffer,
  expiresAt: Date,
) {
  await executeStatement(
    db,
    sql`
      INSERT INTO sign_in_codes (email_hash, code_hash, expires_at)
      VALUES (${emailHash}, ${codeHash}, ${expiresAt})
      ON CONFLICT (email_hash) DO UPDATE
      SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, failed_attempt_count = 0`,
  );
}

export function findSignInCodeForUpdate(db: Database, emailHash: Buffer, now: Date) {
  return queryOptionalRow<{ codeHash: Buffer; failedAttemptCount: number }>(
    db,
    sql`
      SELECT code_hash AS "codeHash", failed_attempt_count AS "failedAttemptCount"
      FROM sign_in_codes WHERE email_hash = ${emailHash} AND expires_at > ${now}
      FOR UPDATE`,
  );
}

export async function recordFailedAttempt(db: Database, emailHash: Buffer) {
  await executeStatement(
    db,
    sql`
      UPDATE sign_in_codes SET failed_attempt_count = failed_attempt_count + 1
      WHERE email_hash = ${emailHash}`,
  );
}

export async function deleteSignInCode(db: Database, emailHash: Buffer) {
  await executeStatement(db, sql`DELETE FROM sign_in_codes WHERE email_hash = ${emailHash}`);
}
