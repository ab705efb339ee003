import type { DatabaseContext } from "../../../dependencies.ts";
import type { AcademyMember } from "../../../domain/academyRoles.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import { recordAuditEvent } from "../../identity/audit/queries.ts";
import { generateToken } from "../../identity/sessions/tokens.ts";
import { lockOpenAccount } from "../accounts/service.ts";
import { deleteKiosk, insertKiosk, listKiosks } from "./queries.ts";

const MAX_KIOSK_COUNT = 10;

/** Returns the kiosk's bearer token. Only its hash is stored. */
export async function createKiosk(context: DatabaseContext, owner: AcademyMember, name: string) {
  const { db, clock } = context;
  const { accountId } = owner;
  await lockOpenAccount(db, accountId);
  if ((await listKiosks(db, accountId)).length >= MAX_KIOSK_COUNT) {
    throw new ApiError("tooManyKiosks", `an account can have ${MAX_KIOSK_COUNT} kiosks`);
  }
  const { token, tokenHash } = generateToken();
  const { id } = await insertKiosk(db, { accountId, name, tokenHash }, clock.now());
  await recordAuditEvent(context, owner, {
    action: "kioskAdded",
    accountId,
    subjectId: id,
    subjectName: name,
  });
  return { id, token };
}

export async function revokeKiosk(
  context: DatabaseContext,
  owner: AcademyMember,
  kioskId: string,
): Promise<void> {
  const { accountId } = owner;
  const kiosk = await deleteKiosk(context.db, accountId, kioskId);
  if (!kiosk) return;
  await recordAuditEvent(context, owner, {
    action: "kioskRevoked",
    accountId,
    subjectId: kioskId,
    subjectName: kiosk.name,
  });
}
