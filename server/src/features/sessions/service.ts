import { createHash, randomBytes } from "node:crypto";
import { addDays } from "date-fns";
import type { Context } from "../../dependencies.ts";
import { findSessionByTokenHash, insertSession, type Session } from "./queries.ts";

export const SESSION_LIFETIME_DAYS = 180;
const TOKEN_BYTE_COUNT = 32;

type SessionContext = Pick<Context, "db" | "clock">;

function hashToken(token: string): Buffer {
  return createHash("sha256").update(token).digest();
}

/** Returns the bearer token. Only its hash is stored. */
export async function createSession(
  { db, clock }: SessionContext,
  userId: string,
  issuedByUserId: string | null = null,
): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString("base64url");
  const createdAt = clock.now();
  await insertSession(db, {
    userId,
    issuedByUserId,
    tokenHash: hashToken(token),
    createdAt,
    expiresAt: addDays(createdAt, SESSION_LIFETIME_DAYS),
  });
  return token;
}

export function findSession({ db, clock }: SessionContext, token: string): Promise<Session | null> {
  return findSessionByTokenHash(db, hashToken(token), clock.now());
}
