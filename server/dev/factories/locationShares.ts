import { randomUUID } from "node:crypto";
import { addSeconds } from "date-fns";
import { insertShare, updatePosition } from "../../src/features/family/safety/shareQueries.ts";
import {
  LOCATION_CONSENT,
  SHARE_DURATION_SECONDS,
} from "../../src/features/family/safety/studentService.ts";
import { findSession } from "../../src/features/identity/sessions/service.ts";
import { createFamily } from "./families.ts";
import { insertRow, type FactoryContext } from "./insertRow.ts";

export const SHARED_POSITION = { lat: 37.498765, lng: 127.061234, accuracyM: 12 };

export async function createLocationConsent(
  { db, clock }: FactoryContext,
  fields: { childId: string; studentUserId: string; consentedAt?: Date },
) {
  const consent = { id: randomUUID(), ...LOCATION_CONSENT, consentedAt: clock.now(), ...fields };
  await insertRow(db, "location_consents", consent);
  return consent;
}

/** Gives a paired student a consent and an active share at SHARED_POSITION. Sends no push. */
export async function createLocationShare(context: FactoryContext, student: { token: string }) {
  const session = await findSession(context, student.token);
  if (!session?.linkedChildId) throw new Error("student.token must belong to a paired student");
  const { sessionId, userId, linkedChildId: childId } = session;

  const now = context.clock.now();
  const consent = await createLocationConsent(context, { childId, studentUserId: userId });
  const expiresAt = addSeconds(now, SHARE_DURATION_SECONDS);
  const share = await insertShare(
    context.db,
    { childId, sessionId, consentId: consent.id, expiresAt },
    now,
  );
  await updatePosition(context.db, { shareId: share.id, sessionId }, SHARED_POSITION, now);
  return share;
}

export async function createSharingFamily(context: FactoryContext) {
  const family = await createFamily(context);
  return { ...family, share: await createLocationShare(context, family.student) };
}
