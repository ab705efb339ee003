import { runWithTransactionContext } from "../../../db/transaction.ts";
import type { Context } from "../../../dependencies.ts";
import type { Language } from "../../../domain/enums.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import { findUserByEmail, insertUser } from "../users/queries.ts";
import { createKeyedHash } from "../../../keyedHash.ts";
import { createSession } from "../sessions/service.ts";
import {
  listGuessAllowances,
  listMailAllowances,
  MAX_ATTEMPT_COUNT,
  type Requester,
} from "./limits.ts";
import { checkMailCode, revokeMailCodes, sendMailCode } from "./mailCodes.ts";
import { insertKnownInstallation, isKnownInstallation } from "./queries.ts";
import type { CodeRequest, CodeVerification, IssuedSession } from "./schemas.ts";
import { createSignInMail } from "./signInMail.ts";

export interface Client {
  clientAddress: string;
  language: Language;
}

/** Codes are kept for each installation, so a stranger's requests and guesses affect no others. */
function getCodeScope({ email, installationId }: CodeRequest): string {
  return installationId ? `${email} ${installationId}` : email;
}

function hashInstallationId(context: Context, installationId: string): Buffer {
  return createKeyedHash(context, "installationId", installationId);
}

async function identifyRequester(
  context: Context,
  { email, installationId }: CodeRequest,
  { clientAddress }: Client,
): Promise<Requester> {
  const isKnown =
    installationId !== undefined &&
    (await isKnownInstallation(context.db, email, hashInstallationId(context, installationId)));
  return { email, clientAddress, knownInstallationId: isKnown ? installationId : null };
}

export async function recordInstallation(
  context: Context,
  userId: string,
  { installationId }: Pick<CodeRequest, "installationId">,
) {
  if (!installationId) return;
  await insertKnownInstallation(context.db, userId, hashInstallationId(context, installationId));
}

/** Does the same work for an address with and without an account, so the reply reveals neither. */
export async function sendSignInCode(context: Context, request: CodeRequest, client: Client) {
  const allowances = listMailAllowances(await identifyRequester(context, request, client));
  await sendMailCode(context, { scope: getCodeScope(request), allowances }, (code) =>
    createSignInMail(request.email, code, client.language),
  );
}

export async function verifySignInCode(
  context: Context,
  verification: CodeVerification,
  client: Client,
): Promise<IssuedSession> {
  // A wrong code is refused after the commit, which keeps its attempt counted.
  const session = await runWithTransactionContext(context, async (transactionContext) => {
    if (!(await consumeSignInCode(transactionContext, verification, client))) return null;
    const user = await findOrCreateUser(transactionContext, verification, client.language);
    await recordInstallation(transactionContext, user.id, verification);
    return {
      token: await createSession(transactionContext, user.id),
      userId: user.id,
      role: user.role,
    };
  });
  if (!session) throw new ApiError("invalidSignInCode", "code does not match");
  return session;
}

/** Returns whether `code` matched. */
async function consumeSignInCode(context: Context, verification: CodeVerification, client: Client) {
  const scope = getCodeScope(verification);
  const allowances = listGuessAllowances(await identifyRequester(context, verification, client));
  const result = await checkMailCode(context, { scope, code: verification.code, allowances });
  if (result === "expired") {
    throw new ApiError(
      "expiredSignInCode",
      `code is expired, used, or past ${MAX_ATTEMPT_COUNT} attempts`,
    );
  }

  if (result === "matched") await revokeMailCodes(context, scope);
  return result === "matched";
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
  return insertUser(
    db,
    { ...profile, email, language, termsVersion: profile.termsVersion ?? null },
    clock.now(),
  );
}
