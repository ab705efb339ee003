import type { Context } from "../../../dependencies.ts";
import { findChildForUpdate } from "../../family/children/queries.ts";
import { endStudentSession } from "../../family/linking/unpairingService.ts";
import { deleteSession, type Session } from "../../identity/sessions/queries.ts";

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
