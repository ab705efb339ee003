import sql from "sql-template-tag";
import { executeStatement, hasRows, queryRows, type Database } from "../../../db/query.ts";
import { MAX_ATTEMPT_COUNT, MAX_LIVE_CODE_COUNT } from "./limits.ts";

export async function insertCode(
  db: Database,
  scopeHash: Buffer,
  codeHash: Buffer,
  expiresAt: Date,
) {
  await executeStatement(
    db,
    sql`
      INSERT INTO sign_in_codes (scope_hash, code_hash, expires_at)
      VALUES (${scopeHash}, ${codeHash}, ${expiresAt})`,
  );
}

/** The lock makes concurrent guesses count one by one. */
export function lockLiveCodes(db: Database, scopeHash: Buffer, now: Date) {
  return queryRows<{ id: number; codeHash: Buffer }>(
    db,
    sql`
      SELECT id, code_hash AS "codeHash" FROM sign_in_codes
      WHERE scope_hash = ${scopeHash} AND expires_at > ${now}
        AND failed_attempt_count < ${MAX_ATTEMPT_COUNT}
      ORDER BY id DESC LIMIT ${MAX_LIVE_CODE_COUNT}
      FOR UPDATE`,
  );
}

export async function recordFailedAttempt(db: Database, codeIds: number[]) {
  await executeStatement(
    db,
    sql`
      UPDATE sign_in_codes SET failed_attempt_count = failed_attempt_count + 1
      WHERE id = ANY (${codeIds})`,
  );
}

export async function deleteCodes(db: Database, scopeHash: Buffer) {
  await executeStatement(db, sql`DELETE FROM sign_in_codes WHERE scope_hash = ${scopeHash}`);
}

export function isKnownInstallation(db: Database, email: string, installationHash: Buffer) {
  return hasRows(
    db,
    sql`
      SELECT 1 FROM known_installations JOIN users ON users.id = user_id
      WHERE users.email = ${email} AND installation_hash = ${installationHash}`,
  );
}

export async function insertKnownInstallation(
  db: Database,
  userId: string,
  installationHash: Buffer,
) {
  await executeStatement(
    db,
    sql`
      INSERT INTO known_installations (user_id, installation_hash)
      VALUES (${userId}, ${installationHash})
      ON CONFLICT DO NOTHING`,
  );
}
