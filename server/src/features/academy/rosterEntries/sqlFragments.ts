import sql, { type Sql } from "sql-template-tag";
import type { AccountScope } from "../../../domain/academyRoles.ts";

// Each fragment reads the roster_entries row aliased `entry`.

/** Joins the entry's `account` and its listing, `academy`. */
export const JOIN_ENTRY_ACADEMY = sql`
  JOIN academy_accounts AS account ON account.id = entry.account_id
  JOIN academies AS academy ON academy.id = account.academy_id`;

/** The rule for which students a member may read and write. */
export function matchEntriesInScope({ accountId, classIds }: AccountScope): Sql {
  if (classIds === null) return sql`entry.account_id = ${accountId}`;
  return sql`(entry.account_id = ${accountId} AND EXISTS (
    SELECT FROM roster_classes WHERE roster_entry_id = entry.id AND class_id = ANY (${classIds})))`;
}

/** The instant from which the entry's latest family reads its records: see getReadableFrom. */
export const FAMILY_READABLE_FROM = sql`coalesce(
  (SELECT readable_from FROM roster_links WHERE roster_entry_id = entry.id ORDER BY id DESC LIMIT 1),
  '-infinity')`;

/** The rule for whether the entry's family may read a record of `instant`. */
export function matchFamilyReadable(instant: Sql | Date): Sql {
  return sql`${instant} >= ${FAMILY_READABLE_FROM}`;
}
