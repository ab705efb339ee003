import type { Database } from "../../../db/query.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import { findOpenAccountForShare } from "./queries.ts";

/** Blocks a closing until the transaction ends. Throws if one has already committed. */
export async function lockOpenAccount(db: Database, accountId: string) {
  const account = await findOpenAccountForShare(db, accountId);
  if (!account) throw new ApiError("forbidden", `accountId ${accountId} is closed`);
  return account;
}
