import sql from "sql-template-tag";
import { bindArray } from "../../../db/bindArray.ts";
import { selectJsonArray } from "../../../db/jsonArray.ts";
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Database,
} from "../../../db/query.ts";
import { formatSeoulDate, formatSeoulMonth } from "../../../time/seoulTime.ts";
import type { AcademyLink } from "../../family/accessChanges/academyChanges.ts";
import type { NotificationKind } from "../../notifications/kinds.ts";
import { HAS_BALANCE, IS_VISIBLE_TO_FAMILY, selectInvoices } from "../billing/sqlFragments.ts";
import { JOIN_ENTRY_ACADEMY, selectStatusOn } from "../rosterEntries/sqlFragments.ts";
import type { LinkHistory } from "./familyRules.ts";
import type { RosterLink } from "./schemas.ts";

/** The kinds whose text describes a roster entry's records. */
const ROSTER_NOTIFICATION_KINDS: NotificationKind[] = [
  "attendance",
  "attendanceCorrection",
  "notArrived",
  "absenceDecision",
  "scheduleChange",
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
  studentName: string;
  accountId: string;
}

export function getAcademyLink(db: Database, childId: string, academyId: string) {
  return queryRow<AcademyLink>(
    db,
    sql`
      SELECT id AS "childId", name AS "childName",
        (SELECT name FROM academies WHERE id = ${academyId}) AS "academyName"
      FROM children WHERE id = ${childId}`,
  );
}

/** Each link has its invoices with a balance, and the settled ones from `fromMonth` on. */
export function listRosterLinks(
  db: Database,
  childIds: string[],
  now: Date,
  fromMonth = formatSeoulMonth(now),
) {
  const condition = sql`(${HAS_BALANCE} OR invoice.month >= ${`${fromMonth}-01`})
    AND ${IS_VISIBLE_TO_FAMILY}`;
  return queryRows<RosterLink>(
    db,
    sql`
      SELECT entry.id AS "rosterEntryId", child.id AS "childId", child.name AS "childName",
        academy.id AS "academyId", academy.name AS "academyName",
        ${selectStatusOn(formatSeoulDate(now))} AS status,
        account.closed_at IS NOT NULL AS "isAccountClosed", entry.attendance_number AS "attendanceNumber",
        entry.payment_day AS "paymentDay", ${selectInvoices(condition)} AS invoices
      FROM roster_entries AS entry
      JOIN children AS child ON child.id = entry.child_id
      ${JOIN_ENTRY_ACADEMY}
      WHERE entry.child_id = ANY (${bindArray(childIds)})
      ORDER BY (SELECT max(id) FROM roster_links WHERE roster_entry_id = entry.id)`,
  );
}

export function listChildLinkKeys(db: Database, childId: string) {
  return queryRows<RosterLinkKey>(
    db,
    sql`
      SELECT id AS "rosterEntryId", child_id AS "childId" FROM roster_entries
      WHERE child_id = ${childId} ORDER BY id`,
  );
}

export function getLinkHistory(db: Database, { rosterEntryId, childId }: RosterLinkKey) {
  const earlierLinks = sql`
    SELECT coalesce(child.parent_id, link.parent_id) AS "parentId", readable_from AS "readableFrom"
    FROM roster_links AS link LEFT JOIN children AS child ON child.id = link.child_id
    WHERE roster_entry_id = ${rosterEntryId} ORDER BY link.id`;
  return queryRow<LinkHistory>(
    db,
    sql`
      SELECT ${selectJsonArray(earlierLinks)} AS "earlierLinks",
        to_json(ARRAY(SELECT user_id FROM guardians WHERE child_id = ${childId})) AS "guardianIds"`,
  );
}

/** Returns false when the child is linked to another entry of the same account. */
export async function insertRosterLink(
  db: Database,
  { rosterEntryId, childId }: RosterLinkKey,
  { linkedAt, readableFrom }: { linkedAt: Date; readableFrom: string | null },
): Promise<boolean> {
  const rowCount = await executeStatement(
    db,
    sql`
      UPDATE roster_entries AS entry SET child_id = ${childId}
      WHERE id = ${rosterEntryId} AND NOT EXISTS (
        SELECT FROM roster_entries WHERE child_id = ${childId} AND account_id = entry.account_id)`,
  );
  if (rowCount === 0) return false;

  await executeStatement(
    db,
    sql`
      INSERT INTO roster_links (roster_entry_id, child_id, parent_id, linked_at, readable_from)
      SELECT ${rosterEntryId}, id, parent_id, ${linkedAt}, ${readableFrom}
      FROM children WHERE id = ${childId}`,
  );
  return true;
}

/** Also deletes the family's notifications about the entry. Returns null if there is no such link. */
export async function endRosterLink(
  db: Database,
  { rosterEntryId, childId }: RosterLinkKey,
  now: Date,
) {
  const link = await queryOptionalRow<RemovedLink>(
    db,
    sql`
      UPDATE roster_entries AS entry SET child_id = NULL FROM academy_accounts AS account
      WHERE entry.id = ${rosterEntryId} AND child_id = ${childId} AND account.id = entry.account_id
      RETURNING academy_id AS "academyId", entry.name AS "studentName", account_id AS "accountId"`,
  );
  if (!link) return null;

  await executeStatement(
    db,
    sql`
      UPDATE roster_links SET unlinked_at = ${now}
      WHERE roster_entry_id = ${rosterEntryId} AND child_id = ${childId} AND unlinked_at IS NULL`,
  );
  // A separate statement also reads the notifications of a send that the update waited for.
  await executeStatement(
    db,
    sql`
      DELETE FROM notifications
      WHERE child_id = ${childId} AND academy_id = ${link.academyId}
        AND kind = ANY (${ROSTER_NOTIFICATION_KINDS})`,
  );
  return link;
}
