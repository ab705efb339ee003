import { z } from "zod";
import { subjectSchema } from "../../../domain/enums.ts";
import { dateSchema } from "../../../domain/fields.ts";
import { calendarDaySchema } from "../classes/schemas.ts";
import { attendanceEventSchema } from "./schemas.ts";
import { sessionSummarySchema, studentSessionSchema } from "./sessionSchemas.ts";

const studentDayShape = {
  classSessions: z.array(studentSessionSchema).describe("By start time."),
  events: z.array(attendanceEventSchema).describe("Accepted events, oldest first."),
};

const childDaySchema = z
  .object({
    childId: z.uuid(),
    childName: z.string(),
    academyId: z.uuid(),
    academyName: z.string(),
    subject: subjectSchema,
    ...studentDayShape,
  })
  .meta({ id: "ChildAttendanceDay" });

export const todayAttendanceSchema = z
  .object({
    date: dateSchema.describe("The attendance day, which changes at 04:00."),
    items: z.array(childDaySchema).describe("One for each child and linked academy."),
  })
  .meta({ id: "TodayAttendance" });
export type TodayAttendance = z.output<typeof todayAttendanceSchema>;

const bookEntrySchema = z
  .object({ id: z.uuid(), name: z.string(), ...studentDayShape })
  .meta({ id: "AttendanceBookEntry" });

export const attendanceBookSchema = z
  .object({
    ...calendarDaySchema.shape,
    classSessions: z.array(sessionSummarySchema),
    entries: z.array(bookEntrySchema),
  })
  .meta({ id: "AttendanceBook" });
export type AttendanceBook = z.output<typeof attendanceBookSchema>;

export const attendanceOverviewSchema = z
  .object({
    ...calendarDaySchema.shape,
    classSessions: z.array(sessionSummarySchema),
    unrecordedSessions: z.array(sessionSummarySchema).describe("Of the last week, newest first."),
    pendingReportCount: z.int(),
    hasEntranceCode: z.boolean(),
  })
  .meta({ id: "AttendanceOverview" });
export type AttendanceOverview = z.output<typeof attendanceOverviewSchema>;

const monthDaySchema = z
  .object({
    date: dateSchema,
    isExtraVisit: z.boolean().describe("The student came, and attended no session."),
    ...studentDayShape,
  })
  .meta({ id: "AttendanceCalendarDay" });
export type MonthDay = z.output<typeof monthDaySchema>;

export const attendanceSummarySchema = z.object({
  scheduledCount: z.int().describe("The sessions that count: attended or absent."),
  attendedCount: z.int().describe("With late arrivals."),
  lateCount: z.int(),
  absentCount: z.int(),
  excusedCount: z.int(),
  unrecordedCount: z.int(),
  extraVisitCount: z.int().describe("Days with a visit and no attended session."),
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
    days: z.array(monthDaySchema).describe("Only the days with a session or a visit."),
  })
  .meta({ id: "AttendanceMonth" });
export type AttendanceMonth = z.output<typeof attendanceMonthSchema>;
