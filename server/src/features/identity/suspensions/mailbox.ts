import { addYears } from "date-fns";
import type { DatabaseContext } from "../../../dependencies.ts";
import { createKeyedHash, type KeyContext } from "../../../keyedHash.ts";
import { findUserEmail } from "../emailChange/queries.ts";
import { getMailbox } from "../signIn/limits.ts";

/** A user with the hash of their mailbox, which a later account at the same address shares. */
export interface MailboxUser {
  userId: string;
  mailboxHash: Buffer;
}

export function hashMailbox(context: KeyContext, email: string): Buffer {
  return createKeyedHash(context, "mailbox", getMailbox(email));
}

/** A paired student has no mail address, so their userId is hashed instead. */
export async function getMailboxUser(
  context: DatabaseContext & KeyContext,
  userId: string,
): Promise<MailboxUser> {
  const email = await findUserEmail(context.db, userId);
  return { userId, mailboxHash: hashMailbox(context, email ?? userId) };
}

/** The privacy policy states this retention period. */
export function getMailboxHashExpiry(accountDeletedAt: Date): Date {
  return addYears(accountDeletedAt, 1);
}
