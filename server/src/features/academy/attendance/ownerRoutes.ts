import { z } from "zod";
import { monthSchema } from "../../../domain/fields.ts";
import { allowAcademyOwner } from "../../../http/access.ts";
import { defineRoute } from "../../../http/defineRoute.ts";
import { formatSeoulDate } from "../../../time/seoulTime.ts";
import { createRosterEntryNotFoundError } from "../rosterEntries/errors.ts";
import { rosterEntryParamsSchema } from "../rosterEntries/schemas.ts";
import { deleteClosureDay, getAttendanceBook, insertClosureDay } from "./dayQueries.ts";
import { addManualEvent, correctEvent, removeEvent, setExcusedAbsence } from "./editService.ts";
import { listAttendanceMonths } from "./monthService.ts";
import {
  attendanceBookSchema,
  attendanceMonthSchema,
  bookEntryParamsSchema,
  bookParamsSchema,
  eventInputSchema,
  eventParamsSchema,
} from "./schemas.ts";

export const ownerRoutes = [
  defineRoute({
    operationId: "getAttendanceBook",
    summary: "Read every student's classes and events on one day",
    method: "get",
    path: "/academies/{academyId}/attendance/{date}",
    access: allowAcademyOwner,
    params: bookParamsSchema,
    response: attendanceBookSchema,
    handle: ({ params }, { db, clock }) =>
      getAttendanceBook(db, params, formatSeoulDate(clock.now())),
  }),

  defineRoute({
    operationId: "setClosureDay",
    summary: "Mark a day as closed or open",
    method: "put",
    path: "/academies/{academyId}/attendance/{date}/closure",
    access: allowAcademyOwner,
    params: bookParamsSchema,
    body: z.object({ isClosed: z.boolean() }),
    handle: ({ params, body }, { db }) =>
      body.isClosed ? insertClosureDay(db, params) : deleteClosureDay(db, params),
  }),

  defineRoute({
    operationId: "getStudentAttendance",
    summary: "Read a student's attendance in a month",
    method: "get",
    path: "/academies/{academyId}/roster/{rosterEntryId}/attendance",
    access: allowAcademyOwner,
    params: rosterEntryParamsSchema,
    query: z.object({ month: monthSchema }),
    response: attendanceMonthSchema,
    async handle({ params, query }, context) {
      const scope = { academyId: params.academyId, rosterEntryIds: [params.rosterEntryId] };
      const [attendance] = await listAttendanceMonths(context, scope, query.month);
      if (attendance) return attendance;
      throw createRosterEntryNotFoundError(params);
    },
  }),

  defineRoute({
    operationId: "setExcusedAbsence",
    summary: "Excuse a student for a day, or withdraw the excuse",
    method: "put",
    path: "/academies/{academyId}/roster/{rosterEntryId}/attendance/{date}/excuse",
    access: allowAcademyOwner,
    params: bookEntryParamsSchema,
    body: z.object({ isExcused: z.boolean() }),
    handle: ({ params, body }, context) => setExcusedAbsence(context, params, body.isExcused),
  }),

  defineRoute({
    operationId: "addAttendanceEvent",
    summary: "Record an arrival or a departure for a student",
    method: "post",
    path: "/academies/{academyId}/roster/{rosterEntryId}/attendance/{date}/events",
    access: allowAcademyOwner,
    params: bookEntryParamsSchema,
    body: eventInputSchema,
    handle: ({ params, body }, context) => addManualEvent(context, params, body),
  }),

  defineRoute({
    operationId: "correctAttendanceEvent",
    summary: "Change an event's kind or time and notify the guardians",
    method: "put",
    path: "/academies/{academyId}/attendance-events/{eventId}",
    access: allowAcademyOwner,
    params: eventParamsSchema,
    body: eventInputSchema,
    handle: ({ params, body }, context) => correctEvent(context, params, body),
  }),

  defineRoute({
    operationId: "deleteAttendanceEvent",
    summary: "Delete an event and notify the guardians",
    method: "delete",
    path: "/academies/{academyId}/attendance-events/{eventId}",
    access: allowAcademyOwner,
    params: eventParamsSchema,
    handle: ({ params }, context) => removeEvent(context, params),
  }),
];
