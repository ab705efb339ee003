import { z } from "zod";
import type { AccountScope } from "../../../domain/academyRoles.ts";
import {
  academyParamsSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  timeSchema,
} from "../../../domain/fields.ts";
import { MAX_ROSTER_SIZE } from "../rosterEntries/limits.ts";

/** Includes both dates (YYYY-MM-DD). */
export interface DateRange {
  startDate: string;
  endDate: string;
}

const noteSchema = createTextSchema(100, 0).describe("The reason, which families read.");

export const classSessionSchema = z
  .object({
    id: z.uuid(),
    classId: z.uuid(),
    className: z.string(),
    date: dateSchema,
    start: timeSchema,
    end: timeSchema,
    isAllDay: z.boolean().describe("True for history that recorded neither class nor times."),
    kind: z.enum(["regular", "moved", "makeUp"]),
    state: z
      .enum(["scheduled", "cancelled", "closed"])
      .describe("A session is closed by a closure or a public holiday."),
    originalDate: dateSchema.nullable().describe("The timetable's date of a moved session."),
    note: z.string(),
  })
  .meta({ id: "ClassSession" });
export type ClassSession = z.output<typeof classSessionSchema>;

export const calendarDaySchema = z
  .object({
    date: dateSchema,
    isClosed: z.boolean(),
    holidayName: z.string().nullable(),
    closureNote: z.string().nullable().describe("Null when the academy set no closure."),
  })
  .meta({ id: "AcademyCalendarDay" });
export type CalendarDay = z.output<typeof calendarDaySchema>;

export const academyCalendarSchema = z
  .object({
    hasHolidayData: z.boolean().describe("False when the year's public holidays are unknown."),
    days: z.array(calendarDaySchema),
    classSessions: z.array(classSessionSchema),
  })
  .meta({ id: "AcademyCalendar" });

export const closureSchema = z
  .object({ startDate: dateSchema, endDate: dateSchema, isClosed: z.boolean(), note: noteSchema })
  .refine(({ startDate, endDate }) => startDate <= endDate, { path: ["endDate"] });
export type Closure = z.output<typeof closureSchema>;

const sessionTimeShape = { date: dateSchema, start: timeSchema, end: timeSchema, note: noteSchema };
const hasDuration = ({ start, end }: { start: string; end: string }) => start < end;

export const sessionMoveSchema = z.object(sessionTimeShape).refine(hasDuration, { path: ["end"] });
export type SessionMove = z.output<typeof sessionMoveSchema>;

export const makeUpSchema = z
  .object({
    ...sessionTimeShape,
    rosterEntryIds: z
      .array(idSchema)
      .min(1)
      .max(MAX_ROSTER_SIZE)
      .nullable()
      .describe("Some of the class's students, or null for all."),
  })
  .refine(hasDuration, { path: ["end"] });
export type MakeUp = z.output<typeof makeUpSchema> & { classId: string };

export const visitorChangeSchema = z.object({
  rosterEntryIds: z.array(idSchema).min(1).max(MAX_ROSTER_SIZE),
  isVisiting: z.boolean().describe("False removes the students from the session's visitors."),
});

export const cancellationSchema = z.object({ isCancelled: z.boolean(), note: noteSchema });
export type Cancellation = z.output<typeof cancellationSchema>;

export const dateParamsSchema = academyParamsSchema.extend({ date: dateSchema });

export const classSessionParamsSchema = dateParamsSchema.extend({ classSessionId: idSchema });
export type ClassSessionKey = AccountScope & { date: string; classSessionId: string };
