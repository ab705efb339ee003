import type { Schemas } from "../api/types";
import {
  ACADEMY_ATTENDANCE_QUERIES,
  CHILD_LOCATION_QUERIES,
  FAMILY_ATTENDANCE_QUERIES,
  FAMILY_INVOICE_QUERIES,
  FAMILY_QUERIES,
  INBOX_QUERIES,
  LINKED_ACADEMY_QUERIES,
  MEMBERSHIP_QUERIES,
  NOTIFICATION_QUERIES,
  OWN_LOCATION_QUERIES,
  POST_QUERIES,
  PUBLIC_LISTING_QUERIES,
  STUDENT_QUERIES,
  type QueryName,
} from "./queryNames";

const QUERIES_BY_KIND: Partial<Record<string, QueryName[]>> = {
  attendance: FAMILY_ATTENDANCE_QUERIES,
  attendanceCorrection: FAMILY_ATTENDANCE_QUERIES,
  notArrived: FAMILY_ATTENDANCE_QUERIES,
  absenceReport: ACADEMY_ATTENDANCE_QUERIES,
  absenceDecision: FAMILY_ATTENDANCE_QUERIES,
  scheduleChange: ["familySchedule", "familyTuition", ...FAMILY_ATTENDANCE_QUERIES],
  alarm: CHILD_LOCATION_QUERIES,
  alarmStopped: CHILD_LOCATION_QUERIES,
  locationSharingStarted: CHILD_LOCATION_QUERIES,
  locationSharingEnded: CHILD_LOCATION_QUERIES,
  locationSharingRequested: OWN_LOCATION_QUERIES,
  tuitionChange: PUBLIC_LISTING_QUERIES,
  inquiry: ["inquiryBoard"],
  verificationResult: [
    "memberships",
    "members",
    "ownershipOffers",
    "ownershipTransfer",
    "listing",
    "listingChangeRequests",
    "entrance",
    "attendanceBook",
    ...PUBLIC_LISTING_QUERIES,
  ],
  notice: INBOX_QUERIES,
  grade: ["recentScores", ...INBOX_QUERIES],
  report: INBOX_QUERIES,
  paymentReminder: ["rosterLinks", "familyTuition", ...FAMILY_INVOICE_QUERIES],
  tuitionDue: ["household"],
  familyLinkChange: FAMILY_QUERIES,
  ownLinkChange: FAMILY_QUERIES,
  rosterLinkChange: [...LINKED_ACADEMY_QUERIES, ...STUDENT_QUERIES],
  membershipChange: MEMBERSHIP_QUERIES,
  staffChange: ["members"],
  question: POST_QUERIES,
  reply: POST_QUERIES,
  review: ["academy", ...POST_QUERIES],
  moderation: POST_QUERIES,
} satisfies Record<Schemas["NotificationKind"], QueryName[]>;

/** The queries whose data changed with a push. A newer server can send a `kind` that this build lacks. */
export function listChangedQueries(kind: string): QueryName[] {
  return [...NOTIFICATION_QUERIES, ...(QUERIES_BY_KIND[kind] ?? [])];
}
