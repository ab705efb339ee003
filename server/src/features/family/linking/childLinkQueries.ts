import sql from "sql-template-tag";
import { formatInstantColumn } from "../../../db/formatInstantColumn.ts";
import { executeStatement, hasRows, queryRow, type Database } from "../../../db/query.ts";
import type { LockedChild } from "../children/queries.ts";
import type { ChildLinks } from "./schemas.ts";

export function isPairedByEmail(db: Database, child: LockedChild) {
  return hasRows(
    db,
    sql`SELECT 1 FROM users WHERE id = ${child.studentUserId} AND email IS NOT NULL`,
  );
}

export function getChildLinks(db: Database, childId: string, userId: string, now: Date) {
  return queryRow<ChildLinks>(
    db,
    sql`
      SELECT
        to_json(ARRAY(
          SELECT json_build_object(
            'id', users.id, 'displayName', display_name, 'isPrimary', users.id = children.parent_id)
          FROM guardians JOIN users ON users.id = guardians.user_id
          WHERE guardians.child_id = children.id
          ORDER BY users.id <> children.parent_id, guardians.created_at, users.id
        )) AS guardians,
        (
          SELECT json_build_object(
            'displayName', display_name,
            'hasEmail', email IS NOT NULL,
            'sessions', ARRAY(
              SELECT json_build_object('id', sessions.id, 'createdAt',
                ${formatInstantColumn(sql`sessions.created_at`)})
              FROM sessions
              WHERE sessions.user_id = users.id AND email IS NULL AND expires_at > ${now}
              ORDER BY sessions.created_at, sessions.id
            ))
          FROM users WHERE users.id = children.linked_student_user_id
        ) AS student,
        (
          SELECT expires_at FROM link_codes
          WHERE child_id = children.id AND issued_by_user_id = ${userId}
            AND kind = 'guardianInvite' AND expires_at > ${now}
        ) AS "inviteExpiresAt"
      FROM children WHERE id = ${childId}`,
  );
}

/** A trigger deletes the previous student if they have no mail address. */
export async function setLinkedStudent(
  db: Database,
  childId: string,
  studentUserId: string | null,
  pairedByUserId: string | null = null,
) {
  await executeStatement(
    db,
    sql`
      UPDATE children
      SET linked_student_user_id = ${studentUserId}, paired_by_user_id = ${pairedByUserId}
      WHERE id = ${childId}`,
  );
}

export async function deleteStudentSession(db: Database, childId: string, sessionId: string) {
  await executeStatement(
    db,
    sql`
      DELETE FROM sessions USING children JOIN users ON users.id = children.linked_student_user_id
      WHERE children.id = ${childId} AND users.email IS NULL
        AND sessions.user_id = users.id AND sessions.id = ${sessionId}`,
  );
}

/** Ends the sessions, or the pairing by mail, that the codes of `guardianId` gave a student. */
export async function revokeIssuedStudentAccess(db: Database, childId: string, guardianId: string) {
  await executeStatement(
    db,
    sql`
      DELETE FROM sessions USING children
      WHERE children.id = ${childId} AND sessions.user_id = children.linked_student_user_id
        AND sessions.issued_by_user_id = ${guardianId}`,
  );
  await executeStatement(
    db,
    sql`
      UPDATE children SET linked_student_user_id = NULL, paired_by_user_id = NULL
      WHERE id = ${childId} AND paired_by_user_id = ${guardianId}`,
  );
}

/** Returns false when `userId` is already a guardian of the child. */
export async function insertGuardian(db: Database, childId: string, userId: string, now: Date) {
  const rowCount = await executeStatement(
    db,
    sql`
      INSERT INTO guardians (child_id, user_id, created_at) VALUES (${childId}, ${userId}, ${now})
      ON CONFLICT DO NOTHING`,
  );
  return rowCount === 1;
}

export async function deleteGuardian(db: Database, childId: string, userId: string) {
  await executeStatement(
    db,
    sql`DELETE FROM guardians WHERE child_id = ${childId} AND user_id = ${userId}`,
  );
}
