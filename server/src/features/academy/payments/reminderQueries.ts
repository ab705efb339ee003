import sql from "sql-template-tag";
import { executeStatement, queryRows, type Database } from "../../../db/query.ts";
import { JOIN_ENTRY_ACADEMY } from "../rosterEntries/sqlFragments.ts";
import { IS_UNPAID, IS_VISIBLE_TO_FAMILY, selectInvoices } from "./invoiceQueries.ts";
import type { Invoice } from "./schemas.ts";

export interface ReminderCandidate {
  rosterEntryId: string;
  studentName: string;
  academyName: string;
  childId: string | null;
  lastReminderAt: string | null;
  hasUnpaidInvoice: boolean;
  /** The unpaid invoices that the linked family may read. */
  invoices: Invoice[];
}

export function listReminderCandidates(
  db: Database,
  accountId: string,
  rosterEntryIds: string[],
  currentMonth: string,
) {
  return queryRows<ReminderCandidate>(
    db,
    sql`
      SELECT entry.id AS "rosterEntryId", entry.name AS "studentName",
        academy.name AS "academyName", entry.child_id AS "childId",
        entry.last_reminder_at AS "lastReminderAt",
        json_array_length(${selectInvoices(currentMonth, IS_UNPAID)}) > 0 AS "hasUnpaidInvoice",
        ${selectInvoices(currentMonth, sql`${IS_UNPAID} AND ${IS_VISIBLE_TO_FAMILY}`)} AS invoices
      FROM roster_entries AS entry
      ${JOIN_ENTRY_ACADEMY}
      WHERE entry.account_id = ${accountId} AND entry.id = ANY (${rosterEntryIds})
      ORDER BY entry.name COLLATE "C", entry.id`,
  );
}

export async function updateLastReminderAt(db: Database, rosterEntryIds: string[], now: Date) {
  await executeStatement(
    db,
    sql`UPDATE roster_entries SET last_reminder_at = ${now} WHERE id = ANY (${rosterEntryIds})`,
  );
}
