import { z } from "zod";
import { childParamsSchema, idSchema, monthSchema } from "../../../domain/fields.ts";
import { allowGuardian, allowPairedStudent, allowUser } from "../../../http/access.ts";
import { defineRoute } from "../../../http/defineRoute.ts";
import { getFamilyChildIds } from "../../identity/sessions/service.ts";
import { attendanceMonthSchema, todayAttendanceSchema } from "./daySchemas.ts";
import { correctOwnScan } from "./editService.ts";
import { listAttendanceMonths } from "./monthService.ts";
import { recordScan } from "./scanService.ts";
import { attendanceKindSchema, scanResultSchema, scanSchema } from "./schemas.ts";
import { getTodayAttendance } from "./todayService.ts";

export const familyRoutes = [
  defineRoute({
    operationId: "recordScan",
    summary: "Record a student's scan of an entrance code and notify the guardians",
    method: "post",
    path: "/attendance",
    access: allowPairedStudent,
    isTransactional: false,
    body: scanSchema,
    response: scanResultSchema,
    handle: ({ actor, body }, context) => recordScan(context, actor, body),
  }),

  defineRoute({
    operationId: "correctOwnScan",
    summary: "Change the kind of the student's recent scan",
    method: "patch",
    path: "/me/attendance/{eventId}",
    access: allowPairedStudent,
    params: z.object({ eventId: idSchema }),
    body: z.object({ kind: attendanceKindSchema }),
    handle: ({ actor, params, body }, context) =>
      correctOwnScan(context, actor, { ...params, ...body }),
  }),

  defineRoute({
    operationId: "getTodayAttendance",
    summary: "Read today's classes and events of a student, or of a guardian's children",
    method: "get",
    path: "/me/attendance",
    access: allowUser,
    response: todayAttendanceSchema,
    handle: ({ actor }, context) => getTodayAttendance(context, getFamilyChildIds(actor)),
  }),

  defineRoute({
    operationId: "listChildAttendance",
    summary: "Read a child's attendance in a month, for each linked academy",
    method: "get",
    path: "/children/{childId}/attendance",
    access: allowGuardian,
    params: childParamsSchema,
    query: z.object({ month: monthSchema }),
    response: z.object({ items: z.array(attendanceMonthSchema) }),
    handle: async ({ params, query }, context) => ({
      items: await listAttendanceMonths(context, { childIds: [params.childId] }, query.month),
    }),
  }),
];
