import { randomInt, timingSafeEqual } from "node:crypto";
import { addMinutes } from "date-fns";
import { runWithTransactionContext } from "../../../db/transaction.ts";
import type { Context } from "../../../dependencies.ts";
import type { Language } from "../../../domain/enums.ts";
import { TERMS_VERSION } from "../../../domain/termsVersion.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import { findUserByEmail, insertUser } from "../users/queries.ts";
import { createKeyedHash } from "../../../keyedHash.ts";
import { createSession } from "../sessions/service.ts";
import { consumeThrottle } from "../throttles/service.ts";
import { SIGN_IN_THROTTLES, CODE_LIFETIME_MINUTES, MAX_ATTEMPT_COUNT } from "./limits.ts";
import {
  deleteSignInCode,
  findSignInCodeForUpdate,
  recordFailedAttempt,
  replaceSignInCode,
} from "./queries.ts";
import type { CodeVerification, IssuedSession } from "./schemas.ts";
import { createSignInMail } from "./signInMail.ts";

export interface Client {
  clientAddress: string;
  language: Language;
}

function hashEmail(context: Context, email: string): Buffer {
  return createKeyedHash(context, "signInEmail", email);
}

function hashSignInCode(context: Context, email: string, code: string): Buffer {
  return createKeyedHash(context, "signInCode", `${email}:${code}`);
}

/** Never reads the users table, so neither the reply nor its timing reveals an account. */
export async function sendSignInCode(context: Context, email: string, client: Client) {
  await consumeThrottle(context, SIGN_IN_THROTTLES.requestsByClient, client.clientAddress);
  await consumeThrottle(context, SIGN_IN_THROTTLES.requestsByEmail, email);
  await consumeThrottle(context, SIGN_IN_THROTTLES.dailyRequestsByEmail, email);

  const code = String(randomInt(1_000_000)).padStart(6, "0");
  const codeHash = hashSignInCode(context, email, code);
  const expiresAt = addMinutes(context.clock.now(), CODE_LIFETIME_MINUTES);
  await replaceSignInCode(context.db, hashEmail(context, email), codeHash, expiresAt);

  try {
    await context.mailer.send(createSignInMail(email, code, client.language));
  } catch (error) {
    const reason = String(error).replaceAll(email, "[email]");
    context.logger.error({ reason }, "sign-in mail was not sent");
    throw new ApiError("mailNotSent", "the SMTP server did not accept the mail");
  }
}

export async function verifySignInCode(
  context: Context,
  verification: CodeVerification,
  client: Client,
): Promise<IssuedSession> {
  await consumeThrottle(context, SIGN_IN_THROTTLES.attemptsByClient, client.clientAddress);

  // A wrong code is refused after the commit, which keeps its attempt counted.
  const session = await runWithTransactionContext(context, async (transactionContext) => {
    if (!(await consumeSignInCode(transactionContext, verification))) return null;
    const user = await findOrCreateUser(transactionContext, verification, client.language);
    return {
      token: await createSession(transactionContext, user.id),
      userId: user.id,
      role: user.role,
    };
  });
  if (!session) throw new ApiError("invalidSignInCode", "code does not match");
  return session;
}

/** Returns whether `code` matched. The row lock makes concurrent attempts count one by one. */
async function consumeSignInCode(context: Context, { email, code }: CodeVerification) {
  const emailHash = hashEmail(context, email);
  const storedCode = await findSignInCodeForUpdate(context.db, emailHash, context.clock.now());
  if (!storedCode || storedCode.failedAttemptCount >= MAX_ATTEMPT_COUNT) {
    throw new ApiError(
      "expiredSignInCode",
      `code is expired, used, or past ${MAX_ATTEMPT_COUNT} attempts`,
    );
  }

  const isMatch = timingSafeEqual(storedCode.codeHash, hashSignInCode(context, email, code));
  if (isMatch) await deleteSignInCode(context.db, emailHash);
  else await recordFailedAttempt(context.db, emailHash);
  return isMatch;
}

async function findOrCreateUser(
  { db, clock }: Context,
  { email, profile }: CodeVerification,
  language: Language,
) {
  const user = await findUserByEmail(db, email);
  if (user) return user;

  // The rollback restores the code for the request that carries the profile.
  if (!profile) throw new ApiError("profileRequired", "profile is required for a new email");
  return insertUser(db, { ...profile, email, language, termsVersion: TERMS_VERSION }, clock.now());
}
