import sql from "sql-template-tag";
import { executeStatement, queryOptionalRow, queryRow, type Database } from "../../../db/query.ts";
import type { BillingSettings } from "./schemas.ts";

export const DEFAULT_SETTINGS: BillingSettings = {
  periodKind: "calendarMonth",
  bankAccount: null,
  isAutoReminderEnabled: false,
};

const SETTINGS_COLUMNS = sql`
  period_kind AS "periodKind", bank_account AS "bankAccount",
  is_auto_reminder_enabled AS "isAutoReminderEnabled"`;

export async function getBillingSettings(db: Database, accountId: string) {
  const settings = await queryOptionalRow<BillingSettings>(
    db,
    sql`SELECT ${SETTINGS_COLUMNS} FROM billing_settings WHERE account_id = ${accountId}`,
  );
  return settings ?? DEFAULT_SETTINGS;
}

export function lockBillingSettings(db: Database, accountId: string) {
  return queryRow<BillingSettings>(
    db,
    sql`
      INSERT INTO billing_settings (account_id) VALUES (${accountId})
      ON CONFLICT (account_id) DO UPDATE SET account_id = excluded.account_id
      RETURNING ${SETTINGS_COLUMNS}`,
  );
}

export async function updateBillingSettings(
  db: Database,
  accountId: string,
  settings: BillingSettings,
) {
  await executeStatement(
    db,
    sql`
      UPDATE billing_settings
      SET period_kind = ${settings.periodKind}, bank_account = ${settings.bankAccount},
        is_auto_reminder_enabled = ${settings.isAutoReminderEnabled}
      WHERE account_id = ${accountId}`,
  );
}

/** Returns the first of `count` consecutive numbers. A rollback releases them, so there is no gap. */
export async function reserveReceiptNumbers(db: Database, accountId: string, count: number) {
  const { lastNumber } = await queryRow<{ lastNumber: number }>(
    db,
    sql`
      INSERT INTO billing_settings AS settings (account_id, last_receipt_number)
      VALUES (${accountId}, ${count})
      ON CONFLICT (account_id)
      DO UPDATE SET last_receipt_number = settings.last_receipt_number + ${count}
      RETURNING last_receipt_number AS "lastNumber"`,
  );
  return lastNumber - count + 1;
}

/** Call it when an owner leaves, so that no family pays into their account. */
export async function clearBankAccount(db: Database, accountId: string): Promise<void> {
  await executeStatement(
    db,
    sql`UPDATE billing_settings SET bank_account = NULL WHERE account_id = ${accountId}`,
  );
}
