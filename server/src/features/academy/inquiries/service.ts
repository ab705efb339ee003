import { subHours } from "date-fns";
import type { Context } from "../../../dependencies.ts";
import { appendHonorific } from "../../../domain/localizedText.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import { lockUser } from "../../identity/users/queries.ts";
import { enqueueNotification } from "../../notifications/enqueueNotification.ts";
import {
  countSentInquiries,
  findRecipientAccount,
  insertInquiry,
  type InquiryParties,
} from "./queries.ts";
import type { NewInquiry } from "./schemas.ts";

const MAX_DAILY_COUNT = 10;
/** The second inquiry lets a parent correct the first. */
const MAX_DAILY_COUNT_PER_ACADEMY = 2;

async function enforceDailyLimits({ db, clock }: Context, parties: InquiryParties): Promise<void> {
  await lockUser(db, parties.fromUserId);
  const counts = await countSentInquiries(db, parties, subHours(clock.now(), 24));
  if (counts.sameAcademyCount >= MAX_DAILY_COUNT_PER_ACADEMY) {
    throw new ApiError(
      "tooManyInquiriesToAcademy",
      `accountId ${parties.accountId} accepts ${MAX_DAILY_COUNT_PER_ACADEMY} inquiries from a user in 24 hours`,
    );
  }
  if (counts.totalCount >= MAX_DAILY_COUNT) {
    throw new ApiError(
      "tooManyInquiries",
      `a user can send ${MAX_DAILY_COUNT} inquiries in 24 hours`,
    );
  }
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
