import { z } from "zod";
import { academyParamsSchema } from "../../../domain/fields.ts";
import { allowAcademyMember, allowAdult } from "../../../http/access.ts";
import { defineRoute, type Route } from "../../../http/defineRoute.ts";
import { listAcademyReports } from "./queries.ts";
import {
  listingReportListSchema,
  listingReportParamsSchema,
  newListingReportSchema,
  outcomeSchema,
} from "./schemas.ts";
import { reportListing, settleReport } from "./service.ts";

export const listingReportRoutes: Route[] = [
  defineRoute({
    operationId: "reportListing",
    summary: "Report wrong information to a listing's owner, or else to the operator",
    method: "post",
    path: "/academies/{academyId}/listing-reports",
    access: allowAdult,
    params: academyParamsSchema,
    body: newListingReportSchema,
    handle: ({ actor, params, body }, context) =>
      reportListing(context, { ...params, ...body, reporterId: actor.userId }),
  }),
  defineRoute({
    operationId: "listListingReports",
    summary: "List the unsettled reports of the owner's listing",
    method: "get",
    path: "/academies/{academyId}/listing-reports",
    access: allowAcademyMember("editListing"),
    params: academyParamsSchema,
    response: listingReportListSchema,
    handle: async ({ actor }, { db }) => ({ items: await listAcademyReports(db, actor.academyId) }),
  }),
  defineRoute({
    operationId: "settleListingReport",
    summary: "Settle a report of the owner's listing and notify its reporter",
    method: "put",
    path: "/academies/{academyId}/listing-reports/{listingReportId}/outcome",
    access: allowAcademyMember("editListing"),
    params: listingReportParamsSchema,
    body: z.object({ outcome: outcomeSchema }),
    handle: ({ params, body }, context) => settleReport(context, params, body.outcome),
  }),
];
