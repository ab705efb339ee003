import { z } from "zod";
import { academyParamsSchema, monthSchema } from "../../../domain/fields.ts";
import { allowAcademyMember } from "../../../http/access.ts";
import { defineRoute } from "../../../http/defineRoute.ts";
import { getAcademyCalendar, setClosure, setHolidayOpen } from "./calendarService.ts";
import { addMakeUpSession, moveSession, setSessionCancelled } from "./changeService.ts";
import {
  academyCalendarSchema,
  cancellationSchema,
  classSessionParamsSchema,
  closureSchema,
  dateParamsSchema,
  makeUpSchema,
  sessionMoveSchema,
  visitorChangeSchema,
} from "./schemas.ts";
import { classParamsSchema } from "./timetableSchemas.ts";
import { addVisitors, removeVisitors } from "./visitorService.ts";

export const classRoutes = [
  defineRoute({
    operationId: "getAcademyCalendar",
    summary: "Read a month's holidays, closures and class sessions",
    method: "get",
    path: "/academies/{academyId}/calendar",
    access: allowAcademyMember("manageAttendance"),
    params: academyParamsSchema,
    query: z.object({ month: monthSchema }),
    response: academyCalendarSchema,
    handle: ({ actor, query, language }, { db }) =>
      getAcademyCalendar(db, actor, query.month, language),
  }),

  defineRoute({
    operationId: "setClosure",
    summary: "Close a range of days or remove their closure, and notify the families",
    method: "put",
    path: "/academies/{academyId}/calendar/closure",
    access: allowAcademyMember("manageCalendar"),
    params: academyParamsSchema,
    body: closureSchema,
    handle: ({ actor, body }, context) => setClosure(context, actor.accountId, body),
  }),

  defineRoute({
    operationId: "setHolidayOpen",
    summary: "Open or close a public holiday, and notify the families",
    method: "put",
    path: "/academies/{academyId}/calendar/{date}/holiday",
    access: allowAcademyMember("manageCalendar"),
    params: dateParamsSchema,
    body: z.object({ isOpen: z.boolean() }),
    handle: ({ actor, params, body }, context) =>
      setHolidayOpen(context, actor.accountId, { ...params, ...body }),
  }),

  defineRoute({
    operationId: "setClassSessionCancelled",
    summary: "Cancel a class session or hold it again, and notify its families",
    method: "put",
    path: "/academies/{academyId}/class-sessions/{date}/{classSessionId}/cancellation",
    access: allowAcademyMember("manageCalendar"),
    params: classSessionParamsSchema,
    body: cancellationSchema,
    handle: ({ actor, params, body }, context) =>
      setSessionCancelled(context, { ...actor, ...params }, body),
  }),

  defineRoute({
    operationId: "moveClassSession",
    summary: "Move a class session, and notify its families",
    method: "post",
    path: "/academies/{academyId}/class-sessions/{date}/{classSessionId}/move",
    access: allowAcademyMember("manageCalendar"),
    params: classSessionParamsSchema,
    body: sessionMoveSchema,
    handle: ({ actor, params, body }, context) =>
      moveSession(context, { ...actor, ...params }, body),
  }),

  defineRoute({
    operationId: "changeSessionVisitors",
    summary:
      "Add students to a class session as their make-up or remove them, and notify their families",
    method: "patch",
    path: "/academies/{academyId}/class-sessions/{date}/{classSessionId}/visitors",
    access: allowAcademyMember("manageCalendar"),
    params: classSessionParamsSchema,
    body: visitorChangeSchema,
    handle({ actor, params, body }, context) {
      const changeVisitors = body.isVisiting ? addVisitors : removeVisitors;
      return changeVisitors(context, { ...actor, ...params }, body.rosterEntryIds);
    },
  }),

  defineRoute({
    operationId: "addMakeUpSession",
    summary: "Add a make-up session to a class, and notify its families",
    method: "post",
    path: "/academies/{academyId}/classes/{classId}/make-ups",
    access: allowAcademyMember("manageCalendar"),
    params: classParamsSchema,
    body: makeUpSchema,
    handle: ({ actor, params, body }, context) =>
      addMakeUpSession(context, actor, { ...body, classId: params.classId }),
  }),
];
