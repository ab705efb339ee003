import { createListingReport } from "../../../dev/factories/listingReports.ts";
import { ADULTS, type AuthorizationCases } from "../scenario.ts";

export default {
  reportListing: {
    allowed: ADULTS,
    createRequest: () => ({ body: { topic: "phone", details: "" } }),
  },
  listListingReports: { allowed: ["director"] },
  settleListingReport: {
    allowed: ["director"],
    async createRequest({ academy }, api) {
      const report = await createListingReport(api, academy.id);
      return { params: { listingReportId: report.id }, body: { outcome: "corrected" } };
    },
  },
} satisfies AuthorizationCases;
