import { kioskRoutes } from "./features/academy/kiosks/routes.ts";
import { academyRoutes } from "./features/directory/academies/routes.ts";
import { accountRoutes } from "./features/workflows/account/routes.ts";
import { attendanceRoutes } from "./features/academy/attendance/routes.ts";
import { classRoutes } from "./features/academy/classes/routes.ts";
import { sessionRoutes } from "./features/workflows/account/sessionRoutes.ts";
import { signInRoutes } from "./features/workflows/account/signInRoutes.ts";
import { changeRecordRoutes } from "./features/academy/changeRecord/routes.ts";
import { childDeletionRoutes } from "./features/workflows/childDeletion/routes.ts";
import { childRoutes } from "./features/family/children/routes.ts";
import { closingRoutes } from "./features/academy/closing/routes.ts";
import { comparisonRoutes } from "./features/directory/comparisons/routes.ts";
import { emailChangeRoutes } from "./features/identity/emailChange/routes.ts";
import { enrollmentRoutes } from "./features/family/enrollments/routes.ts";
import { entranceRoutes } from "./features/academy/entrance/routes.ts";
import { buildingRoutes } from "./features/directory/buildings/routes.ts";
import { academyNoteRoutes } from "./features/directory/notes/routes.ts";
import { familyScheduleRoutes } from "./features/workflows/familySchedule/routes.ts";
import { familyTuitionRoutes } from "./features/workflows/familyTuition/routes.ts";
import { favoriteRoutes } from "./features/directory/favorites/routes.ts";
import { gradeRoutes } from "./features/academy/grades/routes.ts";
import { healthRoutes } from "./features/workflows/health/routes.ts";
import { inboxRoutes } from "./features/academy/inbox/routes.ts";
import { inquiryRoutes } from "./features/academy/inquiries/routes.ts";
import { consentRoutes } from "./features/family/linking/consentRoutes.ts";
import { linkingRoutes } from "./features/family/linking/routes.ts";
import { listingRoutes } from "./features/academy/listing/routes.ts";
import { listingChangeRoutes } from "./features/academy/listingChanges/routes.ts";
import { listingReportRoutes } from "./features/community/listingReports/routes.ts";
import { markerRoutes } from "./features/directory/markers/routes.ts";
import { memberInviteRoutes } from "./features/academy/memberInvites/routes.ts";
import { memberRoutes } from "./features/academy/members/routes.ts";
import { suggestionRoutes } from "./features/directory/suggestions/routes.ts";
import { moderationRoutes } from "./features/community/moderation/routes.ts";
import { noticeRoutes } from "./features/academy/notices/routes.ts";
import { notificationRoutes } from "./features/notifications/routes.ts";
import { ownershipRoutes } from "./features/academy/ownership/routes.ts";
import { billingRoutes } from "./features/academy/billing/routes.ts";
import { postRoutes } from "./features/community/posts/routes.ts";
import { pricePositionRoutes } from "./features/academy/pricePosition/routes.ts";
import { questionRoutes } from "./features/community/questions/routes.ts";
import { regionRoutes } from "./features/directory/regions/routes.ts";
import { reportRoutes } from "./features/academy/reports/routes.ts";
import { reviewRoutes } from "./features/community/reviews/routes.ts";
import { rosterImportRoutes } from "./features/academy/rosterImport/routes.ts";
import { rosterRoutes } from "./features/academy/roster/routes.ts";
import { rosterLinkRoutes } from "./features/academy/rosterLinks/routes.ts";
import { safetyRoutes } from "./features/family/safety/routes.ts";
import { householdRoutes } from "./features/family/household/routes.ts";
import { supportRoutes } from "./features/workflows/support/routes.ts";
import { verificationRoutes } from "./features/academy/verification/routes.ts";
import { workbookRoutes } from "./features/academy/workbook/routes.ts";
import type { Route } from "./http/defineRoute.ts";

export const routes: Route[] = [
  ...academyRoutes,
  ...accountRoutes,
  ...attendanceRoutes,
  ...classRoutes,
  ...billingRoutes,
  ...changeRecordRoutes,
  ...childRoutes,
  ...childDeletionRoutes,
  ...closingRoutes,
  ...comparisonRoutes,
  ...emailChangeRoutes,
  ...enrollmentRoutes,
  ...entranceRoutes,
  ...buildingRoutes,
  ...familyScheduleRoutes,
  ...familyTuitionRoutes,
  ...favoriteRoutes,
  ...academyNoteRoutes,
  ...gradeRoutes,
  ...healthRoutes,
  ...householdRoutes,
  ...inboxRoutes,
  ...inquiryRoutes,
  ...kioskRoutes,
  ...linkingRoutes,
  ...consentRoutes,
  ...listingChangeRoutes,
  ...listingReportRoutes,
  ...listingRoutes,
  ...markerRoutes,
  ...memberInviteRoutes,
  ...memberRoutes,
  ...moderationRoutes,
  ...noticeRoutes,
  ...notificationRoutes,
  ...ownershipRoutes,
  ...postRoutes,
  ...pricePositionRoutes,
  ...questionRoutes,
  ...regionRoutes,
  ...reportRoutes,
  ...reviewRoutes,
  ...rosterLinkRoutes,
  ...rosterRoutes,
  ...rosterImportRoutes,
  ...safetyRoutes,
  ...sessionRoutes,
  ...signInRoutes,
  ...suggestionRoutes,
  ...supportRoutes,
  ...verificationRoutes,
  ...workbookRoutes,
];
