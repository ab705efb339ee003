import { runWithTransactionContext } from "../../../db/transaction.ts";
import type { Context } from "../../../dependencies.ts";
import type { Language } from "../../../domain/enums.ts";
import { TERMS_VERSION } from "../../../domain/termsVersion.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import { findUserEmail } from "../../identity/emailChange/queries.ts";
import { checkMailCode, revokeMailCodes, sendMailCode } from "../../identity/signIn/mailCodes.ts";
import type { Throttle } from "../../identity/throttles/service.ts";
import { lockChild } from "../children/service.ts";
import { isGuardian } from "./childLinkQueries.ts";
import { createConsentMail } from "./consentMail.ts";
import { CONFIRMED_CONSENT_METHOD, hasConfirmedConsent, insertConsent } from "./consentQueries.ts";

export const GUARDIAN_CONSENT = {
  scopes: ["personalData", "location"],
  textVersion: TERMS_VERSION,
  method: CONFIRMED_CONSENT_METHOD,
};

export const CONSENT_THROTTLES = {
  mailsByUser: { name: "consentMailsByUser", maxUseCount: 20, window: { days: 1 } },
  guessesByUser: { name: "consentGuessesByUser", maxUseCount: 25, window: { days: 1 } },
} satisfies Record<string, Throttle>;

interface Guardianship {
  childId: string;
  userId: string;
}

/** A code confirms only the text and the child that its mail named. */
function getConsentCodeScope({ childId, userId }: Guardianship): string {
  return `guardianConsent ${TERMS_VERSION} ${childId} ${userId}`;
}

/** The guardian can be removed between the request's authorization and the lock. */
async function lockChildAsGuardian(context: Context, { childId, userId }: Guardianship) {
  const child = await lockChild(context, childId);
  if (!(await isGuardian(context.db, childId, userId))) {
    throw new ApiError("forbidden", `user is no longer a guardian of childId ${childId}`);
  }
  return child;
}

export async function lockChildAsConsentingGuardian(context: Context, guardianship: Guardianship) {
  const child = await lockChildAsGuardian(context, guardianship);
  if (!(await hasConfirmedConsent(context.db, child.id, guardianship.userId))) {
    throw new ApiError(
      "guardianConsentRequired",
      `user has no confirmed consent for childId ${child.id}`,
    );
  }
  return child;
}

export async function sendConsentCode(
  context: Context,
  guardianship: Guardianship,
  language: Language,
) {
  const { userId } = guardianship;
  const child = await lockChildAsGuardian(context, guardianship);
  const email = await findUserEmail(context.db, userId);
  if (email === null) throw new ApiError("forbidden", `userId ${userId} has no email`);

  const allowances = [{ throttle: CONSENT_THROTTLES.mailsByUser, subject: userId }];
  await sendMailCode(context, { scope: getConsentCodeScope(guardianship), allowances }, (code) =>
    createConsentMail({ email, childName: child.name, language }, code),
  );
}

async function redeemConsentCode(context: Context, guardianship: Guardianship, code: string) {
  const { childId, userId } = guardianship;
  await lockChildAsGuardian(context, guardianship);
  // This is a retry after a lost response.
  if (await hasConfirmedConsent(context.db, childId, userId)) return "matched";

  const scope = getConsentCodeScope(guardianship);
  const allowances = [{ throttle: CONSENT_THROTTLES.guessesByUser, subject: userId }];
  const result = await checkMailCode(context, { scope, code, allowances });
  if (result === "matched") {
    await revokeMailCodes(context, scope);
    await insertConsent(context.db, { ...GUARDIAN_CONSENT, childId, userId }, context.clock.now());
  }
  return result;
}

export async function confirmConsent(context: Context, guardianship: Guardianship, code: string) {
  // A wrong code is refused after the commit, which keeps its guess counted.
  const result = await runWithTransactionContext(context, (transactionContext) =>
    redeemConsentCode(transactionContext, guardianship, code),
  );
  if (result === "mismatched") throw new ApiError("invalidConsentCode", "code does not match");
  if (result === "expired") {
    throw new ApiError("expiredConsentCode", `no live code for childId ${guardianship.childId}`);
  }
}
