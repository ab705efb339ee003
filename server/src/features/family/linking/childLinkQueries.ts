import sql, { type Sql } from "sql-template-tag";
import { formatInstantColumn } from "../../../db/formatInstantColumn.ts";
import { selectJsonArray, selectJsonRow } from "../../../db/jsonArray.ts";
import {
  executeStatement,
  hasRows,
  queryRow,
  queryRows,
  type Database,
} from "../../../db/query.ts";
import type { LockedChild } from "../children/queries.ts";
import { selectConsentingGuardianIds } from "./consentQueries.ts";
import type { ChildLinks } from "./schemas.ts";

export function isPairedByEmail(db: Database, child: LockedChild) {
  return hasRows(
    db,
    sql`SELECT 1 FROM users WHERE id = ${child.studentUserId} AND email IS NOT NULL`,
  );
}

/** The guardians of the row `children`, the primary one first. */
const GUARDIANS = sql`
  SELECT users.id, display_name AS "displayName", users.id = children.parent_id AS "isPrimary"
  FROM guardians JOIN users ON users.id = guardians.user_id
  WHERE guardians.child_id = children.id
  ORDER BY "isPrimary" DESC, guardians.created_at, users.id`;

/** The paired student of the row `children`, with their newest session. */
function selectStudent(now: Date): Sql {
  const newestSession = sql`
    SELECT id, device_name AS "deviceName", ${formatInstantColumn(sql`created_at`)} AS "createdAt"
    FROM sessions WHERE user_id = users.id AND expires_at > ${now}
    ORDER BY created_at DESC LIMIT 1`;
  return sql`
    SELECT display_name AS "displayName", email IS NOT NULL AS "hasEmail",
      ${selectJsonRow(newestSession)} AS session
    FROM users WHERE id = children.linked_student_user_id`;
}

export function getChildLinks(db: Database, childId: string, userId: string, now: Date) {
  const inviteExpiry = sql`
    SELECT expires_at FROM link_codes
    WHERE child_id = ${childId} AND issued_by_user_id = ${userId}
      AND kind = 'guardianInvite' AND expires_at > ${now}`;
  return queryRow<ChildLinks>(
    db,
    sql`
      SELECT ${selectJsonArray(GUARDIANS)} AS guardians,
        ${selectJsonRow(selectStudent(now))} AS student,
        ${userId} IN (${selectConsentingGuardianIds(childId)}) AS "hasConfirmedConsent",
        (${inviteExpiry}) AS "inviteExpiresAt"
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

/** Returns false unless a code of `guardianId` opened the session of the child's student. */
export async function deleteIssuedSession(db: Database, child: LockedChild, guardianId: string) {
  const rowCount = await executeStatement(
    db,
    sql`
      DELETE FROM sessions
      WHERE user_id = ${child.studentUserId} AND issued_by_user_id = ${guardianId}`,
  );
  return rowCount > 0;
}

/** Whether a code of `guardianId` paired a student who signs in by mail. */
export function isPairedByGuardian(db: Database, childId: string, guardianId: string) {
  return hasRows(
    db,
    sql`SELECT 1 FROM children WHERE id = ${childId} AND paired_by_user_id = ${guardianId}`,
  );
}

/** Returns the children whose sessions it deleted. */
export function deleteExpiredStudentSessions(db: Database, now: Date) {
  return queryRows<{ id: string; name: string }>(
    db,
    sql`
      DELETE FROM sessions USING children
      WHERE children.linked_student_user_id = sessions.user_id AND sessions.expires_at < ${now}
      RETURNING children.id, children.name`,
  );
}

export function isGuardian(db: Database, childId: string, userId: string) {
  return hasRows(
    db,
    sql`SELECT 1 FROM guardians WHERE child_id = ${childId} AND user_id = ${userId}`,
  );
}

export async function setPrimaryGuardian(db: Database, childId: string, userId: string) {
  await executeStatement(db, sql`UPDATE children SET parent_id = ${userId} WHERE id = ${childId}`);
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
