import sql from "sql-template-tag";
import { selectJsonArray } from "../../../db/jsonArray.ts";
import { executeStatement, queryOptionalRow, queryRows, type Database } from "../../../db/query.ts";
import type { AcademyMember } from "../../../domain/academyRoles.ts";
import type { Membership } from "./schemas.ts";

export interface NewMember extends Pick<AcademyMember, "accountId" | "userId" | "role"> {
  /** What the academy calls the member. Defaults to the user's display name. */
  name?: string;
  /** An instructor's classes. */
  classIds?: string[];
}

export type MemberKey = Pick<AcademyMember, "accountId" | "memberId">;

export interface ChangedMember extends Omit<AcademyMember, "classIds"> {
  displayName: string;
}

const CHANGED_MEMBER_COLUMNS = sql`
  id AS "memberId", account_id AS "accountId", user_id AS "userId", role,
  (SELECT academy_id FROM academy_accounts WHERE id = account_id) AS "academyId",
  coalesce(name, (SELECT display_name FROM users WHERE id = user_id)) AS "displayName"`;

/** Requires academy_members under the alias `member`. */
export const MEMBER_CLASSES = selectJsonArray(sql`
  SELECT id, name FROM academy_member_classes JOIN classes ON id = class_id
  WHERE member_id = member.id ORDER BY name COLLATE "C"`);

/** Oldest first. */
export function listMembershipRows(db: Database, userId: string) {
  return queryRows<Omit<Membership, "permissions">>(
    db,
    sql`
      SELECT json_build_object('id', academy.id, 'name', academy.name) AS academy, member.role,
        ${MEMBER_CLASSES} AS classes
      FROM academy_members AS member
      JOIN academy_accounts AS account ON account.id = member.account_id
      JOIN academies AS academy ON academy.id = account.academy_id
      WHERE member.user_id = ${userId}
      ORDER BY member.joined_at, member.id`,
  );
}

/** Returns null when the user is already a member. */
export function insertMember(db: Database, member: NewMember, now: Date) {
  const { accountId, userId, role, name = null } = member;
  return queryOptionalRow<ChangedMember>(
    db,
    sql`
      INSERT INTO academy_members (account_id, user_id, role, name, joined_at)
      VALUES (${accountId}, ${userId}, ${role}, ${name}, ${now})
      ON CONFLICT (account_id, user_id) DO NOTHING
      RETURNING ${CHANGED_MEMBER_COLUMNS}`,
  );
}

/** Ignores an id that is not a class of the member's account. */
export async function insertMemberClasses(db: Database, memberId: string, classIds: string[]) {
  await executeStatement(
    db,
    sql`
      INSERT INTO academy_member_classes (member_id, class_id)
      SELECT member.id, class.id
      FROM academy_members AS member JOIN classes AS class USING (account_id)
      WHERE member.id = ${memberId} AND class.id = ANY (${classIds}) AND class.deleted_at IS NULL
      FOR KEY SHARE OF class
      ON CONFLICT DO NOTHING`,
  );
}

export function deleteMember(db: Database, { accountId, memberId }: MemberKey) {
  return queryOptionalRow<ChangedMember>(
    db,
    sql`
      DELETE FROM academy_members WHERE account_id = ${accountId} AND id = ${memberId}
      RETURNING ${CHANGED_MEMBER_COLUMNS}`,
  );
}

export function deleteAllMembers(db: Database, accountId: string) {
  return queryRows<ChangedMember>(
    db,
    sql`DELETE FROM academy_members WHERE account_id = ${accountId} RETURNING ${CHANGED_MEMBER_COLUMNS}`,
  );
}
