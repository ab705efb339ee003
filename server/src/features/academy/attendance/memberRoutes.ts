import { z } from "zod";
import { academyParamsSchema, monthSchema } from "../../../domain/fields.ts";
import { allowAcademyMember } from "../../../http/access.ts";
import { defineRoute } from "../../../http/defineRoute.ts";
import { classSessionParamsSchema, dateParamsSchema } from "../classes/schemas.ts";
import { createRosterEntryNotFoundError } from "../rosterEntries/errors.ts";
import { rosterEntryParamsSchema } from "../rosterEntries/schemas.ts";
import { getAttendanceBook, getAttendanceOverview } from "./bookService.ts";
import {
  attendanceBookSchema,
  attendanceMonthSchema,
  attendanceOverviewSchema,
} from "./daySchemas.ts";
import { addManualEvent, correctEvent, removeEvent } from "./editService.ts";
import { listAttendanceMonths } from "./monthService.ts";
import { getRollCall, updateRollCall } from "./rollCallService.ts";
import { bookEntryParamsSchema, eventInputSchema, eventParamsSchema } from "./schemas.ts";
import { rollCallEditSchema, rollCallSchema } from "./sessionSchemas.ts";

export const memberRoutes = [
  defineRoute({
    operationId: "getAttendanceBook",
    summary: "Read every student's classes and events on one day",
    method: "get",
    path: "/academies/{academyId}/attendance/{date}",
    access: allowAcademyMember("manageAttendance"),
    params: dateParamsSchema,
    response: attendanceBookSchema,
    handle: ({ actor, params, language }, context) =>
      getAttendanceBook(context, actor, params.date, language),
  }),

  defineRoute({
    operationId: "getAttendanceOverview",
    summary: "Read today's class sessions, and the earlier ones that are still unrecorded",
    method: "get",
    path: "/academies/{academyId}/attendance-overview",
    access: allowAcademyMember("manageAttendance"),
    params: academyParamsSchema,
    response: attendanceOverviewSchema,
    handle: ({ actor, language }, context) => getAttendanceOverview(context, actor, language),
  }),

  defineRoute({
    operationId: "getRollCall",
    summary: "Read each student's status at a class session",
    method: "get",
    path: "/academies/{academyId}/class-sessions/{date}/{classSessionId}/roll-call",
    access: allowAcademyMember("manageAttendance"),
    params: classSessionParamsSchema,
    response: rollCallSchema,
    handle: ({ actor, params }, context) => getRollCall(context, { ...actor, ...params }),
  }),

  defineRoute({
    operationId: "updateRollCall",
    summary: "Set or remove students' marks for a class session",
    method: "patch",
    path: "/academies/{academyId}/class-sessions/{date}/{classSessionId}/roll-call",
    access: allowAcademyMember("manageAttendance"),
    params: classSessionParamsSchema,
    body: rollCallEditSchema,
    handle: ({ actor, params, body }, context) =>
      updateRollCall(context, { ...actor, ...params }, body),
  }),

  defineRoute({
    operationId: "getStudentAttendance",
    summary: "Read a student's attendance in a month",
    method: "get",
    path: "/academies/{academyId}/roster/{rosterEntryId}/attendance",
    access: allowAcademyMember("manageAttendance"),
    params: rosterEntryParamsSchema,
    query: z.object({ month: monthSchema }),
    response: attendanceMonthSchema,
    async handle({ actor, params, query }, context) {
      const scope = { ...actor, rosterEntryIds: [params.rosterEntryId] };
      const [attendance] = await listAttendanceMonths(context, scope, query.month);
      if (attendance) return attendance;
      throw createRosterEntryNotFoundError(params);
    },
  }),

  defineRoute({
    operationId: "addAttendanceEvent",
    summary: "Record an arrival or a departure for a student",
    method: "post",
    path: "/academies/{academyId}/roster/{rosterEntryId}/attendance/{date}/events",
    access: allowAcademyMember("manageAttendance"),
    params: bookEntryParamsSchema,
    body: eventInputSchema,
    handle: ({ actor, params, body }, context) =>
      addManualEvent(context, { ...actor, ...params }, body),
  }),

  defineRoute({
    operationId: "correctAttendanceEvent",
    summary: "Change an event's kind or time and notify the guardians",
    method: "put",
    path: "/academies/{academyId}/attendance-events/{eventId}",
    access: allowAcademyMember("manageAttendance"),
    params: eventParamsSchema,
    body: eventInputSchema,
    handle: ({ actor, params, body }, context) =>
      correctEvent(context, { ...actor, ...params }, body),
  }),

  defineRoute({
    operationId: "deleteAttendanceEvent",
    summary: "Delete an event and notify the guardians",
    method: "delete",
    path: "/academies/{academyId}/attendance-events/{eventId}",
    access: allowAcademyMember("manageAttendance"),
    params: eventParamsSchema,
    handle: ({ actor, params }, context) => removeEvent(context, { ...actor, ...params }),
  }),
];
