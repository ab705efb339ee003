import { createFakeAdapter, type RecordedRequest } from "./createFakeAdapter";
import { createAccountRoutes } from "./routes/account";
import { createAttendanceRoutes } from "./routes/attendance";
import { createBillingRoutes } from "./routes/billing";
import { createClassSessionRoutes } from "./routes/classSessions";
import { createCommunityRoutes } from "./routes/community";
import { createDirectorRoutes } from "./routes/director";
import { createDirectoryRoutes } from "./routes/directory";
import { createFamilyRoutes } from "./routes/family";
import { createFavoriteRoutes } from "./routes/favorites";
import { createHealthRoutes } from "./routes/health";
import { createInquiryRoutes } from "./routes/inquiries";
import { createKioskRoutes } from "./routes/kiosks";
import { createListingReportRoutes } from "./routes/listingReports";
import { createMarkerRoutes } from "./routes/markers";
import { createMemberRoutes } from "./routes/members";
import { createInboxRoutes } from "./routes/inbox";
import { createNotificationRoutes } from "./routes/notifications";
import { createOwnershipRoutes } from "./routes/ownership";
import { createRosterRoutes } from "./routes/roster";
import { createRosterImportRoutes } from "./routes/rosterImport";
import { createRosterInviteRoutes } from "./routes/rosterInvites";
import { createSafetyRoutes } from "./routes/safety";
import { createSessionRoutes } from "./routes/sessions";
import type { FakeHandlers } from "./types";

/**
 * The API in memory. A test adds records to a feature's store, or replaces an entry of `handlers`
 * to make an operation fail.
 */
export function createFakeApi() {
  const features = {
    account: createAccountRoutes(),
    attendance: createAttendanceRoutes(),
    billing: createBillingRoutes(),
    classSessions: createClassSessionRoutes(),
    community: createCommunityRoutes(),
    director: createDirectorRoutes(),
    directory: createDirectoryRoutes(),
    family: createFamilyRoutes(),
    favorites: createFavoriteRoutes(),
    health: createHealthRoutes(),
    inquiries: createInquiryRoutes(),
    kiosks: createKioskRoutes(),
    listingReports: createListingReportRoutes(),
    markers: createMarkerRoutes(),
    members: createMemberRoutes(),
    messages: createInboxRoutes(),
    notifications: createNotificationRoutes(),
    ownership: createOwnershipRoutes(),
    roster: createRosterRoutes(),
    rosterImport: createRosterImportRoutes(),
    rosterInvites: createRosterInviteRoutes(),
    safety: createSafetyRoutes(),
    sessions: createSessionRoutes(),
  };
  const handlers: FakeHandlers = {};
  for (const feature of Object.values(features)) Object.assign(handlers, feature.handlers);

  const requests: RecordedRequest[] = [];
  const responseHeaders: Record<string, string> = {};
  const adapter = createFakeAdapter(handlers, requests, responseHeaders);
  return { ...features, handlers, requests, responseHeaders, adapter };
}
