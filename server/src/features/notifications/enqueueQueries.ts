// Recipient queries read the guardianship and membership tables of the domains above this one.
import sql from "sql-template-tag";
import { bindArray } from "../../db/bindArray.ts";
import { queryRows, type Database } from "../../db/query.ts";
import type { LocalizedText } from "../../domain/enums.ts";
import type { NotificationKind } from "./kinds.ts";
import type { FamilyUser, MemberUser, Recipients } from "./recipients.ts";

interface NotificationFields {
  title: LocalizedText;
  body: LocalizedText;
  childId?: string;
  academyId?: string;
  /** The record that a tap opens, such as a notice or an inquiry. */
  recordId?: string;
  /** A user whom the text names or quotes. The notification is deleted with that account. */
  sourceUserId?: string;
}

export type NotificationContent = Recipients & NotificationFields;

export interface NewNotification extends NotificationFields {
  userId: string;
  /** The notification is deleted with this membership. */
  memberId?: string;
}

/** The lock skips a guardian that a concurrent transaction removes, and keeps the others. */
export function lockFamilyUsers(db: Database, childIds: string[]) {
  return queryRows<FamilyUser>(
    db,
    sql`
      WITH guardian AS (
        SELECT child_id, user_id FROM guardians WHERE child_id = ANY (${bindArray(childIds)}) FOR KEY SHARE
      )
      SELECT child_id AS "childId", user_id AS "userId", true AS "isGuardian" FROM guardian
      UNION ALL
      SELECT id, linked_student_user_id, false FROM children
      WHERE id = ANY (${bindArray(childIds)}) AND linked_student_user_id IS NOT NULL`,
  );
}

/** The lock skips a member that a concurrent transaction removes, and keeps the others. */
export function lockMemberUsers(db: Database, accountIds: string[]) {
  return queryRows<MemberUser>(
    db,
    sql`
      SELECT id AS "memberId", account_id AS "accountId", user_id AS "userId", role,
        (SELECT academy_id FROM academy_accounts WHERE id = account_id) AS "academyId",
        to_json(ARRAY(SELECT class_id FROM academy_member_classes WHERE member_id = member.id))
          AS "taughtClassIds"
      FROM academy_members AS member WHERE account_id = ANY (${accountIds}) FOR KEY SHARE`,
  );
}

/** An excerpt can end in half a surrogate pair, which jsonb rejects. */
function serializeNotifications(notifications: NewNotification[]): string {
  return JSON.stringify(notifications, (_key, value: unknown) =>
    typeof value === "string" ? value.toWellFormed() : value,
  );
}

/**
 * Stores each notification in its user's language, and returns the new ids. The lock skips a user
 * that a concurrent transaction deletes.
 */
export async function insertNotifications(
  db: Database,
  kind: NotificationKind,
  notifications: NewNotification[],
  createdAt: Date,
): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    db,
    sql`
      INSERT INTO notifications (user_id, kind, title, body, child_id, academy_id, record_id,
        source_user_id, created_at, guardian_user_id, member_id)
      SELECT recipient.id, ${kind}, content.title ->> recipient.language,
        content.body ->> recipient.language, content."childId", content."academyId",
        content."recordId", content."sourceUserId", ${createdAt},
        (SELECT user_id FROM guardians
          WHERE child_id = content."childId" AND user_id = recipient.id),
        content."memberId"
      FROM jsonb_to_recordset(${serializeNotifications(notifications)}) AS content (
        "userId" uuid, title jsonb, body jsonb, "childId" uuid, "academyId" uuid, "recordId" uuid,
        "sourceUserId" uuid, "memberId" uuid)
      JOIN users AS recipient ON recipient.id = content."userId"
      FOR KEY SHARE OF recipient
      RETURNING id::text`,
  );
  return rows.map((row) => row.id);
}
