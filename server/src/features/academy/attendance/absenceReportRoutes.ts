import { z } from "zod";
import {
  academyParamsSchema,
  childParamsSchema,
  dateSchema,
  idSchema,
} from "../../../domain/fields.ts";
import { allowAcademyMember, allowAdult, allowGuardian } from "../../../http/access.ts";
import { defineRoute } from "../../../http/defineRoute.ts";
import { classSessionParamsSchema } from "../classes/schemas.ts";
import { decideAbsenceReport, listReportedAbsences } from "./absenceDecisionService.ts";
import {
  listUpcomingSessions,
  reportAbsence,
  withdrawAbsenceReport,
} from "./absenceReportService.ts";
import {
  absenceReportInputSchema,
  childSessionSchema,
  reportedAbsenceSchema,
} from "./sessionSchemas.ts";

const childSessionParamsSchema = childParamsSchema.extend({
  date: dateSchema,
  classSessionId: idSchema,
});

export const absenceReportRoutes = [
  defineRoute({
    operationId: "listUpcomingClassSessions",
    summary: "List the next 30 days' class sessions of a guardian's children",
    method: "get",
    path: "/me/class-sessions",
    access: allowAdult,
    response: z.object({ items: z.array(childSessionSchema) }),
    handle: async ({ actor }, context) => ({
      items: await listUpcomingSessions(context, actor.childIds),
    }),
  }),

  defineRoute({
    operationId: "reportAbsence",
    summary: "Report a child's absence or late arrival, and notify the academy",
    method: "put",
    path: "/children/{childId}/class-sessions/{date}/{classSessionId}/absence-report",
    access: allowGuardian,
    params: childSessionParamsSchema,
    body: absenceReportInputSchema,
    handle: ({ actor, params, body }, context) =>
      reportAbsence(context, { ...params, userId: actor.userId }, body),
  }),

  defineRoute({
    operationId: "withdrawAbsenceReport",
    summary: "Withdraw a report, and notify the academy",
    method: "delete",
    path: "/children/{childId}/class-sessions/{date}/{classSessionId}/absence-report",
    access: allowGuardian,
    params: childSessionParamsSchema,
    handle: ({ actor, params }, context) =>
      withdrawAbsenceReport(context, { ...params, userId: actor.userId }),
  }),

  defineRoute({
    operationId: "listAbsenceReports",
    summary: "List the guardians' reports for recent and coming class sessions",
    method: "get",
    path: "/academies/{academyId}/absence-reports",
    access: allowAcademyMember("manageAttendance"),
    params: academyParamsSchema,
    response: z.object({ items: z.array(reportedAbsenceSchema) }),
    handle: async ({ actor }, context) => ({ items: await listReportedAbsences(context, actor) }),
  }),

  defineRoute({
    operationId: "decideAbsenceReport",
    summary: "Decide whether a reported absence is excused, and notify the guardians",
    method: "put",
    path: "/academies/{academyId}/class-sessions/{date}/{classSessionId}/absence-reports/{rosterEntryId}",
    access: allowAcademyMember("manageAttendance"),
    params: classSessionParamsSchema.extend({ rosterEntryId: idSchema }),
    body: z.object({ decision: z.enum(["excused", "unexcused"]) }),
    handle: ({ actor, params, body }, context) =>
      decideAbsenceReport(context, { ...actor, ...params }, body.decision),
  }),
];
