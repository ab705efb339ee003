import { randomUUID } from "expo-crypto";
import type { Schemas } from "../../../src/api/types";
import { findById } from "../errors";
import type { FakeHandlers } from "../types";

export function createListingReportRoutes() {
  const reports: Schemas["ListingReport"][] = [];

  const handlers: FakeHandlers = {
    reportListing: ({ body }) =>
      reports.push({ ...body, id: randomUUID(), createdAt: new Date().toISOString() }),
    listListingReports: () => ({ items: reports }),
    settleListingReport: ({ path }) =>
      reports.splice(reports.indexOf(findById(reports, path.listingReportId)), 1),
  };
  return { reports, handlers };
}
