import sql, { type Sql } from "sql-template-tag";
import { executeStatement, queryOptionalRow, type Database } from "../../../db/query.ts";
import type { Role } from "../../../domain/enums.ts";

/** The signed-in user, with every link that access policies need, read in one query. */
export interface Session {
  sessionId: string;
  userId: string;
  role: Role;
  /** The children of whom the user is a guardian. */
  childIds: string[];
  /** The child record of a paired student. */
  linkedChildId: string | null;
  /** The academy of which the user is the verified owner. */
  ownedAcademyId: string | null;
}

export type PairedStudent = Session & { linkedChildId: string };

/** The childIds, linkedChildId and ownedAcademyId columns of a Session. */
export function selectLinkColumns(userId: Sql | string): Sql {
  return sql`
    to_json(ARRAY(SELECT child_id FROM guardians WHERE user_id = ${userId})) AS "childIds",
    (SELECT id FROM children WHERE linked_student_user_id = ${userId}) AS "linkedChildId",
    (SELECT academy_id FROM academy_owners WHERE user_id = ${userId}) AS "ownedAcademyId"`;
}

export function findSessionByTokenHash(db: Database, tokenHash: Buffer, now: Date) {
  return queryOptionalRow<Session & { expiresAt: string }>(
    db,
    sql`
      SELECT sessions.id AS "sessionId", users.id AS "userId", users.role,
        sessions.expires_at AS "expiresAt",
        ${selectLinkColumns(sql`users.id`)}
      FROM sessions
      JOIN users ON users.id = sessions.user_id
      WHERE sessions.token_hash = ${tokenHash} AND sessions.expires_at > ${now}`,
  );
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
      INSERT INTO sessions (user_id, issued_by_user_id, token_hash, created_at, expires_at)
      VALUES (${session.userId}, ${session.issuedByUserId}, ${session.tokenHash},
        ${session.createdAt}, ${session.expiresAt})`,
  );
}

export async function setSessionExpiry(db: Database, sessionId: string, expiresAt: Date) {
  await executeStatement(
    db,
    sql`UPDATE sessions SET expires_at = ${expiresAt} WHERE id = ${sessionId}`,
  );
}

export async function deleteSession(db: Database, sessionId: string): Promise<void> {
  await executeStatement(db, sql`DELETE FROM sessions WHERE id = ${sessionId}`);
}
