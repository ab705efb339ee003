import type { Database } from "../../../db/query.ts";
import type { AcademyMember } from "../../../domain/academyRoles.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import { findOpenAccountForShare, findOpenAccountForUpdate, getOwner } from "./queries.ts";

/** Blocks a closing until the transaction ends. Throws if one has already committed. */
export async function lockOpenAccount(db: Database, accountId: string) {
  const account = await findOpenAccountForShare(db, accountId);
  if (!account) throw new ApiError("forbidden", `accountId ${accountId} is closed`);
  return account;
}

/** Locks the account for a closing or a transfer. Throws if one has ended `member`'s ownership. */
export async function lockOwnedAccount(db: Database, { academyId, memberId }: AcademyMember) {
  const account = await findOpenAccountForUpdate(db, academyId);
  if (!account || (await getOwner(db, account.accountId)).memberId !== memberId) {
    throw new ApiError("forbidden", `memberId ${memberId} does not own academyId ${academyId}`);
  }
  return account;
}
