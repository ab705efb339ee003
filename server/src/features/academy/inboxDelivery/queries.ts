import sql from "sql-template-tag";
import { queryRows, type Database } from "../../../db/query.ts";
import type { AccountScope } from "../../../domain/academyRoles.ts";
import { JOIN_ENTRY_ACADEMY, matchEntriesInScope } from "../rosterEntries/sqlFragments.ts";
import type { InboxKind } from "./schemas.ts";
import { IS_FAMILY_ITEM } from "./sqlFragments.ts";

export interface Recipient {
  rosterEntryId: string;
  studentName: string;
  academyName: string;
  isLinked: boolean;
  isPreschool: boolean;
}

export interface AddressedRecord {
  /** The id of a notice, a grade or a report. */
  recordId: string;
  rosterEntryId: string;
}

export interface DeliveredItem {
  id: string;
  childId: string;
  childName: string;
  academyId: string;
  academyName: string;
}

const RECORD_COLUMNS = { notice: sql`notice_id`, grade: sql`grade_id`, report: sql`report_id` };

/** A DeliveredItem for each row of `item` whose entry has a linked family. */
const SELECT_DELIVERED_ITEMS = sql`
  SELECT item.id, child.id AS "childId", child.name AS "childName",
    academy.id AS "academyId", academy.name AS "academyName"
  FROM item
  JOIN roster_entries AS entry ON entry.id = item.roster_entry_id
  JOIN children AS child ON child.id = entry.child_id
  ${JOIN_ENTRY_ACADEMY}`;

/** The lock delays a concurrent deletion or unlink until the transaction ends. */
export function lockRecipients(db: Database, scope: AccountScope, rosterEntryIds: string[]) {
  return queryRows<Recipient>(
    db,
    sql`
      SELECT entry.id AS "rosterEntryId", entry.name AS "studentName", academy.name AS "academyName",
        entry.child_id IS NOT NULL AS "isLinked",
        coalesce(entry.grade, child.grade, '') = 'preschool' AS "isPreschool"
      FROM roster_entries AS entry
      ${JOIN_ENTRY_ACADEMY}
      LEFT JOIN children AS child ON child.id = entry.child_id
      WHERE ${matchEntriesInScope(scope)} AND entry.id = ANY (${rosterEntryIds})
      ORDER BY entry.id
      FOR KEY SHARE OF entry`,
  );
}

/** Inserts an item for each of `records`, and returns those whose entry has a linked family. */
export function insertInboxItems(
  db: Database,
  kind: InboxKind,
  records: AddressedRecord[],
  createdAt: Date,
) {
  return queryRows<DeliveredItem>(
    db,
    sql`
      WITH item AS (
        INSERT INTO inbox_items (roster_entry_id, ${RECORD_COLUMNS[kind]}, created_at)
        SELECT "rosterEntryId", "recordId", ${createdAt}
        FROM json_to_recordset(${JSON.stringify(records)}) AS record ("rosterEntryId" uuid, "recordId" uuid)
        RETURNING id, roster_entry_id
      )
      ${SELECT_DELIVERED_ITEMS}`,
  );
}

/** Marks the items of `recordIds` as corrected and unread. Returns those that a linked family reads. */
export function markItemsCorrected(
  db: Database,
  kind: InboxKind,
  recordIds: string[],
  correctedAt: Date,
) {
  return queryRows<DeliveredItem>(
    db,
    sql`
      WITH item AS (
        UPDATE inbox_items SET corrected_at = ${correctedAt}
        WHERE ${RECORD_COLUMNS[kind]} = ANY (${recordIds})
        RETURNING id, roster_entry_id, created_at
      ), deleted_reads AS (
        DELETE FROM inbox_reads USING item WHERE inbox_item_id = item.id
      )
      ${SELECT_DELIVERED_ITEMS}
      WHERE ${IS_FAMILY_ITEM}`,
  );
}

/** Returns the items of `recordIds` that a linked family reads. */
export function listDeliveredItems(db: Database, kind: InboxKind, recordIds: string[]) {
  return queryRows<DeliveredItem>(
    db,
    sql`
      WITH item AS (SELECT * FROM inbox_items WHERE ${RECORD_COLUMNS[kind]} = ANY (${recordIds}))
      ${SELECT_DELIVERED_ITEMS}
      WHERE ${IS_FAMILY_ITEM}`,
  );
}
