import { runWithTransactionContext } from "../../../db/transaction.ts";
import type { Context } from "../../../dependencies.ts";
import type { Language } from "../../../domain/enums.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import { errorCatalog } from "../../../errors/catalog.ts";
import { getMailbox } from "../signIn/limits.ts";
import { checkMailCode, revokeMailCodes, sendMailCode } from "../signIn/mailCodes.ts";
import type { Throttle } from "../throttles/service.ts";
import { createCurrentAddressMail, createNewAddressMail } from "./mails.ts";
import { findUserEmail, updateUserEmail } from "./queries.ts";
import type { EmailChange } from "./schemas.ts";

const THROTTLES = {
  requestsByUser: { name: "emailChangesByUser", maxUseCount: 10, window: { days: 1 } },
  requestsByMailbox: { name: "emailChangesByMailbox", maxUseCount: 20, window: { days: 1 } },
  guessesByUser: { name: "emailChangeGuessesByUser", maxUseCount: 25, window: { days: 1 } },
} satisfies Record<string, Throttle>;

export const CODE_FIELDS = ["currentEmailCode", "newEmailCode"] as const;

const MESSAGES_BY_GUESS_RESULT = {
  mismatched: errorCatalog.invalidSignInCode,
  expired: errorCatalog.expiredSignInCode,
};

interface Requester {
  userId: string;
  language: Language;
}

/** A code confirms one field of one change, so it cannot move the account to a third address. */
export function getCodeScope(
  field: (typeof CODE_FIELDS)[number],
  currentEmail: string,
  newEmail: string,
): string {
  return `${field} ${currentEmail} ${newEmail}`;
}

async function getCurrentEmail({ db }: Context, userId: string): Promise<string> {
  const email = await findUserEmail(db, userId);
  if (email === null) throw new ApiError("forbidden", `userId ${userId} has no email`);
  return email;
}

export async function sendEmailChangeCodes(
  context: Context,
  { userId, language }: Requester,
  newEmail: string,
): Promise<void> {
  const currentEmail = await getCurrentEmail(context, userId);
  if (newEmail === currentEmail) throw new ApiError("emailInUse", "newEmail is the current email");

  const mailFields = { currentEmail, newEmail, language };
  const allowances = [
    { throttle: THROTTLES.requestsByUser, subject: userId },
    { throttle: THROTTLES.requestsByMailbox, subject: getMailbox(newEmail) },
  ];
  // The first mail counts for both. It goes to the address that can be mistyped.
  await sendMailCode(
    context,
    { scope: getCodeScope("newEmailCode", currentEmail, newEmail), allowances },
    (code) => createNewAddressMail(mailFields, code),
  );
  await sendMailCode(
    context,
    { scope: getCodeScope("currentEmailCode", currentEmail, newEmail), allowances: [] },
    (code) => createCurrentAddressMail(mailFields, code),
  );
}

/** Returns the message for each code that does not match. Without any, the change is applied. */
async function applyEmailChange(
  context: Context,
  { userId, language }: Requester,
  change: EmailChange,
): Promise<Record<string, string>> {
  const { newEmail } = change;
  const currentEmail = await getCurrentEmail(context, userId);
  // This is a retry after a lost response.
  if (newEmail === currentEmail) return {};

  const allowances = [{ throttle: THROTTLES.guessesByUser, subject: userId }];
  const fieldMessages: Record<string, string> = {};
  for (const field of CODE_FIELDS) {
    const scope = getCodeScope(field, currentEmail, newEmail);
    const result = await checkMailCode(context, { scope, code: change[field], allowances });
    if (result !== "matched") fieldMessages[field] = MESSAGES_BY_GUESS_RESULT[result][language];
  }
  if (Object.keys(fieldMessages).length > 0) return fieldMessages;

  await updateUserEmail(context.db, userId, newEmail);
  for (const field of CODE_FIELDS) {
    await revokeMailCodes(context, getCodeScope(field, currentEmail, newEmail));
  }
  return {};
}

export async function changeEmail(context: Context, requester: Requester, change: EmailChange) {
  // A wrong code is refused after the commit, which keeps its guess counted.
  const fields = await runWithTransactionContext(context, (transactionContext) =>
    applyEmailChange(transactionContext, requester, change),
  );
  const fieldNames = Object.keys(fields);
  if (fieldNames.length > 0) {
    throw new ApiError("invalidInput", `no live code matches ${fieldNames.join(", ")}`, { fields });
  }
}
