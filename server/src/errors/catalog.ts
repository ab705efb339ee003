import type { LocalizedText } from "../domain/enums.ts";
import { accountErrors } from "./definitions/account.ts";
import { attendanceErrors } from "./definitions/attendance.ts";
import { billingErrors } from "./definitions/billing.ts";
import { commonErrors } from "./definitions/common.ts";
import { communityErrors } from "./definitions/community.ts";
import { familyErrors } from "./definitions/family.ts";
import { inquiryErrors } from "./definitions/inquiry.ts";
import { inboxErrors } from "./definitions/inbox.ts";
import { kioskErrors } from "./definitions/kiosk.ts";
import { memberErrors } from "./definitions/members.ts";
import { rosterErrors } from "./definitions/roster.ts";
import { safetyErrors } from "./definitions/safety.ts";
import { verificationErrors } from "./definitions/verification.ts";

/** Every error code of the API, with its HTTP status and its message in each language. */
export const errorCatalog = {
  ...accountErrors,
  ...attendanceErrors,
  ...billingErrors,
  ...commonErrors,
  ...communityErrors,
  ...familyErrors,
  ...inquiryErrors,
  ...inboxErrors,
  ...memberErrors,
  ...kioskErrors,
  ...rosterErrors,
  ...safetyErrors,
  ...verificationErrors,
} satisfies Record<string, LocalizedText & { status: number }>;

export type ErrorCode = keyof typeof errorCatalog;
