import type { DatabaseContext } from "../../../dependencies.ts";
import type { AuditActor } from "../../identity/audit/events.ts";
import { enqueueNotification } from "../../notifications/enqueueNotification.ts";
import { openAcademyAccount } from "../members/service.ts";
import { updateVerification, type StoredVerification } from "./queries.ts";
import type { RejectionReason } from "./schemas.ts";

/** Makes the applicant the owner. Returns null, and changes nothing, if the academy has one. */
export async function grantOwnership(
  { db, clock }: DatabaseContext,
  actor: AuditActor,
  verification: StoredVerification,
  academyId: string,
) {
  const { userId, academyName } = verification;
  const owner = await openAcademyAccount({ db, clock }, actor, { academyId, userId });
  if (!owner) return null;

  await updateVerification(db, {
    ...verification,
    academyId,
    studyRoom: null,
    status: "verified",
    reason: null,
  });
  await enqueueNotification(
    { db, clock },
    {
      kind: "verificationResult",
      recipients: "members",
      accountId: owner.accountId,
      permission: "manageAccount",
      academyId,
      title: { ko: "학원 인증이 끝났어요", en: "Your academy is verified" },
      body: {
        ko: `이제 ${academyName} 정보를 직접 관리할 수 있어요.`,
        en: `You can now manage ${academyName}.`,
      },
    },
  );
  return owner;
}

export async function rejectVerification(
  context: DatabaseContext,
  verification: StoredVerification,
  reason: RejectionReason,
): Promise<void> {
  const { userId, academyName } = verification;
  await updateVerification(context.db, { ...verification, status: "rejected", reason });
  await enqueueNotification(context, {
    kind: "verificationResult",
    recipients: [userId],
    title:
      reason === "revoked"
        ? { ko: "학원 인증이 취소되었어요", en: "Your verification was revoked" }
        : { ko: "학원을 인증하지 못했어요", en: "We couldn't verify your academy" },
    body: {
      ko: `${academyName}: 우리 학원 탭에서 이유를 확인해 주세요.`,
      en: `${academyName}: open My Academy to see why.`,
    },
  });
}
