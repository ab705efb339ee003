import sql, { type Sql } from "sql-template-tag";
import { selectJsonArray } from "../../../db/jsonArray.ts";
import {
  executeStatement,
  hasRows,
  queryOptionalRow,
  queryRows,
  type Database,
} from "../../../db/query.ts";
import type { AcademyMember } from "../../../domain/academyRoles.ts";
import type { Role } from "../../../domain/enums.ts";
import { formatSeoulDate } from "../../../time/seoulTime.ts";
import type { SignedInDevice } from "./schemas.ts";

/** The signed-in user, with every link that access policies need, read in one query. */
export interface Session {
  sessionId: string;
  userId: string;
  role: Role;
  /**
   * Increases each time that the user loses an access. It is a count, because max(id) would miss a
   * revocation that commits after one with a higher id.
   */
  accessVersion: number;
  /** The children of whom the user is a guardian. */
  childIds: string[];
  /** The child record of a paired student. */
  linkedChildId: string | null;
  /** Oldest first. */
  memberships: AcademyMember[];
}

export type PairedStudent = Session & { linkedChildId: string };

function selectMemberships(userId: Sql | string): Sql {
  return sql`
    SELECT member.id AS "memberId", member.user_id AS "userId", member.role,
      account.id AS "accountId", account.academy_id AS "academyId",
      CASE WHEN member.role = 'instructor'
        THEN ARRAY(SELECT class_id FROM academy_member_classes WHERE member_id = member.id)
      END AS "classIds"
    FROM academy_members AS member
    JOIN academy_accounts AS account ON account.id = member.account_id AND account.closed_at IS NULL
    WHERE member.user_id = ${userId}
    ORDER BY member.joined_at, member.id`;
}

/** The childIds, linkedChildId and memberships columns of a Session. */
export function selectLinkColumns(userId: Sql | string): Sql {
  return sql`
    to_json(ARRAY(SELECT child_id FROM guardians WHERE user_id = ${userId})) AS "childIds",
    (SELECT id FROM children WHERE linked_student_user_id = ${userId}) AS "linkedChildId",
    ${selectJsonArray(selectMemberships(userId))} AS memberships`;
}

export async function findSessionByTokenHash(db: Database, tokenHash: Buffer, now: Date) {
  const session = await queryOptionalRow<Session & { lastUsedAt: string }>(
    db,
    sql`
      SELECT sessions.id AS "sessionId", users.id AS "userId", users.role,
        sessions.last_used_at AS "lastUsedAt",
        (SELECT count(*) FROM access_revocations WHERE user_id = users.id) AS "accessVersion",
        ${selectLinkColumns(sql`users.id`)}
      FROM sessions
      JOIN users ON users.id = sessions.user_id
      WHERE sessions.token_hash = ${tokenHash} AND sessions.expires_at > ${now}`,
  );
  if (!session) return null;
  const today = formatSeoulDate(now);
  return { ...session, memberships: session.memberships.map((member) => ({ ...member, today })) };
}

/** Returns those of `tokenHashes` that belong to an unexpired session or to a kiosk. */
export async function listValidTokenHashes(db: Database, tokenHashes: Buffer[], now: Date) {
  const rows = await queryRows<{ tokenHash: Buffer }>(
    db,
    sql`
      SELECT token_hash AS "tokenHash" FROM sessions
      WHERE token_hash = ANY (${tokenHashes}) AND expires_at > ${now}
      UNION ALL
      SELECT token_hash FROM kiosks WHERE token_hash = ANY (${tokenHashes})`,
  );
  return rows.map((row) => row.tokenHash);
}

interface NewSession {
  userId: string;
  issuedByUserId: string | null;
  tokenHash: Buffer;
  createdAt: Date;
  expiresAt: Date;
}

export async function insertSession(db: Database, session: NewSession): Promise<void> {
  await executeStatement(
    db,
    sql`
      INSERT INTO sessions
        (user_id, issued_by_user_id, token_hash, created_at, last_used_at, expires_at)
      VALUES (${session.userId}, ${session.issuedByUserId}, ${session.tokenHash},
        ${session.createdAt}, ${session.createdAt}, ${session.expiresAt})`,
  );
}

export async function recordSessionUse(
  db: Database,
  sessionId: string,
  { lastUsedAt, expiresAt }: { lastUsedAt: Date; expiresAt: Date },
) {
  await executeStatement(
    db,
    sql`
      UPDATE sessions SET last_used_at = ${lastUsedAt}, expires_at = ${expiresAt}
      WHERE id = ${sessionId}`,
  );
}

/** Returns false when the session already has a device name. */
export function lockUnnamedSession(db: Database, sessionId: string) {
  return hasRows(
    db,
    sql`SELECT 1 FROM sessions WHERE id = ${sessionId} AND device_name IS NULL FOR UPDATE`,
  );
}

export async function setDeviceName(db: Database, sessionId: string, deviceName: string) {
  await executeStatement(
    db,
    sql`UPDATE sessions SET device_name = ${deviceName} WHERE id = ${sessionId}`,
  );
}

type SessionKey = Pick<Session, "userId" | "sessionId">;

/** Lists `sessionId` first, then the most recently used. */
export function listSessions(db: Database, { userId, sessionId }: SessionKey, now: Date) {
  return queryRows<SignedInDevice>(
    db,
    sql`
      SELECT id, device_name AS "deviceName", created_at AS "createdAt",
        last_used_at AS "lastUsedAt", id = ${sessionId} AS "isCurrent"
      FROM sessions WHERE user_id = ${userId} AND expires_at > ${now}
      ORDER BY "isCurrent" DESC, last_used_at DESC, id`,
  );
}

/** Returns false when `userId` has no such session. */
export async function deleteSession(db: Database, { userId, sessionId }: SessionKey) {
  const rowCount = await executeStatement(
    db,
    sql`DELETE FROM sessions WHERE id = ${sessionId} AND user_id = ${userId}`,
  );
  return rowCount === 1;
}

export async function deleteOtherSessions(db: Database, { userId, sessionId }: SessionKey) {
  await executeStatement(
    db,
    sql`DELETE FROM sessions WHERE user_id = ${userId} AND id <> ${sessionId}`,
  );
}

export async function deleteUserSessions(db: Database, userId: string) {
  await executeStatement(db, sql`DELETE FROM sessions WHERE user_id = ${userId}`);
}

export async function insertDeletedAccountTokens(db: Database, userId: string) {
  await executeStatement(
    db,
    sql`
      INSERT INTO deleted_account_tokens (token_hash, expires_at)
      SELECT token_hash, expires_at FROM sessions WHERE user_id = ${userId}`,
  );
}

export function hasDeletedAccountToken(db: Database, tokenHash: Buffer) {
  return hasRows(db, sql`SELECT 1 FROM deleted_account_tokens WHERE token_hash = ${tokenHash}`);
}
