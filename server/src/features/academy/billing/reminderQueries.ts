import sql from "sql-template-tag";
import { executeStatement, queryRows, type Database } from "../../../db/query.ts";
import { JOIN_ENTRY_ACADEMY, selectStatusOn } from "../rosterEntries/sqlFragments.ts";
import type { BankAccount, Invoice } from "./schemas.ts";
import { IS_UNPAID, IS_VISIBLE_TO_FAMILY, selectInvoices } from "./sqlFragments.ts";

export interface ReminderCandidate {
  rosterEntryId: string;
  studentName: string;
  academyName: string;
  bankAccount: BankAccount | null;
  childId: string | null;
  isActive: boolean;
  lastReminderAt: string | null;
  hasUnpaidInvoice: boolean;
  /** The unpaid invoices that the linked family may read. */
  invoices: Invoice[];
}

export function listReminderCandidates(
  db: Database,
  accountId: string,
  rosterEntryIds: string[],
  today: string,
) {
  return queryRows<ReminderCandidate>(
    db,
    sql`
      SELECT entry.id AS "rosterEntryId", entry.name AS "studentName",
        academy.name AS "academyName", settings.bank_account AS "bankAccount",
        entry.child_id AS "childId", ${selectStatusOn(today)} = 'active' AS "isActive",
        entry.last_reminder_at AS "lastReminderAt",
        EXISTS (SELECT FROM invoices AS invoice WHERE roster_entry_id = entry.id AND ${IS_UNPAID})
          AS "hasUnpaidInvoice",
        ${selectInvoices(sql`${IS_UNPAID} AND ${IS_VISIBLE_TO_FAMILY}`)} AS invoices
      FROM roster_entries AS entry
      ${JOIN_ENTRY_ACADEMY}
      LEFT JOIN billing_settings AS settings ON settings.account_id = account.id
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

/** By open account with automatic reminders: the students not reminded since a due date in the range. */
export function listUnremindedEntries(db: Database, firstDueOn: string, lastDueOn: string) {
  return queryRows<{ accountId: string; academyId: string; rosterEntryIds: string[] }>(
    db,
    sql`
      SELECT account.id AS "accountId", account.academy_id AS "academyId",
        json_agg(DISTINCT entry.id) AS "rosterEntryIds"
      FROM invoices AS invoice
      JOIN roster_entries AS entry ON entry.id = invoice.roster_entry_id
      JOIN academy_accounts AS account ON account.id = invoice.account_id
      JOIN billing_settings AS settings ON settings.account_id = account.id
      WHERE ${IS_UNPAID} AND invoice.due_on BETWEEN ${firstDueOn} AND ${lastDueOn}
        AND settings.is_auto_reminder_enabled AND account.closed_at IS NULL
        AND entry.child_id IS NOT NULL
        AND coalesce(entry.last_reminder_at AT TIME ZONE 'Asia/Seoul' < invoice.due_on, true)
      GROUP BY account.id`,
  );
}
