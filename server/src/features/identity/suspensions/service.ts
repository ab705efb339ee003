import type { Context } from "../../../dependencies.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import { getMailboxUser } from "./mailbox.ts";
import { isSuspended } from "./queries.ts";

/**
 * Throws `userSuspended`, or returns a throttle subject that deleting the account does not reset.
 * Only posts, inquiries and reports call it: a suspension must not affect a child's safety.
 */
export async function authorizeSender(context: Context, userId: string): Promise<string> {
  const user = await getMailboxUser(context, userId);
  if (await isSuspended(context.db, user)) {
    throw new ApiError("userSuspended", `userId ${userId} is suspended`);
  }
  return user.mailboxHash.toString("hex");
}
