import type { Context } from "../../../dependencies.ts";
import { expireIssuedInvites } from "../../academy/memberInvites/queries.ts";
import { findChildForUpdate } from "../../family/children/queries.ts";
import { deleteIssuedLinkCodes } from "../../family/linking/linkCodeQueries.ts";
import { endStudentSession } from "../../family/linking/unpairingService.ts";
import {
  deleteSession,
  lockUnnamedSession,
  setDeviceName,
  type Session,
} from "../../identity/sessions/queries.ts";
import type { DeviceNameBody } from "../../identity/sessions/schemas.ts";
import { recordInstallation } from "../../identity/signIn/service.ts";

/**
 * Also records the installation, for a session that signed in without one. Only the first call does
 * so, since each recorded installation has its own allowance of guesses.
 */
export async function recordDevice(context: Context, session: Session, device: DeviceNameBody) {
  if (await lockUnnamedSession(context.db, session.sessionId)) {
    await recordInstallation(context, session.userId, device);
  }
  await setDeviceName(context.db, session.sessionId, device.deviceName);
}

/** Does nothing when `sessionId` has already ended or belongs to another user. */
export async function endOwnSession(
  context: Context,
  { userId, linkedChildId }: Session,
  sessionId: string,
) {
  const child = linkedChildId ? await findChildForUpdate(context.db, linkedChildId) : null;
  if (child?.studentUserId === userId) await endStudentSession(context, child, sessionId);
  else await deleteSession(context.db, { userId, sessionId });
}

/** Whoever holds a lost phone can have read an invite or a pairing code, so those end too. */
export async function revokeSession(context: Context, session: Session, sessionId: string) {
  await endOwnSession(context, session, sessionId);
  await deleteIssuedLinkCodes(context.db, session.userId, session.childIds);
  await expireIssuedInvites(context.db, session.userId, context.clock.now());
}
