import { z } from "zod";
import type { AccountScope } from "../../../domain/academyRoles.ts";
import { subjectSchema } from "../../../domain/enums.ts";
import {
  academyParamsSchema,
  dateSchema,
  idSchema,
  instantSchema,
  timeSchema,
} from "../../../domain/fields.ts";
import { pointSchema } from "../entrance/schemas.ts";

export const attendanceKindSchema = z.enum(["in", "out"]).meta({ id: "AttendanceKind" });
export type AttendanceKind = z.output<typeof attendanceKindSchema>;

const attendanceEventSchema = z
  .object({
    id: z.uuid(),
    kind: attendanceKindSchema,
    at: instantSchema,
    distanceM: z.int().nullable().describe("Null for an event that the director entered."),
    isCorrected: z.boolean(),
  })
  .meta({ id: "AttendanceEvent" });
export type AttendanceEvent = z.output<typeof attendanceEventSchema>;

export const scanSchema = pointSchema.extend({
  academyId: idSchema,
  signature: z.string().max(128),
  accuracyM: z.number().min(0).nullable().optional(),
  isMocked: z.boolean().optional(),
});
export type Scan = z.output<typeof scanSchema>;

export const scanResultSchema = z
  .object({
    event: attendanceEventSchema,
    academyName: z.string(),
    isDuplicate: z.boolean().describe("The scan was ignored, and event is the earlier one."),
    isCorrectable: z.boolean(),
  })
  .meta({ id: "ScanResult" });
export type ScanResult = z.output<typeof scanResultSchema>;

const scheduledClassSchema = z
  .object({ name: z.string(), start: timeSchema, end: timeSchema })
  .meta({ id: "ScheduledClass" });

const studentDayShape = {
  classes: z.array(scheduledClassSchema).describe("By start time."),
  events: z.array(attendanceEventSchema).describe("Accepted events, oldest first."),
  isExcused: z.boolean(),
  isTracked: z.boolean().describe("Whether a class without an event counts as an absence."),
};

const childDaySchema = z
  .object({
    childId: z.uuid(),
    childName: z.string(),
    academyId: z.uuid(),
    academyName: z.string(),
    subject: subjectSchema,
    isClosed: z.boolean(),
    ...studentDayShape,
  })
  .meta({ id: "ChildAttendanceDay" });
export type ChildDay = z.output<typeof childDaySchema>;

export const todayAttendanceSchema = z
  .object({
    date: dateSchema,
    items: z.array(childDaySchema).describe("One for each child and linked academy."),
  })
  .meta({ id: "TodayAttendance" });

const bookEntrySchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    isScheduled: z.boolean(),
    ...studentDayShape,
  })
  .meta({ id: "AttendanceBookEntry" });

export const attendanceBookSchema = z
  .object({
    date: dateSchema,
    isClosed: z.boolean(),
    hasEntranceCode: z.boolean(),
    entries: z.array(bookEntrySchema),
  })
  .meta({ id: "AttendanceBook" });
export type AttendanceBook = z.output<typeof attendanceBookSchema>;

const calendarDaySchema = z
  .object({
    date: dateSchema,
    status: z
      .enum(["present", "extraVisit", "absent", "excused", "closed", "upcoming", "untracked"])
      .meta({ id: "AttendanceStatus" }),
    events: z.array(attendanceEventSchema),
  })
  .meta({ id: "AttendanceCalendarDay" });
export type CalendarDay = z.output<typeof calendarDaySchema>;

const attendanceSummarySchema = z.object({
  scheduledCount: z
    .int()
    .describe("Tracked class days so far, without closures and excused absences."),
  attendedCount: z.int(),
  absentCount: z.int(),
  excusedCount: z.int(),
  extraVisitCount: z.int().describe("Visits on days without a class."),
  ratePercent: z.int().nullable().describe("Null when scheduledCount is 0."),
});
export type AttendanceSummary = z.output<typeof attendanceSummarySchema>;

export const attendanceMonthSchema = z
  .object({
    rosterEntryId: z.uuid(),
    studentName: z.string(),
    academyId: z.uuid(),
    academyName: z.string(),
    summary: attendanceSummarySchema,
    days: z.array(calendarDaySchema).describe("Only the days with a class or a visit."),
  })
  .meta({ id: "AttendanceMonth" });
export type AttendanceMonth = z.output<typeof attendanceMonthSchema>;

export const eventInputSchema = z.object({ kind: attendanceKindSchema, time: timeSchema });
export type EventInput = z.output<typeof eventInputSchema>;

export const bookParamsSchema = academyParamsSchema.extend({ date: dateSchema });
export type BookKey = AccountScope & { date: string };

export const bookEntryParamsSchema = bookParamsSchema.extend({ rosterEntryId: idSchema });
export type BookEntryKey = BookKey & { rosterEntryId: string };

export const eventParamsSchema = academyParamsSchema.extend({ eventId: idSchema });
export type EventKey = AccountScope & { eventId: string };
