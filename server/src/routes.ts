import { academyRoutes } from "./features/academies/routes.ts";
import { accountRoutes } from "./features/account/routes.ts";
import { attendanceRoutes } from "./features/attendance/routes.ts";
import { authRoutes } from "./features/auth/routes.ts";
import { childRoutes } from "./features/children/routes.ts";
import { comparisonRoutes } from "./features/comparisons/routes.ts";
import { enrollmentRoutes } from "./features/enrollments/routes.ts";
import { entranceRoutes } from "./features/entrance/routes.ts";
import { favoriteRoutes } from "./features/favorites/routes.ts";
import { gradeRoutes } from "./features/grades/routes.ts";
import { healthRoutes } from "./features/health/routes.ts";
import { inboxRoutes } from "./features/inbox/routes.ts";
import { inquiryRoutes } from "./features/inquiries/routes.ts";
import { linkingRoutes } from "./features/linking/routes.ts";
import { listingRoutes } from "./features/listing/routes.ts";
import { markerRoutes } from "./features/markers/routes.ts";
import { moderationRoutes } from "./features/moderation/routes.ts";
import { noticeRoutes } from "./features/notices/routes.ts";
import { notificationRoutes } from "./features/notifications/routes.ts";
import { paymentRoutes } from "./features/payments/routes.ts";
import { postRoutes } from "./features/posts/routes.ts";
import { pricePositionRoutes } from "./features/pricePosition/routes.ts";
import { questionRoutes } from "./features/questions/routes.ts";
import { regionRoutes } from "./features/regions/routes.ts";
import { reportRoutes } from "./features/reports/routes.ts";
import { reviewRoutes } from "./features/reviews/routes.ts";
import { rosterRoutes } from "./features/roster/routes.ts";
import { safetyRoutes } from "./features/safety/routes.ts";
import { spendingRoutes } from "./features/spending/routes.ts";
import { supportRoutes } from "./features/support/routes.ts";
import { verificationRoutes } from "./features/verification/routes.ts";
import type { Route } from "./http/defineRoute.ts";

export const routes: Route[] = [
  ...academyRoutes,
  ...accountRoutes,
  ...attendanceRoutes,
  ...authRoutes,
  ...childRoutes,
  ...comparisonRoutes,
  ...enrollmentRoutes,
  ...entranceRoutes,
  ...favoriteRoutes,
  ...gradeRoutes,
  ...healthRoutes,
  ...inboxRoutes,
  ...inquiryRoutes,
  ...linkingRoutes,
  ...listingRoutes,
  ...markerRoutes,
  ...moderationRoutes,
  ...noticeRoutes,
  ...notificationRoutes,
  ...paymentRoutes,
  ...postRoutes,
  ...pricePositionRoutes,
  ...questionRoutes,
  ...regionRoutes,
  ...reportRoutes,
  ...reviewRoutes,
  ...rosterRoutes,
  ...safetyRoutes,
  ...spendingRoutes,
  ...supportRoutes,
  ...verificationRoutes,
];
