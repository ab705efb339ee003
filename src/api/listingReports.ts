import { callApi, type RequestOptions } from "./client";
import type { RequestBody, Schemas } from "./types";

export interface ReportSettlement {
  listingReportId: string;
  outcome: Schemas["ListingReportOutcome"];
}

export function reportListing(
  academyId: string,
  body: RequestBody<"reportListing">,
  options: RequestOptions,
) {
  return callApi("reportListing", { path: { academyId }, body }, options);
}

export function listListingReports(academyId: string, options: RequestOptions) {
  return callApi("listListingReports", { path: { academyId } }, options);
}

export function settleListingReport(
  academyId: string,
  { listingReportId, outcome }: ReportSettlement,
  options: RequestOptions,
) {
  return callApi(
    "settleListingReport",
    { path: { academyId, listingReportId }, body: { outcome } },
    options,
  );
}
