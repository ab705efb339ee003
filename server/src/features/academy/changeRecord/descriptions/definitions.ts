import type { AuditEvent } from "../../../identity/audit/events.ts";
import { ACADEMY_DEFINITIONS } from "./academy.ts";
import { BILLING_DEFINITIONS } from "./billing.ts";
import type { ChangeDefinition } from "./ChangeDefinition.ts";
import { KIOSK_DEFINITIONS } from "./kiosks.ts";
import { MEMBER_DEFINITIONS } from "./members.ts";
import { MONEY_DEFINITIONS } from "./money.ts";
import { OWNERSHIP_DEFINITIONS } from "./ownership.ts";
import { STUDENT_DEFINITIONS } from "./students.ts";

/** Every audit action needs an entry. Null marks one that is recorded without an accountId. */
export const DEFINITIONS: Record<AuditEvent["action"], ChangeDefinition | null> = {
  ...ACADEMY_DEFINITIONS,
  ...BILLING_DEFINITIONS,
  ...KIOSK_DEFINITIONS,
  ...MEMBER_DEFINITIONS,
  ...MONEY_DEFINITIONS,
  ...OWNERSHIP_DEFINITIONS,
  ...STUDENT_DEFINITIONS,
  verificationDeclined: null,
  postHidden: null,
  postKeptHidden: null,
  postRestored: null,
  postReportsDismissed: null,
  listingCorrected: null,
  listingCorrectionsRemoved: null,
  listingReportDismissed: null,
  userSuspended: null,
  userUnsuspended: null,
  userDeleted: null,
  searchIndexRebuilt: null,
  publicDataImported: null,
};
