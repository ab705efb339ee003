import { addDays, differenceInMinutes } from "date-fns";
import type { DatabaseContext } from "../../../dependencies.ts";
import { findKioskByTokenHash } from "./kioskQueries.ts";
import {
  findSessionByTokenHash,
  hasDeletedAccountToken,
  insertSession,
  recordSessionUse,
  type Session,
} from "./queries.ts";
import { generateToken, hashToken } from "./tokens.ts";

export const SESSION_LIFETIME_DAYS = 180;
/** Keeps most requests from writing to their session. */
const LAST_USE_PRECISION_MINUTES = 10;

/** Returns the bearer token. Only its hash is stored. */
export async function createSession(
  { db, clock }: DatabaseContext,
  userId: string,
  issuedByUserId: string | null = null,
): Promise<string> {
  const { token, tokenHash } = generateToken();
  const createdAt = clock.now();
  await insertSession(db, {
    userId,
    issuedByUserId,
    tokenHash,
    createdAt,
    expiresAt: addDays(createdAt, SESSION_LIFETIME_DAYS),
  });
  return token;
}

/** Extends a session that is in use, so that an active phone never stops receiving pushes. */
export async function findSession(
  { db, clock }: DatabaseContext,
  token: string,
): Promise<Session | null> {
  const now = clock.now();
  const session = await findSessionByTokenHash(db, hashToken(token), now);
  if (session && differenceInMinutes(now, session.lastUsedAt) >= LAST_USE_PRECISION_MINUTES) {
    const expiresAt = addDays(now, SESSION_LIFETIME_DAYS);
    await recordSessionUse(db, session.sessionId, { lastUsedAt: now, expiresAt });
  }
  return session;
}

export function findKioskSession({ db }: DatabaseContext, token: string) {
  return findKioskByTokenHash(db, hashToken(token));
}

export function isAccountDeleted({ db }: DatabaseContext, token: string): Promise<boolean> {
  return hasDeletedAccountToken(db, hashToken(token));
}

/** A guardian's children, or the child record of a paired student. */
export function getFamilyChildIds({ linkedChildId, childIds }: Session): string[] {
  return linkedChildId ? [linkedChildId] : childIds;
}

export function findMembership({ memberships }: Session, academyId: string) {
  return memberships.find((member) => member.academyId === academyId);
}
