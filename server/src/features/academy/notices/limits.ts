import type { Context } from "../../../dependencies.ts";
import {
  consumeAllowances,
  consumeThrottle,
  type Throttle,
} from "../../identity/throttles/service.ts";

const NOTICE_THROTTLE: Throttle = {
  name: "notice",
  maxUseCount: 100,
  window: { days: 1 },
  errorCode: "tooManyNotices",
};

/** Five notices to the largest roster. */
const RECIPIENT_THROTTLE: Throttle = {
  name: "noticeRecipient",
  maxUseCount: 15_000,
  window: { days: 1 },
  errorCode: "tooManyNoticeRecipients",
};

export async function enforceNoticeLimits(
  context: Context,
  accountId: string,
  recipientCount: number,
) {
  await consumeThrottle(context, NOTICE_THROTTLE, accountId);
  await consumeAllowances(
    context,
    [{ throttle: RECIPIENT_THROTTLE, subject: accountId }],
    recipientCount,
  );
}
