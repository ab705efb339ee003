import { addSeconds, hoursToSeconds } from "date-fns";
import type { Context } from "../../../dependencies.ts";
import { TERMS_VERSION } from "../../../domain/termsVersion.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import { lockChild } from "../children/service.ts";
import type { PairedStudent } from "../../identity/sessions/queries.ts";
import {
  findLocationConsent,
  insertLocationConsent,
  markLocationConsentWithdrawn,
} from "./consentQueries.ts";
import { notifySharesEnded, notifyShareStarted } from "./notifications.ts";
import type { ActiveShare, PositionUpdate } from "./schemas.ts";
import {
  deleteChildShares,
  endChildShares,
  endShareById,
  getSharingStatus,
  insertShare,
  renewShare,
  updatePosition,
} from "./shareQueries.ts";

export const SHARE_DURATION_SECONDS = hoursToSeconds(2);
export const LOCATION_CONSENT = { textVersion: TERMS_VERSION, method: "inAppButton" };

/** Serializes the student's writes with each other and with an unpairing. */
export async function lockPairing(context: Context, { userId, linkedChildId }: PairedStudent) {
  const child = await lockChild(context, linkedChildId);
  if (child.studentUserId !== userId) {
    throw new ApiError("forbidden", `student is no longer paired with childId ${linkedChildId}`);
  }
  return child;
}

/** Renews the session's active share, or replaces any other share. Null without consent. */
export async function activateShare(
  { db, clock }: Context,
  { linkedChildId: childId, sessionId }: PairedStudent,
): Promise<ActiveShare | null> {
  const consent = await findLocationConsent(db, childId);
  if (!consent) return null;

  const now = clock.now();
  const expiresAt = addSeconds(now, SHARE_DURATION_SECONDS);
  const newShare = { childId, sessionId, consentId: consent.id, expiresAt };
  let share = await renewShare(db, newShare, now);
  if (!share) {
    await endChildShares(db, childId, now);
    share = await insertShare(db, newShare, now);
  }
  return { id: share.id, remainingSeconds: SHARE_DURATION_SECONDS };
}

export async function giveLocationConsent(context: Context, student: PairedStudent) {
  const child = await lockPairing(context, student);
  const consent = { ...LOCATION_CONSENT, childId: child.id, studentUserId: student.userId };
  await insertLocationConsent(context.db, consent, context.clock.now());
}

/** Article 24 of the Location Information Act: a withdrawal also destroys the audit records. */
export async function withdrawLocationConsent(context: Context, student: PairedStudent) {
  const { db, clock } = context;
  const child = await lockPairing(context, student);
  await notifySharesEnded(context, await endChildShares(db, child.id, clock.now()));
  await deleteChildShares(db, child.id);
  await markLocationConsentWithdrawn(db, child.id, clock.now());
}

export async function startShare(context: Context, student: PairedStudent) {
  const child = await lockPairing(context, student);
  const { activeShare } = await getSharingStatus(context.db, child.id, context.clock.now());
  const share = await activateShare(context, student);
  if (!share) {
    throw new ApiError("locationConsentRequired", `childId ${child.id} has no location consent`);
  }
  if (share.id !== activeShare?.id) await notifyShareStarted(context, child);
  return share;
}

export async function savePosition(
  { db, clock }: Context,
  share: { shareId: string; sessionId: string },
  position: PositionUpdate,
) {
  if (!(await updatePosition(db, share, position, clock.now()))) {
    throw new ApiError(
      "locationShareEnded",
      `shareId ${share.shareId} is not active in this session`,
    );
  }
}

export async function endShare(context: Context, student: PairedStudent, shareId: string) {
  const child = await lockPairing(context, student);
  const shares = await endShareById(context.db, child.id, shareId, context.clock.now());
  await notifySharesEnded(context, shares);
}
