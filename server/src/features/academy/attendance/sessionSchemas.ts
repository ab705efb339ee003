import { z } from "zod";
import {
  createTextSchema,
  hasUniqueItems,
  idSchema,
  instantSchema,
} from "../../../domain/fields.ts";
import { classSessionSchema } from "../classes/schemas.ts";
import { MAX_ROSTER_SIZE } from "../rosterEntries/limits.ts";
import { attendanceEventSchema } from "./schemas.ts";

const markStatusSchema = z
  .enum(["present", "late", "absent", "excused"])
  .meta({ id: "MarkStatus" });
export type MarkStatus = z.output<typeof markStatusSchema>;

const attendanceStatusSchema = z
  .enum([
    ...markStatusSchema.options,
    "unrecorded",
    "upcoming",
    "notArrived",
    "cancelled",
    "closed",
  ])
  .describe("notArrived is a running session that lacks a student who normally checks in.")
  .meta({ id: "AttendanceStatus" });
export type AttendanceStatus = z.output<typeof attendanceStatusSchema>;

export const absenceReportInputSchema = z.object({
  kind: z.enum(["absent", "late"]).meta({ id: "AbsenceKind" }),
  reason: z.enum(["sick", "school", "family", "other"]).meta({ id: "AbsenceReason" }),
  note: createTextSchema(200, 0),
});
export type AbsenceReportInput = z.output<typeof absenceReportInputSchema>;

const absenceReportSchema = absenceReportInputSchema
  .extend({ decision: z.enum(["pending", "excused", "unexcused"]), reportedAt: instantSchema })
  .meta({ id: "AbsenceReport" });
export type AbsenceReport = z.output<typeof absenceReportSchema>;

const studentSessionShape = {
  ...classSessionSchema.shape,
  status: attendanceStatusSchema,
  report: absenceReportSchema.nullable(),
};

export const studentSessionSchema = z.object(studentSessionShape).meta({ id: "StudentSession" });
export type StudentSession = z.output<typeof studentSessionSchema>;

export const childSessionSchema = z
  .object({
    ...studentSessionShape,
    childId: z.uuid(),
    childName: z.string(),
    academyName: z.string(),
  })
  .meta({ id: "ChildSession" });
export type ChildSession = z.output<typeof childSessionSchema>;

export const reportedAbsenceSchema = z
  .object({
    rosterEntryId: z.uuid(),
    studentName: z.string(),
    classSession: classSessionSchema,
    report: absenceReportSchema,
  })
  .meta({ id: "ReportedAbsence" });
export type ReportedAbsence = z.output<typeof reportedAbsenceSchema>;

export const sessionSummarySchema = z
  .object({
    ...classSessionSchema.shape,
    studentCount: z.int(),
    attendedCount: z.int(),
    absentCount: z.int().describe("With excused absences."),
  })
  .meta({ id: "ClassSessionSummary" });
export type SessionSummary = z.output<typeof sessionSummarySchema>;

const rollCallStudentSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    status: attendanceStatusSchema,
    unmarkedStatus: attendanceStatusSchema.describe("The status once the mark is removed."),
    isMarked: z.boolean(),
    markedByName: z.string().nullable(),
    isVisitor: z.boolean().describe("True for a student who attends as their make-up."),
    arrival: attendanceEventSchema.nullable(),
    report: absenceReportSchema.nullable(),
  })
  .meta({ id: "RollCallStudent" });

export const rollCallSchema = z
  .object({
    classSession: classSessionSchema,
    instructorNames: z.array(z.string()),
    students: z.array(rollCallStudentSchema),
  })
  .meta({ id: "RollCall" });
export type RollCall = z.output<typeof rollCallSchema>;

const markEditSchema = z.object({
  rosterEntryId: idSchema,
  status: markStatusSchema.nullable().describe("Null removes the mark."),
});
export type MarkEdit = z.output<typeof markEditSchema>;

export const rollCallEditSchema = z.object({
  marks: z
    .array(markEditSchema)
    .min(1)
    .max(MAX_ROSTER_SIZE)
    .refine((marks) => hasUniqueItems(marks.map(({ rosterEntryId }) => rosterEntryId))),
  keepsRecords: z
    .boolean()
    .optional()
    .describe(
      "Skips a student who has a mark, an arrival or a report, or has left the session, by the time the edit is applied.",
    ),
});
export type RollCallEdit = z.output<typeof rollCallEditSchema>;
