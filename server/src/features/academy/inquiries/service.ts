import type { Context } from "../../../dependencies.ts";
import { appendHonorific } from "../../../domain/localizedText.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import { authorizeSender } from "../../identity/suspensions/service.ts";
import { consumeAllowances, type Throttle } from "../../identity/throttles/service.ts";
import { enqueueNotification } from "../../notifications/enqueueNotification.ts";
import { findRecipientAccount, insertInquiry, type InquiryParties } from "./queries.ts";
import type { NewInquiry } from "./schemas.ts";

const INQUIRY_THROTTLE: Throttle = {
  name: "inquiry",
  maxUseCount: 10,
  window: { days: 1 },
  errorCode: "tooManyInquiries",
};

/** The second inquiry lets a parent correct the first. */
const ACADEMY_INQUIRY_THROTTLE: Throttle = {
  name: "academyInquiry",
  maxUseCount: 2,
  window: { days: 1 },
  errorCode: "tooManyInquiriesToAcademy",
};

async function enforceDailyLimits(context: Context, parties: InquiryParties): Promise<void> {
  const sender = await authorizeSender(context, parties.fromUserId);
  await consumeAllowances(context, [
    { throttle: ACADEMY_INQUIRY_THROTTLE, subject: `${sender} ${parties.accountId}` },
    { throttle: INQUIRY_THROTTLE, subject: sender },
  ]);
}

export async function sendInquiry(
  context: Context,
  inquiry: NewInquiry & { academyId: string; fromUserId: string },
) {
  const { db, clock } = context;
  const { academyId, fromUserId, name } = inquiry;
  const account = await findRecipientAccount(db, academyId);
  if (!account) {
    throw new ApiError(
      "inquiriesUnavailable",
      `academyId ${academyId} is not an open academy with a verified owner`,
    );
  }
  const { accountId } = account;
  await enforceDailyLimits(context, { accountId, fromUserId });

  const { id } = await insertInquiry(db, { ...inquiry, accountId }, clock.now());
  await enqueueNotification(context, {
    kind: "inquiry",
    recipients: "members",
    accountId,
    permission: "manageInquiries",
    academyId,
    recordId: id,
    sourceUserId: fromUserId,
    title: { ko: "새 상담 문의", en: "New inquiry" },
    body: {
      ko: `${appendHonorific(name)}이 상담을 신청했어요.`,
      en: `${name} asked for a consultation.`,
    },
  });
  return { id };
}
