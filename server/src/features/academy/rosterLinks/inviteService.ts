import { runWithTransactionContext } from "../../../db/transaction.ts";
import type { Context } from "../../../dependencies.ts";
import type { AccountScope } from "../../../domain/academyRoles.ts";
import { generateCode } from "../../identity/codes/singleUseCodes.ts";
import { consumeAllowances, type Throttle } from "../../identity/throttles/service.ts";
import { MAX_ROSTER_SIZE } from "../rosterEntries/limits.ts";
import { lockRosterEntries } from "../rosterEntries/queries.ts";
import { insertInviteCodes } from "./inviteQueries.ts";

const INVITE_LIFETIME = { days: 14 };

/** Bounds the stored codes, since a new code replaces none. */
const ISSUE_THROTTLE: Throttle = {
  name: "rosterInvites",
  maxUseCount: 10 * MAX_ROSTER_SIZE,
  window: { days: 1 },
};

export type InviteIssuer = AccountScope & { memberId: string };

/** Skips linked entries and ids outside the issuer's scope. An entry's earlier codes stay valid. */
export function issueRosterInvites(
  context: Context,
  issuer: InviteIssuer,
  rosterEntryIds: string[],
) {
  return runWithTransactionContext(context, async (transactionContext) => {
    const { db } = transactionContext;
    const entries = await lockRosterEntries(db, issuer, rosterEntryIds);
    const invites = entries
      .filter(({ childId }) => childId === null)
      .map(({ id, attendanceNumber }) => ({
        rosterEntryId: id,
        attendanceNumber,
        ...generateCode(context, INVITE_LIFETIME),
      }));
    const allowance = { throttle: ISSUE_THROTTLE, subject: issuer.accountId };
    await consumeAllowances(transactionContext, [allowance], invites.length);
    await insertInviteCodes(db, issuer.memberId, invites);
    return invites.map(({ codeHash, ...invite }) => invite);
  });
}
