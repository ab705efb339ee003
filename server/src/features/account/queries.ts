import sql from "sql-template-tag";
import {
  executeStatement,
  hasRows,
  queryOptionalRow,
  queryRow,
  type Database,
} from "../../db/query.ts";
import type { Language, Role } from "../../domain/enums.ts";
import type { Profile, ProfileChanges } from "./schemas.ts";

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
      INSERT INTO users (email, role, display_name, language, terms_version, created_at)
      VALUES (${user.email}, ${user.role}, ${user.displayName}, ${user.language},
        ${user.termsVersion}, ${now})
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

/** Whether the user is a guardian, a paired student or an owner. Call `lockUser` first. */
export function hasLinkedRecords(db: Database, userId: string): Promise<boolean> {
  return hasRows(
    db,
    sql`
      SELECT 1 FROM guardians WHERE user_id = ${userId}
      UNION ALL SELECT 1 FROM children WHERE linked_student_user_id = ${userId}
      UNION ALL SELECT 1 FROM academy_owners WHERE user_id = ${userId}`,
  );
}

export function getProfile(db: Database, userId: string) {
  return queryRow<Profile>(
    db,
    sql`
      SELECT id, role, display_name AS "displayName", email, phone, language,
        CASE WHEN dong IS NOT NULL
          THEN json_build_object('sido', sido, 'sigungu', sigungu, 'dong', dong)
        END AS neighborhood,
        to_json(ARRAY(
          SELECT json_build_object('id', children.id, 'name', name, 'grade', grade)
          FROM guardians JOIN children ON children.id = guardians.child_id
          WHERE guardians.user_id = users.id
          ORDER BY children.created_at, children.id
        )) AS children,
        to_json(ARRAY(
          SELECT json_build_object(
            'id', guardian.id, 'displayName', guardian.display_name, 'phone', guardian.phone)
          FROM children
          JOIN guardians ON guardians.child_id = children.id
          JOIN users AS guardian ON guardian.id = guardians.user_id
          WHERE children.linked_student_user_id = users.id
          ORDER BY guardians.created_at, guardian.id
        )) AS guardians
      FROM users WHERE id = ${userId}`,
  );
}

export async function updateUser(db: Database, userId: string, changes: ProfileChanges) {
  const { role, displayName, phone, language, neighborhood } = changes;
  await executeStatement(
    db,
    sql`
      UPDATE users SET
        role = coalesce(${role}, role),
        display_name = coalesce(${displayName}, display_name),
        phone = CASE WHEN ${phone === undefined} THEN phone ELSE ${phone} END,
        language = coalesce(${language}, language),
        sido = coalesce(${neighborhood?.sido}, sido),
        sigungu = coalesce(${neighborhood?.sigungu}, sigungu),
        dong = coalesce(${neighborhood?.dong}, dong)
      WHERE id = ${userId}`,
  );
}
