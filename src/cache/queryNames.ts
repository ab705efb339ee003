/** Queries whose data is the same for everyone. */
export type DirectoryQueryName =
  | "academy"
  | "buildingAcademies"
  | "enclosingRegion"
  | "markers"
  | "regions"
  | "search"
  | "storeLinks"
  | "suggestions"
  | "supportContact";

/** Queries whose data depends on the account. */
export type AccountQueryName =
  | "academyNotes"
  | "archivedInquiries"
  | "assessments"
  | "absenceReports"
  | "academyCalendar"
  | "attendanceBook"
  | "billingMonth"
  | "billingSettings"
  | "attendanceOverview"
  | "blocks"
  | "changes"
  | "childAttendance"
  | "childLinks"
  | "childAlarm"
  | "alarmReceipt"
  | "childLocation"
  | "childSafetyStatuses"
  | "closingPreview"
  | "entrance"
  | "familySchedule"
  | "familyTuition"
  | "refundEstimates"
  | "familyInvoice"
  | "familyInvoices"
  | "favorites"
  | "household"
  | "inbox"
  | "inboxItem"
  | "inquiryBoard"
  | "invoice"
  | "kiosks"
  | "kioskSession"
  | "listing"
  | "listingChangeRequests"
  | "listingReports"
  | "locationShares"
  | "locationSharingStatus"
  | "notice"
  | "notices"
  | "notificationSettings"
  | "notifications"
  | "members"
  | "memberships"
  | "pricePosition"
  | "outdatedReportDrafts"
  | "ownershipOffers"
  | "ownershipTransfer"
  | "profile"
  | "questions"
  | "recentScores"
  | "reminderPreview"
  | "report"
  | "reportDraftCounts"
  | "reports"
  | "reviews"
  | "rollCall"
  | "roster"
  | "rosterEntry"
  | "rosterInvites"
  | "rosterLinks"
  | "sentInquiries"
  | "sessions"
  | "settlement"
  | "studentAttendance"
  | "studentFees"
  | "studentGrades"
  | "studentReports"
  | "thread"
  | "todayAttendance"
  | "upcomingClassSessions"
  | "unreadInboxCounts"
  | "unreadNotificationCount";

export type QueryName = DirectoryQueryName | AccountQueryName;

// Each group lists the queries that show one kind of record.

export const PUBLIC_LISTING_QUERIES: QueryName[] = [
  "academy",
  "buildingAcademies",
  "search",
  "markers",
  "favorites",
];
export const POST_QUERIES: AccountQueryName[] = ["reviews", "questions", "thread"];
export const NOTIFICATION_QUERIES: QueryName[] = ["notifications", "unreadNotificationCount"];

export const INBOX_QUERIES: QueryName[] = ["inbox", "inboxItem", "unreadInboxCounts"];
export const FAMILY_INVOICE_QUERIES: QueryName[] = ["familyInvoices", "familyInvoice"];
export const FAMILY_ATTENDANCE_QUERIES: QueryName[] = [
  "todayAttendance",
  "childAttendance",
  "upcomingClassSessions",
];
export const CHILD_LOCATION_QUERIES: QueryName[] = [
  "childAlarm",
  "childLocation",
  "childSafetyStatuses",
];
export const OWN_LOCATION_QUERIES: QueryName[] = ["locationSharingStatus", "locationShares"];

/** What a family reads through its links to academies. */
export const LINKED_ACADEMY_QUERIES: QueryName[] = [
  "rosterLinks",
  "familySchedule",
  "familyTuition",
  "refundEstimates",
  ...FAMILY_INVOICE_QUERIES,
  "recentScores",
  "reviews",
  ...FAMILY_ATTENDANCE_QUERIES,
  ...INBOX_QUERIES,
];

/** What a guardian or a student reads through their link to a child. */
export const FAMILY_QUERIES: QueryName[] = [
  "profile",
  "household",
  "childLinks",
  ...CHILD_LOCATION_QUERIES,
  ...OWN_LOCATION_QUERIES,
  ...LINKED_ACADEMY_QUERIES,
  ...NOTIFICATION_QUERIES,
];

export const ROSTER_QUERIES: QueryName[] = [
  "roster",
  "rosterEntry",
  "reminderPreview",
  "billingMonth",
  "invoice",
  "settlement",
  "studentFees",
];
export const ACADEMY_ATTENDANCE_QUERIES: QueryName[] = [
  "absenceReports",
  "academyCalendar",
  "attendanceBook",
  "attendanceOverview",
  "rollCall",
  "studentAttendance",
];
export const GRADE_QUERIES: QueryName[] = ["assessments", "studentGrades"];
const NOTICE_QUERIES: QueryName[] = ["notices", "notice"];
export const REPORT_QUERIES: QueryName[] = [
  "reports",
  "report",
  "studentReports",
  "reportDraftCounts",
  "outdatedReportDrafts",
];

/** Every list of an academy that names its students. */
export const STUDENT_QUERIES: QueryName[] = [
  ...ROSTER_QUERIES,
  ...ACADEMY_ATTENDANCE_QUERIES,
  ...GRADE_QUERIES,
  ...NOTICE_QUERIES,
  ...REPORT_QUERIES,
];

/** What depends on the user's academies, roles and classes. */
export const MEMBERSHIP_QUERIES: QueryName[] = [
  "memberships",
  "members",
  "notificationSettings",
  ...POST_QUERIES,
  ...STUDENT_QUERIES,
];
