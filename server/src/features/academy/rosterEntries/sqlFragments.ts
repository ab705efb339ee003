import sql, { type Sql } from "sql-template-tag";
import { selectJsonArray } from "../../../db/jsonArray.ts";
import type { AccountScope } from "../../../domain/academyRoles.ts";

// Each fragment reads the roster_entries row aliased `entry`.

/** Joins the entry's `account` and its listing, `academy`. */
export const JOIN_ENTRY_ACADEMY = sql`
  JOIN academy_accounts AS account ON account.id = entry.account_id
  JOIN academies AS academy ON academy.id = account.academy_id`;

/** A JSON array of the entry's status changes, oldest first. */
export const STATUS_CHANGES = selectJsonArray(sql`
  SELECT status, from_date AS "fromDate" FROM roster_status_changes
  WHERE roster_entry_id = entry.id ORDER BY from_date`);

/** The tuition of the entry's next invoice. `entry.amount_krw` is only the one that it started with. */
export const NEXT_TUITION = sql`(
  SELECT fee.tuition_krw FROM (
    SELECT from_month, tuition_krw FROM roster_fee_changes
    WHERE roster_entry_id = entry.id AND from_month <= entry.next_invoice_month
    UNION ALL SELECT '-infinity', entry.amount_krw
  ) AS fee ORDER BY fee.from_month DESC LIMIT 1)`;

/** The entry's RosterStatus on `date`. It is also "active" before the enrollment date. */
export function selectStatusOn(date: Sql | string): Sql {
  return sql`coalesce(
    (SELECT status_change.status FROM roster_status_changes AS status_change
      WHERE status_change.roster_entry_id = entry.id AND status_change.from_date <= ${date}
      ORDER BY status_change.from_date DESC LIMIT 1),
    'active')`;
}

/** The rule for whether the student is enrolled, and neither paused nor withdrawn, on `date`. */
export function matchActiveOn(date: Sql | string): Sql {
  return sql`(entry.enrolled_on <= ${date} AND ${selectStatusOn(date)} = 'active')`;
}

/** Whether the roster_classes row aliased `membership` includes `date`. */
function matchMembershipOn(date: Sql | string): Sql {
  return sql`(membership.from_date <= ${date} AND membership.until_date > ${date})`;
}

/** The ids of the entry's classes on `date`, whatever its status. */
export function selectClassIdsOn(date: Sql | string): Sql {
  return sql`ARRAY(
    SELECT membership.class_id FROM roster_classes AS membership
    WHERE membership.roster_entry_id = entry.id AND ${matchMembershipOn(date)})`;
}

/** The rule for which students a member may read and write. */
export function matchEntriesInScope({ accountId, classIds, today }: AccountScope): Sql {
  if (classIds === null) return sql`entry.account_id = ${accountId}`;
  return sql`(entry.account_id = ${accountId} AND ${selectClassIdsOn(sql`${today}`)} && ${classIds})`;
}

/** The instant from which the entry's latest family reads its records: see getReadableFrom. */
export const FAMILY_READABLE_FROM = sql`coalesce(
  (SELECT readable_from FROM roster_links WHERE roster_entry_id = entry.id ORDER BY id DESC LIMIT 1),
  '-infinity')`;

/** The rule for whether the entry's family may read a record of `instant`. */
export function matchFamilyReadable(instant: Sql | Date): Sql {
  return sql`${instant} >= ${FAMILY_READABLE_FROM}`;
}
