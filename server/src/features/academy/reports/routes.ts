import { z } from "zod";
import { academyParamsSchema, idSchema, monthSchema } from "../../../domain/fields.ts";
import { allowAcademyMember } from "../../../http/access.ts";
import { defineRoute, type Route } from "../../../http/defineRoute.ts";
import { createRosterEntryNotFoundError } from "../rosterEntries/errors.ts";
import { MAX_ROSTER_SIZE } from "../rosterEntries/limits.ts";
import { rosterEntryParamsSchema } from "../rosterEntries/schemas.ts";
import { correctReport } from "./correctionService.ts";
import { listOutdatedDraftIds } from "./currentDraftService.ts";
import { deleteDraft, editDraft, getReport, sendReports } from "./draftService.ts";
import { generateReports } from "./generationService.ts";
import { countSendableDrafts, findStudentReports, listPeriodReports } from "./readQueries.ts";
import {
  draftEditSchema,
  generationRequestSchema,
  reportCorrectionSchema,
  reportRevisionSchema,
  reportSchema,
  reportSummarySchema,
} from "./schemas.ts";

const reportParamsSchema = academyParamsSchema.extend({ reportId: idSchema });
const reportListSchema = z.object({ items: z.array(reportSummarySchema) });

export const reportRoutes: Route[] = [
  defineRoute({
    operationId: "listReports",
    summary: "List a month's reports, drafts first",
    method: "get",
    path: "/academies/{academyId}/reports",
    access: allowAcademyMember("draftReports"),
    params: academyParamsSchema,
    query: z.object({ period: monthSchema }),
    response: reportListSchema,
    handle: async ({ actor, query }, { db }) => ({
      items: await listPeriodReports(db, actor, query.period),
    }),
  }),

  defineRoute({
    operationId: "listStudentReports",
    summary: "List a student's reports, newest first",
    method: "get",
    path: "/academies/{academyId}/roster/{rosterEntryId}/reports",
    access: allowAcademyMember("draftReports"),
    params: rosterEntryParamsSchema,
    response: reportListSchema,
    async handle({ actor, params }, { db }) {
      const reports = await findStudentReports(db, { ...actor, ...params });
      if (reports) return reports;
      throw createRosterEntryNotFoundError(params);
    },
  }),

  defineRoute({
    operationId: "countReportDrafts",
    summary: "Count the drafts that can be sent, for each month that has any, newest first",
    method: "get",
    path: "/academies/{academyId}/report-draft-counts",
    access: allowAcademyMember("draftReports"),
    params: academyParamsSchema,
    response: z.object({ items: z.array(z.object({ period: monthSchema, draftCount: z.int() })) }),
    handle: async ({ actor }, { db }) => ({
      items: await countSendableDrafts(db, actor),
    }),
  }),

  defineRoute({
    operationId: "listOutdatedReportDrafts",
    summary: "List a month's drafts whose figures no longer match the records",
    method: "get",
    path: "/academies/{academyId}/outdated-report-drafts",
    access: allowAcademyMember("draftReports"),
    params: academyParamsSchema,
    query: z.object({ period: monthSchema }),
    response: z.object({ reportIds: z.array(z.uuid()) }),
    handle: async ({ actor, query }, context) => ({
      reportIds: await listOutdatedDraftIds(context, actor, query.period),
    }),
  }),

  defineRoute({
    operationId: "generateReports",
    summary: "Generate a draft for each student whose report of that month is not sent",
    method: "post",
    path: "/academies/{academyId}/reports",
    access: allowAcademyMember("draftReports"),
    params: academyParamsSchema,
    body: generationRequestSchema,
    response: z.object({
      reportIds: z.array(z.uuid()).describe("The generated drafts."),
      editedRosterEntryIds: z.array(z.uuid()).describe("The students whose edited draft was kept."),
    }),
    handle: ({ actor, body }, context) => generateReports(context, actor, body),
  }),

  defineRoute({
    operationId: "sendReports",
    summary: "Send drafts to their families",
    method: "post",
    path: "/academies/{academyId}/reports/send",
    access: allowAcademyMember("sendReports"),
    params: academyParamsSchema,
    body: z.object({ reports: z.array(reportRevisionSchema).min(1).max(MAX_ROSTER_SIZE) }),
    response: z.object({
      sentCount: z.int(),
      outdatedReportIds: z
        .array(z.uuid())
        .describe("The drafts that were skipped because isOutdated is true."),
      familyChangedReportIds: z
        .array(z.uuid())
        .describe("The drafts that were skipped because hasFamilyChanged is true."),
    }),
    handle: ({ actor, body }, context) => sendReports(context, actor, body.reports),
  }),

  defineRoute({
    operationId: "getReport",
    summary: "Get a report with its text and figures",
    method: "get",
    path: "/academies/{academyId}/reports/{reportId}",
    access: allowAcademyMember("draftReports"),
    params: reportParamsSchema,
    response: reportSchema,
    handle: ({ actor, params }, context) => getReport(context, { ...actor, ...params }),
  }),

  defineRoute({
    operationId: "correctReport",
    summary: "Replace a sent report. `figures` must be those of its current correctionDraft",
    method: "post",
    path: "/academies/{academyId}/reports/{reportId}/corrections",
    access: allowAcademyMember("sendReports"),
    params: reportParamsSchema,
    body: reportCorrectionSchema,
    handle: ({ actor, params, body }, context) =>
      correctReport(context, { ...actor, ...params }, body),
  }),

  defineRoute({
    operationId: "updateReportDraft",
    summary: "Replace the text of a draft",
    method: "patch",
    path: "/academies/{academyId}/reports/{reportId}",
    access: allowAcademyMember("draftReports"),
    params: reportParamsSchema,
    body: draftEditSchema,
    response: reportRevisionSchema,
    handle: ({ actor, params, body }, context) => editDraft(context, { ...actor, ...params }, body),
  }),

  defineRoute({
    operationId: "deleteReportDraft",
    summary: "Delete a draft",
    method: "delete",
    path: "/academies/{academyId}/reports/{reportId}",
    access: allowAcademyMember("draftReports"),
    params: reportParamsSchema,
    handle: ({ actor, params }, { db }) => deleteDraft(db, { ...actor, ...params }),
  }),
];
