// A code belongs to a scope: a text that names what the code proves, and to whom it was issued.
import { randomInt, timingSafeEqual } from "node:crypto";
import { addMinutes } from "date-fns";
import { runWithTransactionContext } from "../../../db/transaction.ts";
import type { Context } from "../../../dependencies.ts";
import type { Mail } from "../../../integrations/mail/Mailer.ts";
import { sendMail } from "../../../integrations/mail/sendMail.ts";
import { createKeyedHash } from "../../../keyedHash.ts";
import { consumeAllowances, refundAllowances, type Allowance } from "../throttles/service.ts";
import { CODE_LIFETIME_MINUTES } from "./limits.ts";
import { deleteCodes, insertCode, lockLiveCodes, recordFailedAttempt } from "./queries.ts";

type GuessResult = "matched" | "mismatched" | "expired";

function hashScope(context: Context, scope: string): Buffer {
  return createKeyedHash(context, "signInEmail", scope);
}

function hashCode(context: Context, scope: string, code: string): Buffer {
  return createKeyedHash(context, "signInCode", `${scope}:${code}`);
}

export function storeMailCode(context: Context, scope: string, code: string): Promise<void> {
  const expiresAt = addMinutes(context.clock.now(), CODE_LIFETIME_MINUTES);
  const codeHash = hashCode(context, scope, code);
  return insertCode(context.db, hashScope(context, scope), codeHash, expiresAt);
}

/** The scope's earlier codes stay live. A mail that is refused or not sent uses no allowance. */
export async function sendMailCode(
  context: Context,
  { scope, allowances }: { scope: string; allowances: Allowance[] },
  createMail: (code: string) => Mail,
): Promise<void> {
  await runWithTransactionContext(context, (transactionContext) =>
    consumeAllowances(transactionContext, allowances),
  );
  const code = String(randomInt(1_000_000)).padStart(6, "0");
  try {
    await sendMail(context, createMail(code));
  } catch (error) {
    await refundAllowances(context, allowances);
    throw error;
  }
  await storeMailCode(context, scope, code);
}

/**
 * A mismatch uses `allowances` once for each live code, since it could have matched any of them.
 * Call this in a transaction that commits before the request is refused.
 */
export async function checkMailCode(
  context: Context,
  { scope, code, allowances }: { scope: string; code: string; allowances: Allowance[] },
): Promise<GuessResult> {
  const liveCodes = await lockLiveCodes(context.db, hashScope(context, scope), context.clock.now());
  if (liveCodes.length === 0) return "expired";
  await consumeAllowances(context, allowances, liveCodes.length);

  const guessHash = hashCode(context, scope, code);
  if (liveCodes.some(({ codeHash }) => timingSafeEqual(codeHash, guessHash))) {
    await refundAllowances(context, allowances, liveCodes.length);
    return "matched";
  }
  const codeIds = liveCodes.map(({ id }) => id);
  await recordFailedAttempt(context.db, codeIds);
  return "mismatched";
}

export function revokeMailCodes(context: Context, scope: string): Promise<void> {
  return deleteCodes(context.db, hashScope(context, scope));
}
