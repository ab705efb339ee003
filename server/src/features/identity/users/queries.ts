import sql from "sql-template-tag";
import { hasRows, queryOptionalRow, queryRow, type Database } from "../../../db/query.ts";
import type { Language, Role } from "../../../domain/enums.ts";

interface UserIdentity {
  id: string;
  role: Role;
}

interface NewUser {
  email: string | null;
  role: Role;
  displayName: string;
  language: Language;
  termsVersion: string | null;
}

export function findUserByEmail(db: Database, email: string) {
  return queryOptionalRow<UserIdentity>(db, sql`SELECT id, role FROM users WHERE email = ${email}`);
}

export function insertUser(db: Database, user: NewUser, now: Date) {
  return queryRow<UserIdentity>(
    db,
    sql`
      INSERT INTO users (email, role, display_name, language, terms_version, terms_accepted_at,
        created_at)
      VALUES (${user.email}, ${user.role}, ${user.displayName}, ${user.language},
        ${user.termsVersion}, ${user.termsVersion === null ? null : now}, ${now})
      RETURNING id, role`,
  );
}

/**
 * Serializes a user's writes, so that concurrent requests cannot all pass a check of their records.
 * Returns the current role, or null for a deleted user.
 */
export function lockUser(db: Database, userId: string) {
  return queryOptionalRow<{ role: Role }>(
    db,
    sql`SELECT role FROM users WHERE id = ${userId} FOR NO KEY UPDATE`,
  );
}

/** Whether the user is a guardian, a paired student or a member. Call `lockUser` first. */
export function hasLinkedRecords(db: Database, userId: string): Promise<boolean> {
  return hasRows(
    db,
    sql`
      SELECT 1 FROM guardians WHERE user_id = ${userId}
      UNION ALL SELECT 1 FROM children WHERE linked_student_user_id = ${userId}
      UNION ALL SELECT 1 FROM academy_members WHERE user_id = ${userId}`,
  );
}

export function getUser(db: Database, userId: string) {
  return queryRow<{ id: string; displayName: string }>(
    db,
    sql`SELECT id, display_name AS "displayName" FROM users WHERE id = ${userId}`,
  );
}
