import sql from "sql-template-tag";
import { executeStatement, queryRow, type Database } from "../../../db/query.ts";
import { selectLinkColumns, type Session } from "../../identity/sessions/queries.ts";

/** Call it before `lockUser`: pairing and unpairing lock the child before its student. */
export async function lockLinkedChild(db: Database, studentUserId: string) {
  await executeStatement(
    db,
    sql`SELECT FROM children WHERE linked_student_user_id = ${studentUserId} FOR NO KEY UPDATE`,
  );
}

/** Call `lockUser` first: a concurrent request can add a link that the session does not list. */
export function getUserLinks(db: Database, userId: string) {
  return queryRow<Pick<Session, "childIds" | "linkedChildId" | "memberships">>(
    db,
    sql`SELECT ${selectLinkColumns(userId)}`,
  );
}

export async function lockMemberAccounts(db: Database, userId: string) {
  await executeStatement(
    db,
    sql`
      SELECT FROM academy_accounts
      WHERE id IN (SELECT account_id FROM academy_members WHERE user_id = ${userId})
      ORDER BY id FOR NO KEY UPDATE`,
  );
}

export async function deleteUser(db: Database, userId: string) {
  await executeStatement(db, sql`DELETE FROM users WHERE id = ${userId}`);
}
