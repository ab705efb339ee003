import { runWithTransactionContext } from "../../../db/transaction.ts";
import type { Context } from "../../../dependencies.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import { findChildForUpdate, type LockedChild } from "../children/queries.ts";
import { generateCode, hashCode, throttleCodeEntry } from "../../identity/codes/singleUseCodes.ts";
import {
  consumeLinkCode,
  findLinkCode,
  type LinkCodeKey,
  type LinkCodeKind,
  replaceLinkCode,
} from "./linkCodeQueries.ts";

const LINK_CODE_KINDS = {
  pairing: { lifetime: { minutes: 10 }, errorCode: "invalidPairingCode" },
  guardianInvite: { lifetime: { hours: 24 }, errorCode: "invalidGuardianInviteCode" },
} as const;

interface CodeEntry {
  kind: LinkCodeKind;
  code: string;
  throttleSubject: string;
}

interface RedeemedCode {
  child: LockedChild;
  issuedByUserId: string;
}

export async function issueLinkCode(context: Context, key: LinkCodeKey) {
  const { code, codeHash, expiresAt } = generateCode(context, LINK_CODE_KINDS[key.kind].lifetime);
  if (!(await replaceLinkCode(context.db, key, codeHash, expiresAt))) {
    throw new ApiError("forbidden", `user is no longer a guardian of childId ${key.childId}`);
  }
  return { code, expiresAt };
}

/** Consumes a code and runs `createLink` in one transaction, so a refusal leaves the code valid. */
export async function redeemLinkCode<Result>(
  context: Context,
  { kind, code, throttleSubject }: CodeEntry,
  createLink: (transactionContext: Context, redeemedCode: RedeemedCode) => Promise<Result>,
): Promise<Result> {
  await throttleCodeEntry(context, throttleSubject);

  const codeHash = hashCode(context, code);
  return runWithTransactionContext(context, async (transactionContext) => {
    const { db, clock } = transactionContext;
    const key = await findLinkCode(db, kind, codeHash, clock.now());
    const child = key && (await findChildForUpdate(db, key.childId));
    if (!child || !(await consumeLinkCode(db, codeHash))) {
      throw new ApiError(LINK_CODE_KINDS[kind].errorCode, "code is unknown, expired or used");
    }
    return createLink(transactionContext, { child, issuedByUserId: key.issuedByUserId });
  });
}
