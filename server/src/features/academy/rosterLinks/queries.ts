import sql from "sql-template-tag";
import { executeStatement, queryOptionalRow, queryRows, type Database } from "../../../db/query.ts";
import { formatSeoulMonth } from "../../../time/seoulTime.ts";
import type { NotificationKind } from "../../notifications/kinds.ts";
import {
  IS_VISIBLE_TO_FAMILY,
  matchUnpaidOrCurrent,
  selectInvoices,
} from "../payments/invoiceQueries.ts";
import type { RosterLink } from "./schemas.ts";

/** The kinds whose text describes a roster entry's records. */
const ROSTER_NOTIFICATION_KINDS: NotificationKind[] = [
  "attendance",
  "attendanceCorrection",
  "notArrived",
  "notice",
  "grade",
  "report",
  "paymentReminder",
];

export interface RosterLinkKey {
  rosterEntryId: string;
  childId: string;
}

interface RemovedLink {
  academyId: string;
  academyName: string;
  studentName: string;
  ownerId: string;
}

export function listRosterLinks(db: Database, childIds: string[], now: Date) {
  const currentMonth = formatSeoulMonth(now);
  const condition = sql`${matchUnpaidOrCurrent(currentMonth)} AND ${IS_VISIBLE_TO_FAMILY}`;
  return queryRows<RosterLink>(
    db,
    sql`
      SELECT entry.id AS "rosterEntryId", child.id AS "childId", child.name AS "childName",
        academy.id AS "academyId", academy.name AS "academyName", entry.status,
        entry.payment_day AS "paymentDay", ${selectInvoices(currentMonth, condition)} AS invoices
      FROM roster_entries AS entry
      JOIN children AS child ON child.id = entry.child_id
      JOIN academies AS academy ON academy.id = entry.academy_id
      WHERE entry.child_id = ANY (${childIds})
      ORDER BY entry.last_linked_at, entry.id`,
  );
}

/** Returns null when the child is linked to another entry of the same academy. */
export function insertRosterLink(
  db: Database,
  { rosterEntryId, childId }: RosterLinkKey,
  now: Date,
) {
  return queryOptionalRow<{ hasFamilyChanged: boolean }>(
    db,
    sql`
      UPDATE roster_entries AS entry
      SET child_id = ${childId}, last_linked_child_id = ${childId}, last_linked_at = ${now},
        family_visible_from = CASE
          WHEN last_linked_at IS NULL OR last_linked_child_id = ${childId} THEN family_visible_from
          ELSE ${now} END
      WHERE id = ${rosterEntryId} AND NOT EXISTS (
        SELECT FROM roster_entries WHERE child_id = ${childId} AND academy_id = entry.academy_id)
      RETURNING family_visible_from = last_linked_at AS "hasFamilyChanged"`,
  );
}

/** Also deletes the family's notifications about the entry. Returns null if there is no such link. */
export async function deleteRosterLink(db: Database, { rosterEntryId, childId }: RosterLinkKey) {
  const link = await queryOptionalRow<RemovedLink>(
    db,
    sql`
      WITH entry AS (
        UPDATE roster_entries SET child_id = NULL
        WHERE id = ${rosterEntryId} AND child_id = ${childId}
        RETURNING academy_id, name
      )
      SELECT academy.id AS "academyId", academy.name AS "academyName", entry.name AS "studentName",
        owner.user_id AS "ownerId"
      FROM entry
      JOIN academies AS academy ON academy.id = entry.academy_id
      JOIN academy_owners AS owner ON owner.academy_id = academy.id`,
  );
  if (!link) return null;

  // A separate statement also sees the notifications of a send that the update waited for.
  await executeStatement(
    db,
    sql`
      DELETE FROM notifications
      WHERE child_id = ${childId} AND academy_id = ${link.academyId}
        AND kind = ANY (${ROSTER_NOTIFICATION_KINDS})`,
  );
  return link;
}
