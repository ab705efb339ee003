import sql from "sql-template-tag";
import { selectJsonArray } from "../../../db/jsonArray.ts";
import { executeStatement, queryOptionalRow, queryRows, type Database } from "../../../db/query.ts";
import type { AcademyMember } from "../../../domain/academyRoles.ts";
import { MEMBER_CLASSES, type MemberKey } from "./queries.ts";
import type { Member, MemberFields, MemberInvite } from "./schemas.ts";

export interface LockedMember extends Omit<Member, "isCurrentUser"> {
  userId: string;
  academyId: string;
  academyName: string;
}

const MEMBER_COLUMNS = sql`
  member.id, coalesce(member.name, users.display_name) AS name, users.display_name AS "displayName",
  member.role, ${MEMBER_CLASSES} AS classes`;

const INVITE_CLASSES = selectJsonArray(sql`
  SELECT id, name FROM classes
  WHERE account_id = invite.account_id AND id = ANY (invite.class_ids) AND deleted_at IS NULL
  ORDER BY name COLLATE "C"`);

/** Requires member_invites under the alias `invite`. */
export const INVITE_COLUMNS = sql`
  invite.id, invite.name, invite.role, ${INVITE_CLASSES} AS classes, invite.expires_at AS "expiresAt"`;

/** The owner, then managers, then instructors. */
export function listMemberRows(db: Database, { accountId, memberId }: AcademyMember) {
  return queryRows<Member>(
    db,
    sql`
      SELECT ${MEMBER_COLUMNS}, member.id = ${memberId} AS "isCurrentUser"
      FROM academy_members AS member JOIN users ON users.id = member.user_id
      WHERE member.account_id = ${accountId}
      ORDER BY array_position(ARRAY['owner', 'manager', 'instructor'], member.role),
        member.joined_at, member.id`,
  );
}

export function listInviteRows(db: Database, accountId: string, now: Date) {
  return queryRows<MemberInvite>(
    db,
    sql`
      SELECT ${INVITE_COLUMNS} FROM member_invites AS invite
      WHERE account_id = ${accountId} AND expires_at > ${now}
      ORDER BY invite.name COLLATE "C", invite.id`,
  );
}

export function listAssignableClasses(db: Database, accountId: string) {
  return queryRows<Member["classes"][number]>(
    db,
    sql`SELECT id, name FROM classes WHERE account_id = ${accountId} AND deleted_at IS NULL ORDER BY name COLLATE "C"`,
  );
}

export function findMemberForUpdate(db: Database, { accountId, memberId }: MemberKey) {
  return queryOptionalRow<LockedMember>(
    db,
    sql`
      SELECT ${MEMBER_COLUMNS}, users.id AS "userId",
        academy.id AS "academyId", academy.name AS "academyName"
      FROM academy_members AS member
      JOIN users ON users.id = member.user_id
      JOIN academy_accounts AS account ON account.id = member.account_id
      JOIN academies AS academy ON academy.id = account.academy_id
      WHERE member.account_id = ${accountId} AND member.id = ${memberId}
      FOR NO KEY UPDATE OF member`,
  );
}

export async function updateMemberRow(
  db: Database,
  memberId: string,
  { name, role }: Partial<MemberFields>,
): Promise<void> {
  await executeStatement(
    db,
    sql`
      UPDATE academy_members
      SET name = coalesce(${name ?? null}, name), role = coalesce(${role ?? null}, role)
      WHERE id = ${memberId}`,
  );
}

export async function deleteOtherMemberClasses(db: Database, memberId: string, classIds: string[]) {
  await executeStatement(
    db,
    sql`DELETE FROM academy_member_classes WHERE member_id = ${memberId} AND class_id <> ALL (${classIds})`,
  );
}

export async function deleteMemberNotifications(db: Database, memberId: string): Promise<void> {
  await executeStatement(db, sql`DELETE FROM notifications WHERE member_id = ${memberId}`);
}

export async function deleteIssuedRosterInvites(db: Database, memberId: string) {
  await executeStatement(
    db,
    sql`DELETE FROM roster_invite_codes WHERE issuer_member_id = ${memberId}`,
  );
}
