import type { z } from "zod";
import type { DETAILS_SCHEMAS } from "./details.ts";

type AuditAction =
  // The subject is the academy.
  | "accountClosed"
  | "accountReopened"
  | "ownerRevoked"
  | "listingChangeApproved"
  | "listingChangeDeclined"
  | "listingCorrected"
  | "listingCorrectionsRemoved"
  | "listingReportDismissed"
  | "tuitionChanged"
  | "billingSettingsChanged"
  | "recordsExported"
  // The subject is the member.
  | "successorNamed"
  | "transferCancelled"
  | "ownershipTransferred"
  | "memberAdded"
  | "memberChanged"
  | "memberRemoved"
  | "memberLeft"
  // The subject is the member invite.
  | "memberInvited"
  | "memberInviteRevoked"
  // The subject is the kiosk.
  | "kioskAdded"
  | "kioskRevoked"
  | "kioskEnded"
  // The subject is the roster entry.
  | "rosterEntryAdded"
  | "rosterEntryDeleted"
  | "rosterStatusChanged"
  | "feeChanged"
  | "feeItemsChanged"
  | "invoiceItemAdded"
  | "invoiceItemRemoved"
  | "invoiceRepriced"
  | "invoiceSettled"
  | "paymentRecorded"
  | "paymentReversed"
  | "refundRecorded"
  | "refundReversed"
  | "familyLinked"
  | "familyUnlinked"
  // The subject is the verification.
  | "verificationApproved"
  | "verificationDeclined"
  // The subject is the post.
  | "postHidden"
  | "postKeptHidden"
  | "postRestored"
  | "postReportsDismissed"
  // The subject is the user, by name only.
  | "userSuspended"
  | "userUnsuspended"
  // These have no subject.
  | "userDeleted"
  | "publicDataImported"
  | "searchIndexRebuilt";

export type AuditActor = { userId: string } | "operator";

/** An unidentified person at a kiosk. The change record shows the kiosk's name. */
export interface KioskActor {
  userId: null;
  kioskName: string;
}

type ActionWithDetails<Action> = Action extends keyof typeof DETAILS_SCHEMAS
  ? { action: Action; details: z.input<(typeof DETAILS_SCHEMAS)[Action]> }
  : { action: Action };

export type AuditEvent = ActionWithDetails<AuditAction> & AuditEventFields;

interface AuditEventFields {
  /** The academy account whose change record lists the event. */
  accountId?: string;
  subjectId?: string;
  subjectName?: string;
  /** Values that describe the change. They outlive every user, so they hold no contact or userId. */
  details?: object;
}
