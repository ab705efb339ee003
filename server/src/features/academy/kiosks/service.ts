import { randomUUID } from "node:crypto";
import type { DatabaseContext } from "../../../dependencies.ts";
import type { AcademyMember } from "../../../domain/academyRoles.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import { recordAuditEvent } from "../../identity/audit/queries.ts";
import type { KioskSession } from "../../identity/sessions/kioskQueries.ts";
import { generateToken } from "../../identity/sessions/tokens.ts";
import { enqueueNotification } from "../../notifications/enqueueNotification.ts";
import { lockOpenAccount } from "../accounts/service.ts";
import { deleteKiosk, listKiosks, upsertKiosk } from "./queries.ts";

const MAX_KIOSK_COUNT = 10;

/** Returns the kiosk's bearer token. Only its hash is stored. */
export async function createKiosk(
  context: DatabaseContext,
  owner: AcademyMember,
  name: string,
  id: string = randomUUID(),
) {
  const { db, clock } = context;
  const { accountId } = owner;
  await lockOpenAccount(db, accountId);
  const kiosks = await listKiosks(db, accountId);
  const isRetry = kiosks.some((kiosk) => kiosk.id === id);
  if (!isRetry && kiosks.length >= MAX_KIOSK_COUNT) {
    throw new ApiError("tooManyKiosks", `an account can have ${MAX_KIOSK_COUNT} kiosks`);
  }
  const { token, tokenHash } = generateToken();
  if (!(await upsertKiosk(db, { id, accountId, name, tokenHash }, clock.now()))) {
    throw new ApiError("notFound", `kioskId ${id} belongs to another account`);
  }
  if (isRetry) return { id, token };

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

/** Anyone at the entrance can do this, so the owner is notified. */
export async function endKioskSession(
  context: DatabaseContext,
  { accountId, kioskId, academyName }: KioskSession,
): Promise<void> {
  const kiosk = await deleteKiosk(context.db, accountId, kioskId);
  if (!kiosk) return;
  await recordAuditEvent(
    context,
    { userId: null, kioskName: kiosk.name },
    { action: "kioskEnded", accountId, subjectId: kioskId, subjectName: kiosk.name },
  );
  await enqueueNotification(context, {
    kind: "staffChange",
    recipients: "members",
    accountId,
    permission: "manageKiosks",
    title: { ko: "출석 기기가 해제됐어요", en: "Kiosk ended" },
    body: {
      ko: `${academyName}의 ‘${kiosk.name}’ 출석 기기를 누군가 그 기기에서 해제했어요. 다시 설정해야 학생들이 출석할 수 있어요.`,
      en: `Someone ended the kiosk “${kiosk.name}” at ${academyName}. Set it up again so that students can check in.`,
    },
  });
}
