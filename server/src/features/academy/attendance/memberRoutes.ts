import { z } from "zod";
import { monthSchema } from "../../../domain/fields.ts";
import { allowAcademyMember } from "../../../http/access.ts";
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

export const memberRoutes = [
  defineRoute({
    operationId: "getAttendanceBook",
    summary: "Read every student's classes and events on one day",
    method: "get",
    path: "/academies/{academyId}/attendance/{date}",
    access: allowAcademyMember("manageAttendance"),
    params: bookParamsSchema,
    response: attendanceBookSchema,
    handle: ({ actor, params }, { db, clock }) =>
      getAttendanceBook(db, { ...actor, ...params }, formatSeoulDate(clock.now())),
  }),

  defineRoute({
    operationId: "setClosureDay",
    summary: "Mark a day as closed or open",
    method: "put",
    path: "/academies/{academyId}/attendance/{date}/closure",
    access: allowAcademyMember("manageCalendar"),
    params: bookParamsSchema,
    body: z.object({ isClosed: z.boolean() }),
    handle: ({ actor, params, body }, { db }) =>
      body.isClosed
        ? insertClosureDay(db, { ...actor, ...params })
        : deleteClosureDay(db, { ...actor, ...params }),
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
    operationId: "setExcusedAbsence",
    summary: "Excuse a student for a day, or withdraw the excuse",
    method: "put",
    path: "/academies/{academyId}/roster/{rosterEntryId}/attendance/{date}/excuse",
    access: allowAcademyMember("manageAttendance"),
    params: bookEntryParamsSchema,
    body: z.object({ isExcused: z.boolean() }),
    handle: ({ actor, params, body }, context) =>
      setExcusedAbsence(context, { ...actor, ...params }, body.isExcused),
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
