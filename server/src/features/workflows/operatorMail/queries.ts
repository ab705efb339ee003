import sql from "sql-template-tag";
import { executeStatement, queryOptionalRow, type Database } from "../../../db/query.ts";

export interface LastMail {
  sentAt: string | null;
  itemKeys: string[];
}

export async function getLastMail(db: Database): Promise<LastMail> {
  const lastMail = await queryOptionalRow<LastMail>(
    db,
    sql`SELECT sent_at AS "sentAt", item_keys AS "itemKeys" FROM last_operator_mail`,
  );
  return lastMail ?? { sentAt: null, itemKeys: [] };
}

/** Returns false when another process has reserved a mail since `lastMail` was read. */
export async function reserveMail(db: Database, lastMail: LastMail, now: Date): Promise<boolean> {
  const rowCount = await executeStatement(
    db,
    sql`
      INSERT INTO last_operator_mail AS stored (sent_at) VALUES (${now})
      ON CONFLICT (is_singleton) DO UPDATE SET sent_at = excluded.sent_at
      WHERE stored.sent_at IS NOT DISTINCT FROM ${lastMail.sentAt}`,
  );
  return rowCount === 1;
}

export async function updateLastMail(db: Database, { sentAt, itemKeys }: LastMail): Promise<void> {
  await executeStatement(
    db,
    sql`UPDATE last_operator_mail SET sent_at = ${sentAt}, item_keys = ${itemKeys}`,
  );
}
