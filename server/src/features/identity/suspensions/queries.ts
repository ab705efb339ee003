import sql from "sql-template-tag";
import { executeStatement, hasRows, type Database } from "../../../db/query.ts";
import type { MailboxUser } from "./mailbox.ts";

export function isSuspended(db: Database, { userId, mailboxHash }: MailboxUser) {
  return hasRows(
    db,
    sql`SELECT 1 FROM suspensions WHERE user_id = ${userId} OR mailbox_hash = ${mailboxHash}`,
  );
}

export async function insertSuspension(db: Database, { userId, mailboxHash }: MailboxUser) {
  await executeStatement(
    db,
    sql`INSERT INTO suspensions (mailbox_hash, user_id) VALUES (${mailboxHash}, ${userId})`,
  );
}

/** Returns the row count. `userId` is null when no account has the address. */
export function deleteSuspensions(db: Database, mailboxHash: Buffer, userId: string | null) {
  return executeStatement(
    db,
    sql`DELETE FROM suspensions WHERE user_id = ${userId} OR mailbox_hash = ${mailboxHash}`,
  );
}

/** Call it before deleting the user. It also covers an address that they changed to since. */
export async function retainSuspension(db: Database, user: MailboxUser, expiresAt: Date) {
  await executeStatement(
    db,
    sql`
      INSERT INTO suspensions (mailbox_hash, user_id)
      SELECT ${user.mailboxHash}, user_id FROM suspensions WHERE user_id = ${user.userId}
      ON CONFLICT DO NOTHING`,
  );
  await executeStatement(
    db,
    sql`UPDATE suspensions SET expires_at = ${expiresAt} WHERE user_id = ${user.userId}`,
  );
}
